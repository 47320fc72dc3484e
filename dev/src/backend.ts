import { connectDatabase } from '@deck/server/adapters/database/connect'
import { createSmtpMailer } from '@deck/server/adapters/mail/smtp-mailer'
import { buildServer } from '@deck/server/build-server'
import { systemClock } from '@deck/server/clock'
import { createDependencies } from '@deck/server/create-dependencies'
import type { AnalysisLimits } from '@deck/server/features/analyses/limits'
import type { PushMessage } from '@deck/server/features/notifications/push'
import { startSimulationWorker } from '@deck/server/jobs/start-simulation-worker'
import { prepareDatabase } from '@deck/server/prepare-database'
import { pino } from 'pino'
import { createDevPurchaseVerifier } from './dev-purchase-verifier.ts'
import { startMailCatcher, type CaughtMail } from './mail-catcher.ts'
import { createPushCatcher } from './push-catcher.ts'
import { signInTestUser } from './test-user.ts'

const DEV_SIGNING_KEY = 'development-signing-key-for-loopback-only'

export interface BackendOptions {
  databaseUrl: string
  /** The address that sign-in links open. */
  appUrl: string
  apiPort: number
  analysisLimits?: Partial<AnalysisLimits>
  onMail?: (mail: CaughtMail) => void
  onPush?: (message: PushMessage) => void
}

/** Starts the real server and worker with the development stand-ins. */
export async function startBackend({ databaseUrl, appUrl, apiPort, analysisLimits, onMail, onPush }: BackendOptions) {
  await prepareDatabase(databaseUrl)
  const db = connectDatabase(databaseUrl)
  const logger = pino({ level: 'warn' })
  const pushCatcher = createPushCatcher(onPush)
  const mailCatcher = await startMailCatcher(onMail)
  const legalUrl = `${appUrl}/api/dev/legal`
  const deps = createDependencies({
    db,
    logger,
    clock: systemClock,
    signingKey: DEV_SIGNING_KEY,
    publicUrl: appUrl,
    mailer: createSmtpMailer({ smtpUrl: mailCatcher.smtpUrl, from: 'sign-in@example.com', logger }),
    site: { termsUrl: legalUrl, privacyUrl: legalUrl, supportEmail: 'support@example.com' },
    pushSender: pushCatcher,
    purchaseVerifiers: [createDevPurchaseVerifier(systemClock)],
    analysisLimits,
  })

  const server = await buildServer(deps, { loggerInstance: logger })
  server.get('/dev/legal', () => 'In production, this link opens TERMS_URL or PRIVACY_URL.')
  server.get('/dev/mails', () => mailCatcher.mails)
  server.get('/dev/pushes', () => pushCatcher.messages)
  server.post('/dev/sign-in', () => signInTestUser(deps))
  const apiUrl = await server.listen({ host: '127.0.0.1', port: apiPort })
  const worker = await startSimulationWorker(databaseUrl, deps)

  return {
    apiUrl,
    db,
    deps,
    async stop() {
      await Promise.all([server.close(), worker.stop(), mailCatcher.stop()])
      await db.destroy()
    },
  }
}
