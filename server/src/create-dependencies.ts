import { sql } from 'kysely'
import type { Logger } from 'pino'
import { createAccountAdapters } from './adapters/accounts/create-account-adapters.ts'
import { createAnalysisQueue } from './adapters/analyses/analysis-queue.ts'
import { createAnalysisStore } from './adapters/analyses/analysis-store.ts'
import { createReportCache } from './adapters/analyses/report-cache.ts'
import { createSubscriptionStore } from './adapters/billing/subscription-store.ts'
import { createCatalogueSource } from './adapters/catalogue/catalogue-store.ts'
import { createCollectionStore } from './adapters/collection/collection-store.ts'
import { isDatabaseOutage } from './adapters/database/outage.ts'
import { createRateLimiter } from './adapters/database/rate-limiter.ts'
import type { Database } from './adapters/database/schema.ts'
import { createDeckStore } from './adapters/decks/deck-store.ts'
import { createMetaSource } from './adapters/meta/meta-store.ts'
import { createPushDeviceStore } from './adapters/notifications/push-device-store.ts'
import { createTradeAdapters } from './adapters/trades/create-trade-adapters.ts'
import { createTournamentAdapters } from './adapters/tournaments/create-tournament-adapters.ts'
import type { ServerDependencies } from './build-server.ts'
import type { Clock } from './clock.ts'
import type { AppleSignIn, GoogleSignIn } from './features/accounts/provider-sign-in.ts'
import type { Mailer } from './features/accounts/sign-in-mail.ts'
import { DEFAULT_ANALYSIS_LIMITS, type AnalysisLimits } from './features/analyses/limits.ts'
import type { PurchaseVerifier } from './features/billing/purchase-verifier.ts'
import type { JobDependencies } from './features/jobs.ts'
import type { PushSender } from './features/notifications/push.ts'
import type { SiteSettings } from './features/site/routes.ts'
import type { FeedSettings } from './features/tournaments/feed-settings.ts'
import type { FeedDependencies } from './features/tournaments/jobs.ts'

/** What differs between the production, development and test entry points. */
export interface ExternalServices {
  db: Database
  clock: Clock
  logger: Logger
  signingKey: string
  publicUrl: string
  mailer: Mailer
  site: SiteSettings
  appleSignIn?: AppleSignIn
  googleSignIn?: GoogleSignIn
  pushSender?: PushSender
  purchaseVerifiers: PurchaseVerifier[]
  feedSettings?: FeedSettings
  analysisLimits?: Partial<AnalysisLimits>
}

export type Dependencies = ServerDependencies & JobDependencies & FeedDependencies

export function createDependencies({ db, signingKey, ...services }: ExternalServices): Dependencies {
  const catalogueSource = createCatalogueSource(db)
  return {
    ...services,
    ...createAccountAdapters(db, signingKey, services.clock),
    ...catalogueSource,
    ...createTradeAdapters(db, services.clock, catalogueSource),
    ...createMetaSource(db),
    ...createTournamentAdapters(db, services.clock, services.feedSettings),
    subscriptions: createSubscriptionStore(db),
    collections: createCollectionStore(db),
    pushDevices: createPushDeviceStore(db),
    decks: createDeckStore(db),
    analyses: createAnalysisStore(db),
    analysisQueue: createAnalysisQueue(db),
    analysisLimits: { ...DEFAULT_ANALYSIS_LIMITS, ...services.analysisLimits },
    reportCache: createReportCache(db),
    rateLimiter: createRateLimiter(db),
    isOutage: isDatabaseOutage,
    async pingDatabase() {
      await sql`SELECT 1`.execute(db)
    },
  }
}
