import { createSimulationEngine, type AnalysisEngine } from '@deck/analysis'
import { createGamePool } from '@deck/analysis/pool'
import { loadAnalysisData } from '../features/analyses/analysis-data.ts'
import { createFeedJobs, type FeedDependencies } from '../features/tournaments/jobs.ts'
import { startWorker, type Worker, type WorkerDependencies } from './start-worker.ts'

/** Starts a worker whose analyses run on the simulation engine. `threadCount` defaults to one per core. */
export async function startSimulationWorker(
  databaseUrl: string,
  deps: Omit<WorkerDependencies, 'analysisEngine'> & FeedDependencies,
  threadCount?: number,
): Promise<Worker> {
  const pool = createGamePool({ threadCount })
  const engine = createSimulationEngine(pool)
  let isStopped = false
  // Calibrates in the background. After a failure the first analysis calibrates instead.
  const calibration = engine.prepare(await loadAnalysisData(deps)).catch((error) => {
    if (!isStopped) deps.logger.warn({ err: error }, 'Engine calibration failed')
  })
  const analysisEngine: AnalysisEngine = {
    async analyse(request) {
      await calibration
      return engine.analyse(request)
    },
  }

  const worker = await startWorker(databaseUrl, { ...deps, analysisEngine }, createFeedJobs(deps, pool))
  return {
    async stop() {
      isStopped = true
      await worker.stop()
      await pool.close()
    },
  }
}
