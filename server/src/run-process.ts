import closeWithGrace from 'close-with-grace'
import { createDependencies, type Dependencies } from './create-dependencies.ts'
import { createProductionServices } from './create-production-services.ts'
import { prepareDatabase } from './prepare-database.ts'
import { readSettingsOrExit, type Settings } from './settings.ts'

interface ProcessDefinition {
  /** The process exits with status 1 when `stop` takes longer. */
  shutdownTimeoutMs: number
  start(deps: Dependencies, settings: Settings): Promise<{ stop(): Promise<void> }>
}

/** Reads the settings, migrates the database, and runs a server or worker until a termination signal. */
export async function runProcess({ shutdownTimeoutMs, start }: ProcessDefinition): Promise<void> {
  const settings = readSettingsOrExit()
  const services = createProductionServices(settings)
  const { logger, db } = services
  try {
    await prepareDatabase(settings.DATABASE_URL, logger)
    const service = await start(createDependencies(services), settings)
    closeWithGrace({ delay: shutdownTimeoutMs, logger }, async ({ err, signal }) => {
      if (err) logger.error({ err }, 'Unhandled error')
      logger.info({ signal }, 'Stopping')
      await service.stop()
      await db.destroy()
    })
    logger.info('Started')
  } catch (error) {
    logger.fatal({ err: error }, 'Start-up failed')
    process.exit(1)
  }
}
