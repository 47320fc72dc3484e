import type { Subscription } from '../../features/billing/verify-purchase.ts'

export interface BillingTables {
  subscriptions: Subscription
}
