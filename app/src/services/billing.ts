import type { Purchase } from '@deck/contract/billing'

/** `pending` awaits a parent's approval or a cash payment, and later arrives through `watchPurchases`. */
export type PurchaseResult = Purchase | 'pending' | 'cancelled'

/** The device's app store. Only the server's verification of a purchase grants Pro. */
export interface Billing {
  /** Resolves to the recurring price as the store formats it, such as "$3.99". */
  getMonthlyPrice(): Promise<string>
  /** Rejects when the store refuses. */
  purchasePro(userId: string): Promise<PurchaseResult>
  listPurchases(userId: string): Promise<Purchase[]>
  /** Downloads the store account's purchases to the device. May ask for that account's password. */
  syncPurchases(): Promise<void>
  /** Calls `listener` with each current purchase, and with each that completes later. Returns a function that stops. */
  watchPurchases(listener: (purchase: Purchase) => void): () => void
  /** Acknowledges a purchase that the server has verified. */
  finishPurchase(purchase: Purchase): Promise<void>
  /** Opens the store's page for cancelling or changing the subscription. */
  manageSubscription(userId: string): Promise<void>
}
