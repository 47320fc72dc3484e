import { retry } from 'es-toolkit'
import { Logger as QueueLogger, parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker'
import type pg from 'pg'
import type { Logger } from 'pino'
import { isDatabaseOutage } from '../adapters/database/outage.ts'
import { createPool } from '../adapters/database/pool.ts'
import { startLockMaintenance } from './job-locks.ts'
import type { Job } from './job.ts'

const OUTAGE_RETRY_DELAY_MS = 1000
/** One listens for new jobs and one schedules recurring jobs. */
const AUXILIARY_CONNECTION_COUNT = 2

export interface JobRunner {
  /** Resolves after the running jobs have finished. */
  stop(): Promise<void>
}

interface JobRunnerOptions {
  jobs: Job[]
  concurrency: number
  logger: Logger
}

function retryDuringOutage<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retry(operation, { delay: OUTAGE_RETRY_DELAY_MS, shouldRetry: isDatabaseOutage })
}

/** graphile-worker schedules recurring jobs through `pool.query`, and one rejection there ends the process. */
export function createQueuePool(databaseUrl: string, maxConnections: number): pg.Pool {
  const pool = createPool(databaseUrl, { maxConnections })
  const sendQuery = pool.query.bind(pool)
  return Object.assign(pool, {
    query: (text: string, values?: unknown[]) => retryDuringOutage(() => sendQuery(text, values)),
  })
}

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger((scope) => (level, message) => {
    if (level === 'error') logger.error(scope, message)
    else logger.debug(scope, message)
  })
}

function listCronItems(jobs: Job[]) {
  return jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name } }] : [],
  )
}

/** Runs `jobs` from the queue, and continues after a database outage. */
export async function startJobRunner(
  databaseUrl: string,
  { jobs, concurrency, logger }: JobRunnerOptions,
): Promise<JobRunner> {
  const pgPool = createQueuePool(databaseUrl, concurrency + AUXILIARY_CONNECTION_COUNT)
  const busyWorkerIds = new Set<string>()

  function createTask(job: Job): Task {
    return async (payload, helpers) => {
      const workerId = String(helpers.job.locked_by)
      busyWorkerIds.add(workerId)
      try {
        await job.run(payload)
      } finally {
        busyWorkerIds.delete(workerId)
      }
    }
  }

  const options: RunnerOptions = {
    pgPool,
    concurrency,
    noHandleSignals: true,
    logger: createQueueLogger(logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(listCronItems(jobs)),
  }
  let isStopped = false

  async function startRunner(): Promise<Runner> {
    // A copy, because runners with the same options object share one event emitter.
    const runner = await run({ ...options })
    // graphile-worker ends, and does not replace, a worker that fails to record the outcome of a job.
    runner.events.once('worker:fatalError', () => {
      if (!isStopped) currentRunner = runner.stop().then(() => retryDuringOutage(startRunner))
    })
    return runner
  }

  let currentRunner = startRunner()
  await currentRunner
  const stopLockMaintenance = startLockMaintenance(pgPool, busyWorkerIds, logger)
  return {
    async stop() {
      isStopped = true
      await (await currentRunner).stop()
      stopLockMaintenance()
      await pgPool.end()
    },
  }
}
