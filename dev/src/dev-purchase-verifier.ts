import { DAY_MS } from '@deck/domain/time'
import type { Clock } from '@deck/server/clock'
import type { PurchaseVerifier } from '@deck/server/features/billing/purchase-verifier'
import { Refusal } from '@deck/server/http/refusal'
import { DEV_STORE } from './dev-purchase.ts'

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS

/** Accepts the unsigned tokens of `createDevPurchase`. */
export function createDevPurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    store: DEV_STORE,
    async verifyToken(purchaseToken) {
      const [, state, purchaseId] = purchaseToken.match(/^(active|expired):([\w-]{1,64})$/) ?? []
      if (!purchaseId) return null
      const remainingMs = state === 'active' ? SUBSCRIPTION_PERIOD_MS : 0
      return { purchaseId, expiresAt: new Date(clock.now().getTime() + remainingMs) }
    },
    fetchPurchase: async () => null,
    verifyNotification: () => Promise.reject(new Refusal('notification_invalid')),
  }
}
