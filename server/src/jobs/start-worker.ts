import { Logger as QueueLogger, parseCronItems, run, type Runner } from 'graphile-worker'
import type { Logger } from 'pino'
import { createAnalysisJob } from '../features/analyses/jobs.ts'
import type { RunAnalysisDependencies } from '../features/analyses/run-analysis.ts'
import { createBackgroundJobs, type JobDependencies } from '../features/jobs.ts'
import type { Job } from './job.ts'

const BACKGROUND_CONCURRENCY = 3
/** One analysis already uses every thread of the engine. */
const ANALYSIS_CONCURRENCY = 1

export type WorkerDependencies = JobDependencies & RunAnalysisDependencies

export interface Worker {
  /** Resolves after the running jobs have finished. */
  stop(): Promise<void>
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger((scope) => (level, message) => {
    if (level === 'error') logger.error(scope, message)
    else logger.debug(scope, message)
  })
}

export async function startWorker(
  databaseUrl: string,
  deps: WorkerDependencies,
  additionalJobs: Job[] = [],
): Promise<Worker> {
  const startRunner = (jobs: Job[], concurrency: number): Promise<Runner> =>
    run({
      connectionString: databaseUrl,
      concurrency,
      maxPoolSize: concurrency + 2,
      noHandleSignals: true,
      logger: createQueueLogger(deps.logger),
      taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(payload)])),
      parsedCronItems: parseCronItems(
        jobs.flatMap(({ name, schedule }) =>
          schedule
            ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name } }]
            : [],
        ),
      ),
    })

  const runners = [
    await startRunner([...createBackgroundJobs(deps), ...additionalJobs], BACKGROUND_CONCURRENCY),
    await startRunner([createAnalysisJob(deps)], ANALYSIS_CONCURRENCY),
  ]
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()))
    },
  }
}
