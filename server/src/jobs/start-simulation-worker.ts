import { createSimulationEngine, warmUpThreads } from '@deck/analysis'
import { createGamePool } from '@deck/analysis/pool'
import { loadAnalysisData } from '../features/analyses/analysis-data.ts'
import { createFeedJobs, type FeedDependencies } from '../features/tournaments/jobs.ts'
import type { JobRunner } from './job-runner.ts'
import { createPreparedEngine } from './prepared-engine.ts'
import { startWorker, type WorkerDependencies } from './start-worker.ts'

const DATA_CHECK_INTERVAL_MS = 30_000

/** Starts a worker whose analyses run on the simulation engine. `threadCount` defaults to one per core. */
export async function startSimulationWorker(
  databaseUrl: string,
  deps: Omit<WorkerDependencies, 'analysisEngine'> & FeedDependencies,
  threadCount?: number,
): Promise<JobRunner> {
  const pool = createGamePool({ threadCount })
  const analysisEngine = createPreparedEngine(() => createSimulationEngine(pool), logFailure)
  const { prepareData, findFallbackEngine } = analysisEngine
  let isStopped = false

  function logFailure(error: unknown): void {
    if (!isStopped) deps.logger.warn({ err: error }, 'Engine preparation failed')
  }

  const initialData = await loadAnalysisData(deps)
  warmUpThreads(pool, initialData).catch(logFailure)
  prepareData(initialData)
  const dataCheckTimer = setInterval(() => loadAnalysisData(deps).then(prepareData, logFailure), DATA_CHECK_INTERVAL_MS)

  const worker = await startWorker(
    databaseUrl,
    { ...deps, analysisEngine, findFallbackEngine },
    createFeedJobs(deps, pool),
  )
  return {
    async stop() {
      isStopped = true
      clearInterval(dataCheckTimer)
      await worker.stop()
      await pool.close()
    },
  }
}
