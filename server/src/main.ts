import closeWithGrace from 'close-with-grace'
import { buildServer } from './build-server.ts'
import { createDependencies } from './create-dependencies.ts'
import { createProductionServices } from './create-production-services.ts'
import { prepareDatabase } from './prepare-database.ts'
import { readSettingsOrExit } from './settings.ts'

const SHUTDOWN_TIMEOUT_MS = 20_000

const settings = readSettingsOrExit()
await prepareDatabase(settings.DATABASE_URL)

const services = createProductionServices(settings)
const server = await buildServer(createDependencies(services), {
  loggerInstance: services.logger,
  trustProxy: settings.TRUSTED_PROXIES,
})

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: services.logger }, async ({ err }) => {
  if (err) services.logger.error({ err }, 'Unhandled error')
  await server.close()
  await services.db.destroy()
})
await server.listen({ host: settings.HOST, port: settings.PORT })
