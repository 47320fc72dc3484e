import { connectDatabase } from './adapters/database/connect.ts'
import { createSmtpMailer } from './adapters/mail/smtp-mailer.ts'
import { createExpoPushSender } from './adapters/notifications/expo-push-sender.ts'
import { systemClock } from './clock.ts'
import type { ExternalServices } from './create-dependencies.ts'
import { createStoreServices } from './create-store-services.ts'
import { createLogger } from './logger.ts'
import type { Settings } from './settings.ts'

export function createProductionServices(settings: Settings): ExternalServices {
  const logger = createLogger(settings.LOG_LEVEL)
  return {
    db: connectDatabase(settings.DATABASE_URL, { maxConnections: settings.DATABASE_POOL_SIZE }),
    clock: systemClock,
    logger,
    signingKey: settings.SIGNING_KEY,
    publicUrl: settings.PUBLIC_URL,
    mailer: createSmtpMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM, logger }),
    pushSender: settings.EXPO_ACCESS_TOKEN
      ? createExpoPushSender({ accessToken: settings.EXPO_ACCESS_TOKEN }, logger)
      : undefined,
    feedSettings: settings,
    analysisLimits: { maxQueuedCount: settings.ANALYSIS_QUEUE_LIMIT, timeoutMs: settings.ANALYSIS_TIMEOUT_MS },
    ...createStoreServices(settings, logger),
  }
}
