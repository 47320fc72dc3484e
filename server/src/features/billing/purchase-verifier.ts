export interface VerifiedPurchase {
  /** Identifies the subscription in its store across renewals. */
  purchaseId: string
  /** The end of the entitlement, including a trial or grace period. In the past after expiry or a refund. */
  expiresAt: Date
  /** The user id that the app gave the store at purchase. */
  buyerId?: string
  /** The subscription that this one succeeds. */
  replacedPurchaseId?: string
  /** Present while the store would refund the purchase unless it is acknowledged. */
  acknowledgePurchase?(): Promise<void>
}

export interface StoreNotification {
  body: unknown
  authorization?: string
}

/** Every method rejects when the store is unreachable. */
export interface PurchaseVerifier {
  store: string
  /** Resolves to the current state of the token's subscription, or to null when the store does not confirm it. */
  verifyToken(purchaseToken: string): Promise<VerifiedPurchase | null>
  /** Resolves to the current state of a subscription, or to null when the store does not confirm it. */
  fetchPurchase(purchaseId: string): Promise<VerifiedPurchase | null>
  /**
   * Resolves to the id of the subscription that has changed, or to null when `notification` concerns none. Throws a
   * `notification_invalid` Refusal when the store did not send it.
   */
  verifyNotification(notification: StoreNotification): Promise<string | null>
}
