import {
  createSimulationEngine,
  getDataVersion,
  warmUpThreads,
  type AnalysisData,
  type AnalysisEngine,
} from '@deck/analysis'
import { createGamePool } from '@deck/analysis/pool'
import { loadAnalysisData } from '../features/analyses/analysis-data.ts'
import { createFeedJobs, type FeedDependencies } from '../features/tournaments/jobs.ts'
import type { JobRunner } from './job-runner.ts'
import { startWorker, type WorkerDependencies } from './start-worker.ts'

const DATA_CHECK_INTERVAL_MS = 30_000

/** Starts a worker whose analyses run on the simulation engine. `threadCount` defaults to one per core. */
export async function startSimulationWorker(
  databaseUrl: string,
  deps: Omit<WorkerDependencies, 'analysisEngine'> & FeedDependencies,
  threadCount?: number,
): Promise<JobRunner> {
  const pool = createGamePool({ threadCount })
  const engine = createSimulationEngine(pool)
  let isStopped = false
  let preparation: { dataVersion: string; done: Promise<void> } | undefined

  /** Runs once for each data version and outlives an analysis timeout. After a failure, the analysis prepares instead. */
  function prepareEngine({ catalogue, meta, evidence }: AnalysisData): Promise<void> {
    const data = { catalogue, meta, evidence }
    const dataVersion = getDataVersion(data)
    if (preparation?.dataVersion !== dataVersion)
      preparation = { dataVersion, done: engine.prepare(data).catch(logFailure) }
    return preparation.done
  }

  function logFailure(error: unknown): void {
    if (!isStopped) deps.logger.warn({ err: error }, 'Engine preparation failed')
  }

  const initialData = await loadAnalysisData(deps)
  warmUpThreads(pool, initialData).catch(logFailure)
  void prepareEngine(initialData)
  const dataCheckTimer = setInterval(
    () => loadAnalysisData(deps).then(prepareEngine, logFailure),
    DATA_CHECK_INTERVAL_MS,
  )
  const analysisEngine: AnalysisEngine = {
    async analyse(request) {
      await prepareEngine(request)
      return engine.analyse(request)
    },
  }

  const worker = await startWorker(databaseUrl, { ...deps, analysisEngine }, createFeedJobs(deps, pool))
  return {
    async stop() {
      isStopped = true
      clearInterval(dataCheckTimer)
      await worker.stop()
      await pool.close()
    },
  }
}
