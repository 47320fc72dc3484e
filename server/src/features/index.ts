import type { Router } from '../http/router.ts'
import { addAccountRoutes, type AccountDependencies } from './accounts/routes.ts'
import { addAnalysisRoutes, type AnalysisDependencies } from './analyses/routes.ts'
import { addBillingRoutes } from './billing/routes.ts'
import type { BillingDependencies } from './billing/verify-purchase.ts'
import type { CatalogueSource } from './catalogue/catalogue-source.ts'
import { addCatalogueRoutes } from './catalogue/routes.ts'
import { addCollectionRoutes, type CollectionDependencies } from './collection/routes.ts'
import { addDeckRoutes } from './decks/routes.ts'
import type { DeckDependencies } from './decks/sync-decks.ts'
import { addHealthRoutes, type HealthDependencies } from './health/routes.ts'
import type { MetaSource } from './meta/meta-source.ts'
import { addMetaRoutes } from './meta/routes.ts'
import { addNotificationRoutes } from './notifications/routes.ts'
import type { NotificationDependencies } from './notifications/send-notification.ts'
import { addSiteRoutes, type SiteDependencies } from './site/routes.ts'
import { addTradeRoutes } from './trades/routes.ts'
import type { TradeDependencies } from './trades/trade-context.ts'

export type FeatureDependencies = AccountDependencies &
  AnalysisDependencies &
  BillingDependencies &
  CollectionDependencies &
  DeckDependencies &
  HealthDependencies &
  SiteDependencies &
  NotificationDependencies &
  TradeDependencies &
  CatalogueSource &
  MetaSource

export async function addFeatureRoutes(router: Router, deps: FeatureDependencies): Promise<void> {
  addHealthRoutes(router, deps)
  addSiteRoutes(router, deps)
  addAccountRoutes(router, deps)
  addBillingRoutes(router, deps)
  addCatalogueRoutes(router, deps)
  addMetaRoutes(router, deps)
  addDeckRoutes(router, deps)
  addAnalysisRoutes(router, deps)
  addCollectionRoutes(router, deps)
  addTradeRoutes(router, deps)
  addNotificationRoutes(router, deps)
}
