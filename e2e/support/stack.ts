import { fileURLToPath } from 'node:url'
import { startBackend } from '@deck/dev/backend'
import { createTemporaryDatabase, dropDatabase } from '@deck/dev/database'
import { exportWebApp } from '@deck/dev/expo'
import { startGateway } from '@deck/dev/gateway'
import closeWithGrace from 'close-with-grace'
import getPort from 'get-port'

/** The browsers share the cores with the engine, so an analysis may take much longer than in production. */
const ANALYSIS_LIMITS = { timeoutMs: 300_000 }

/** E2E_BUNDLER_URL, such as the address that `npm run dev` prints, skips the export. */
async function prepareApp() {
  if (process.env.E2E_BUNDLER_URL) return { bundlerUrl: process.env.E2E_BUNDLER_URL }
  const exportDirectory = fileURLToPath(new URL('../../dev/app/dist', import.meta.url))
  await exportWebApp(exportDirectory)
  return { exportDirectory }
}

const databaseUrl = await createTemporaryDatabase()
const port = await getPort()
const appUrl = `http://127.0.0.1:${port}`
const [backend, app] = await Promise.all([
  startBackend({ databaseUrl, appUrl, apiPort: 0, analysisLimits: ANALYSIS_LIMITS }),
  prepareApp(),
])
const gateway = await startGateway({ port, apiUrl: backend.apiUrl, app })

closeWithGrace({ delay: 30_000 }, async ({ err }) => {
  if (err) console.error(err)
  await gateway.close()
  await backend.stop()
  await dropDatabase(databaseUrl)
})
process.send({ appUrl, databaseUrl })
