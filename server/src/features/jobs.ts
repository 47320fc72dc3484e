import type { Logger } from 'pino'
import type { Job } from '../jobs/job.ts'
import { createAccountCleanupJob, createAppleRevocationJob } from './accounts/jobs.ts'
import type { AccountDependencies } from './accounts/routes.ts'
import { createAnalysisMaintenanceJobs, type AnalysisMaintenanceDependencies } from './analyses/jobs.ts'
import { createSubscriptionRecheckJob } from './billing/recheck-job.ts'
import type { BillingDependencies } from './billing/verify-purchase.ts'
import { createPushReceiptJob } from './notifications/receipt-job.ts'
import { createTradeJobs, type TradeJobDependencies } from './trades/jobs.ts'

export type JobDependencies = { logger: Logger } & AccountDependencies &
  BillingDependencies &
  TradeJobDependencies &
  AnalysisMaintenanceDependencies

/** Every job except analyses, which have a runner of their own so that they never delay these. */
export function createBackgroundJobs(deps: JobDependencies): Job[] {
  return [
    createAccountCleanupJob(deps),
    createAppleRevocationJob(deps),
    createSubscriptionRecheckJob(deps),
    createPushReceiptJob(deps),
    ...createTradeJobs(deps),
    ...createAnalysisMaintenanceJobs(deps),
  ]
}
