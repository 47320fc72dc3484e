import type { Profile } from '@deck/contract/accounts'
import type { Purchase } from '@deck/contract/billing'
import type { RateLimit, RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import { loadProfile, type ProfileDependencies } from '../accounts/profile.ts'

const VERIFICATIONS_PER_USER: RateLimit = { name: 'verify-purchase', maxCount: 60, windowSeconds: 3600 }

export interface VerifiedPurchase {
  /** Identifies the subscription in its store across renewals. */
  purchaseId: string
  /** The end of the entitlement, including a trial or grace period. In the past after expiry or a refund. */
  expiresAt: Date
}

export interface PurchaseVerifier {
  store: string
  /** Resolves to null when the store does not confirm `purchaseToken`, and rejects when the store is unreachable. */
  verifyToken(purchaseToken: string): Promise<VerifiedPurchase | null>
}

export interface Subscription extends VerifiedPurchase {
  store: string
  userId: string
}

export interface SubscriptionStore {
  /**
   * Saves `subscription` and sets the user's `proExpiresAt` to the latest expiry among their subscriptions. Resolves to
   * false, with nothing changed, when another user holds the purchase.
   */
  saveSubscription(subscription: Subscription): Promise<boolean>
}

export interface BillingDependencies extends ProfileDependencies {
  purchaseVerifiers: PurchaseVerifier[]
  subscriptions: SubscriptionStore
  rateLimiter: RateLimiter
}

export async function verifyPurchase(
  deps: BillingDependencies,
  userId: string,
  { store, purchaseToken }: Purchase,
): Promise<Profile> {
  const verifier = deps.purchaseVerifiers.find((candidate) => candidate.store === store)
  if (!verifier) throw new Refusal('store_not_supported')
  await deps.rateLimiter.consume(VERIFICATIONS_PER_USER, userId)

  const purchase = await verifier.verifyToken(purchaseToken)
  if (!purchase) throw new Refusal('purchase_invalid')

  const isSaved = await deps.subscriptions.saveSubscription({ ...purchase, store, userId })
  if (!isSaved) throw new Refusal('purchase_already_claimed')
  return loadProfile(deps, userId)
}
