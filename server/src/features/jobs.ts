import type { Logger } from 'pino'
import type { Job } from '../jobs/job.ts'

export type JobDependencies = { logger: Logger }

/** Every job except analyses, which have a runner of their own so that they never delay these. */
export function createBackgroundJobs(_deps: JobDependencies): Job[] {
  return []
}
