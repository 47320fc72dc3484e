import closeWithGrace from 'close-with-grace'
import getPort from 'get-port'
import { startBackend } from './backend.ts'
import { createDatabaseIfMissing, getDatabaseUrl } from './database.ts'
import { startDemoTraders } from './demo-traders.ts'
import { startBundler } from './expo.ts'
import { startGateway } from './gateway.ts'

const SHUTDOWN_TIMEOUT_MS = 3000

const databaseUrl = getDatabaseUrl()
await createDatabaseIfMissing(databaseUrl).catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})

const appPort = await getPort({ port: Number(process.env.APP_PORT ?? 8081) })
const apiPort = await getPort({ port: Number(process.env.PORT ?? 3000) })
const appUrl = `http://localhost:${appPort}`

const [backend, bundler] = await Promise.all([
  startBackend({
    databaseUrl,
    appUrl,
    apiPort,
    onMail: ({ to, text }) => console.log(`\nMail to ${to}:\n${text}`),
    onPush: ({ title, body }) => console.log(`\nPush: ${title}. ${body}`),
  }),
  startBundler(),
])
const demoTraders = await startDemoTraders(backend)
const gateway = await startGateway({ port: appPort, apiUrl: backend.apiUrl, app: { bundlerUrl: bundler.url } })

console.log(`App: ${appUrl}`)
console.log(`API: ${backend.apiUrl} (described at /openapi.json)`)
console.log('Sign-in mail is printed here. Ctrl-C stops everything.')

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
  if (err) console.error(err)
  bundler.stop()
  demoTraders.stop()
  await gateway.close()
  await backend.stop()
})
