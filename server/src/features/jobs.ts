import type { Logger } from 'pino'
import type { Job } from '../jobs/job.ts'
import { createAccountCleanupJob } from './accounts/cleanup-job.ts'
import type { AccountDependencies } from './accounts/routes.ts'
import { createAnalysisMaintenanceJobs, type AnalysisMaintenanceDependencies } from './analyses/jobs.ts'

export type JobDependencies = { logger: Logger } & AccountDependencies & AnalysisMaintenanceDependencies

/** Every job except analyses, which have a runner of their own so that they never delay these. */
export function createBackgroundJobs(deps: JobDependencies): Job[] {
  return [createAccountCleanupJob(deps), ...createAnalysisMaintenanceJobs(deps)]
}
