import type { Purchase } from '@deck/contract/billing'

/** The store name of the Pro toggle. Only the development backend has a verifier for it. */
export const DEV_STORE = 'dev'

export function createDevPurchase(userId: string, state: 'active' | 'expired'): Purchase {
  return { store: DEV_STORE, purchaseToken: `${state}:${userId}` }
}
