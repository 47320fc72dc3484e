import { GOOGLE_PLAY, PRO_PRODUCT_ID } from '@deck/contract/billing'
import type { androidpublisher_v3 } from '@googleapis/androidpublisher'
import { z } from 'zod'
import type { Clock } from '../../clock.ts'
import type { PurchaseVerifier, VerifiedPurchase } from '../../features/billing/purchase-verifier.ts'
import { parseBearerToken } from '../../http/bearer-token.ts'
import { Refusal } from '../../http/refusal.ts'
import { jsonTextSchema } from '../../json-text-schema.ts'
import { GOOGLE_ISSUERS } from '../identity/google-sign-in.ts'
import { getVerifiedEmail, idTokenClaimsSchema } from '../identity/id-token-claims.ts'
import { createJwtVerifier } from '../identity/jwt-verifier.ts'
import { getEntitlementEnd } from './entitlement-end.ts'

/** A cancelled subscription lasts until its expiry, and a trial is an active one. */
const ENTITLED_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]
/** The token becomes a segment of the request's path. */
const PURCHASE_TOKEN = /^\w[\w.-]{0,1999}$/

/** The statuses for a token that is malformed or of another app, unknown, or expired for over 60 days. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) })

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() })
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
})
const base64TextSchema = z.string().transform((data) => Buffer.from(data, 'base64').toString())
const pushRequestSchema = z.object({
  message: z.object({ data: base64TextSchema.pipe(jsonTextSchema).pipe(developerNotificationSchema) }),
})

interface GooglePlayOptions {
  packageName: string
  publisher: androidpublisher_v3.Androidpublisher
  /** Describes the ID token with which Pub/Sub authenticates its push requests. */
  pushSender: { keySetUrl: string; audience: string; email: string }
  clock: Clock
}

/** A purchase id is the purchase token. */
export function createGooglePlayVerifier({
  packageName,
  publisher,
  pushSender,
  clock,
}: GooglePlayOptions): PurchaseVerifier {
  const verifyJwt = createJwtVerifier({ ...pushSender, issuer: GOOGLE_ISSUERS, clock })

  async function fetchSubscription(token: string) {
    try {
      return (await publisher.purchases.subscriptionsv2.get({ packageName, token })).data
    } catch (error) {
      if (invalidTokenErrorSchema.safeParse(error).success) return null
      throw error
    }
  }

  async function acknowledgeSubscription(token: string): Promise<void> {
    await publisher.purchases.subscriptions.acknowledge({ packageName, subscriptionId: PRO_PRODUCT_ID, token })
  }

  async function fetchPurchase(token: string): Promise<VerifiedPurchase | null> {
    const subscription = PURCHASE_TOKEN.test(token) ? await fetchSubscription(token) : null
    const expiryTime = subscription?.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID)?.expiryTime
    if (!subscription || !expiryTime) return null

    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState)
    const needsAcknowledgement = isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
    // A resubscription in the Play Store carries the account and token of the expired subscription.
    const resubscription = subscription.outOfAppPurchaseContext
    const account = subscription.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers
    const previousToken = subscription.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? undefined
    return {
      purchaseId: token,
      expiresAt: getEntitlementEnd({ expiryMs: Date.parse(expiryTime), isEntitled }, clock.now()),
      buyerId: account?.obfuscatedExternalAccountId ?? undefined,
      replacedPurchaseId: isEntitled ? previousToken : undefined,
      acknowledgePurchase: needsAcknowledgement ? () => acknowledgeSubscription(token) : undefined,
    }
  }

  return {
    store: GOOGLE_PLAY,
    fetchPurchase,
    verifyToken: fetchPurchase,

    async verifyNotification({ body, authorization }) {
      const idToken = parseBearerToken(authorization)
      const claims = idToken && (await verifyJwt(idToken, idTokenClaimsSchema))
      // Any Google account can obtain a token for any audience, so only the address identifies the sender.
      if (!claims || getVerifiedEmail(claims) !== pushSender.email) throw new Refusal('notification_invalid')

      // An error status would make Pub/Sub redeliver an unusable message for days.
      const notification = pushRequestSchema.safeParse(body).data?.message.data
      if (notification?.packageName !== packageName) return null
      return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken ?? null
    },
  }
}
