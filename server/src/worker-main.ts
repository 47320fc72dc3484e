import closeWithGrace from 'close-with-grace'
import { createDependencies } from './create-dependencies.ts'
import { createProductionServices } from './create-production-services.ts'
import { startSimulationWorker } from './jobs/start-simulation-worker.ts'
import { prepareDatabase } from './prepare-database.ts'
import { readSettingsOrExit } from './settings.ts'

/** Long enough for a running analysis and its retry. */
const SHUTDOWN_TIMEOUT_MS = 70_000

const settings = readSettingsOrExit()
await prepareDatabase(settings.DATABASE_URL)

const services = createProductionServices(settings)
const worker = await startSimulationWorker(
  settings.DATABASE_URL,
  createDependencies(services),
  settings.ANALYSIS_THREADS,
)

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: services.logger }, async ({ err }) => {
  if (err) services.logger.error({ err }, 'Unhandled error')
  await worker.stop()
  await services.db.destroy()
})
services.logger.info('Worker started')
