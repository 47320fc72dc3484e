import type { Billing } from '@deck/app/services/billing.ts'
import type { KeyValueStorage } from '@deck/app/services/storage.ts'
import { createDevPurchase } from '@deck/dev/dev-purchase'

/** Toggles Pro with a stored flag: Subscribe sets it, and Manage subscription clears it. */
export function createProToggleBilling(storage: KeyValueStorage): Billing {
  const getFlagKey = (userId: string) => `dev-pro.${userId}`
  return {
    getMonthlyPrice: async () => '$3.99',

    async purchasePro(userId) {
      await storage.setItem(getFlagKey(userId), 'active')
      return createDevPurchase(userId, 'active')
    },

    async listPurchases(userId) {
      const state = await storage.getItem(getFlagKey(userId))
      return state === 'active' || state === 'expired' ? [createDevPurchase(userId, state)] : []
    },

    async syncPurchases() {},

    watchPurchases: () => () => {},

    async finishPurchase() {},

    manageSubscription: (userId) => storage.setItem(getFlagKey(userId), 'expired'),
  }
}
