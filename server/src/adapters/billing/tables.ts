import type { Generated } from 'kysely'
import type { Subscription } from '../../features/billing/subscription-store.ts'

export interface BillingTables {
  subscriptions: Subscription & { isReplaced: Generated<boolean> }
}
