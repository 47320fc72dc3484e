import type { VerifiedPurchase } from './purchase-verifier.ts'

export interface Subscription {
  store: string
  purchaseId: string
  userId: string
  expiresAt: Date
  /** When the request that returned `expiresAt` was sent to the store. */
  checkedAt: Date
}

export type PurchaseSnapshot = VerifiedPurchase & Pick<Subscription, 'store' | 'checkedAt'>

export interface SubscriptionStore {
  /**
   * Saves `snapshot`, unless a later one is stored, and updates `proExpiresAt` of the users concerned. The owner is the
   * first existing user among the buyer, the current owner, the owner of the replaced purchase and `claimantId`.
   * Resolves to the owner's id, or to undefined, with nothing saved, when there is none.
   */
  saveSnapshot(snapshot: PurchaseSnapshot, claimantId?: string): Promise<string | undefined>
  /** Lists the subscriptions whose state may have changed unnoticed, least recently checked first. */
  listDueSubscriptions(store: string, now: Date, limit: number): Promise<Subscription[]>
}
