import { startSimulationWorker } from './jobs/start-simulation-worker.ts'
import { runProcess } from './run-process.ts'

await runProcess({
  // Long enough for a running analysis and its retry.
  shutdownTimeoutMs: 70_000,
  start: (deps, settings) => startSimulationWorker(settings.DATABASE_URL, deps, settings.ANALYSIS_THREADS),
})
