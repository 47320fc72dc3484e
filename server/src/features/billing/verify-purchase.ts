import type { Profile } from '@deck/contract/accounts'
import type { Purchase } from '@deck/contract/billing'
import type { Logger } from 'pino'
import type { RateLimit, RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import { loadProfile, type ProfileDependencies } from '../accounts/profile.ts'
import { awaitStoreReply } from './await-store-reply.ts'
import type { PurchaseVerifier, StoreNotification } from './purchase-verifier.ts'
import type { PurchaseSnapshot, Subscription, SubscriptionStore } from './subscription-store.ts'

const VERIFICATIONS_PER_USER: RateLimit = { name: 'verify-purchase', maxCount: 60, windowSeconds: 3600 }

export interface BillingDependencies extends ProfileDependencies {
  purchaseVerifiers: PurchaseVerifier[]
  subscriptions: SubscriptionStore
  rateLimiter: RateLimiter
  logger: Logger
}

function getVerifier({ purchaseVerifiers }: BillingDependencies, store: string): PurchaseVerifier {
  const verifier = purchaseVerifiers.find((candidate) => candidate.store === store)
  if (!verifier) throw new Refusal('store_not_supported')
  return verifier
}

/** Saves and acknowledges `snapshot`. Resolves to its owner's id. */
async function applySnapshot(deps: BillingDependencies, snapshot: PurchaseSnapshot, claimantId?: string) {
  const ownerId = await deps.subscriptions.saveSnapshot(snapshot, claimantId)
  if (ownerId && snapshot.acknowledgePurchase) {
    // The app and the next recheck also acknowledge, so a failure must not fail the purchase.
    await awaitStoreReply(snapshot.acknowledgePurchase()).catch((err: unknown) =>
      deps.logger.error({ err, store: snapshot.store }, 'Purchase acknowledgement failed'),
    )
  }
  return ownerId
}

export async function verifyPurchase(
  deps: BillingDependencies,
  userId: string,
  { store, purchaseToken }: Purchase,
): Promise<Profile> {
  const verifier = getVerifier(deps, store)
  await deps.rateLimiter.consume(VERIFICATIONS_PER_USER, userId)

  const checkedAt = deps.clock.now()
  const purchase = await awaitStoreReply(verifier.verifyToken(purchaseToken))
  if (!purchase) throw new Refusal('purchase_invalid')

  const ownerId = await applySnapshot(deps, { ...purchase, store, checkedAt }, userId)
  if (ownerId !== userId) throw new Refusal('purchase_already_claimed')
  return loadProfile(deps, userId)
}

/** Stores the current state of a subscription. Resolves to false, with nothing changed, when the store has none. */
export async function refreshSubscription(
  deps: BillingDependencies,
  { store, purchaseId }: Pick<Subscription, 'store' | 'purchaseId'>,
): Promise<boolean> {
  const checkedAt = deps.clock.now()
  const purchase = await awaitStoreReply(getVerifier(deps, store).fetchPurchase(purchaseId))
  if (purchase) await applySnapshot(deps, { ...purchase, store, checkedAt })
  return purchase !== null
}

/** A notification only names the subscription to fetch, so its order and repetition do not matter. */
export async function handleStoreNotification(
  deps: BillingDependencies,
  store: string,
  notification: StoreNotification,
): Promise<void> {
  const purchaseId = await awaitStoreReply(getVerifier(deps, store).verifyNotification(notification))
  if (purchaseId) await refreshSubscription(deps, { store, purchaseId })
}
