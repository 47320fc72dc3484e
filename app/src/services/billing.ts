import type { Purchase } from '@deck/contract/billing'

/** The device's app store. Only the server's verification of a purchase grants Pro. */
export interface Billing {
  /** Resolves to the price as the store formats it, such as "$3.99". */
  getMonthlyPrice(): Promise<string>
  /** Resolves to null when the player cancels, and rejects when the store refuses. */
  purchasePro(userId: string): Promise<Purchase | null>
  listPurchases(userId: string): Promise<Purchase[]>
  /** Acknowledges a purchase that the server has verified. */
  finishPurchase(purchase: Purchase): Promise<void>
  /** Opens the store's page for cancelling or changing the subscription. */
  manageSubscription(userId: string): Promise<void>
}
