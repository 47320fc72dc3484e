import { GOOGLE_PLAY } from '@deck/contract/billing'
import { androidpublisher } from '@googleapis/androidpublisher'
import { createGooglePlayVerifier } from '../../src/adapters/billing/google-play-verifier.ts'
import { createIdentityServer, createRsaKeyPair } from '../accounts/identity-server.ts'

const PUSH_SENDER = { audience: 'https://api.example.com/push', email: 'push@example.com' }
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases'
const STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  trial: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  billingRetry: 'SUBSCRIPTION_STATE_ON_HOLD',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
  pending: 'SUBSCRIPTION_STATE_PENDING',
}

/** A loopback Play Developer API and Pub/Sub sender, built from the types of Google's client. */
export function createFakeGooglePlay(clock, appId) {
  const senderClaims = { sub: '1', aud: PUSH_SENDER.audience, email: PUSH_SENDER.email, email_verified: true }
  const { fastify, signToken, listen } = createIdentityServer(clock, {
    iss: 'https://accounts.google.com',
    ...senderClaims,
  })
  const untrustedKey = createRsaKeyPair().privateKey
  const subscriptions = new Map()

  fastify.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, reply) => {
    const subscription = subscriptions.get(params.token)
    if (subscription?.appId !== params.packageName)
      return reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } })
    if (subscription.isUnavailable) return reply.status(503).send({ error: { code: 503, message: 'Unavailable' } })
    return {
      subscriptionState: STATES[subscription.state],
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: subscription.buyerId },
      linkedPurchaseToken: subscription.linkedPurchaseToken,
      lineItems: [{ productId: subscription.productId, expiryTime: new Date(subscription.expiryMs).toISOString() }],
    }
  })
  fastify.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, ({ params }, reply) => {
    subscriptions.get(params.action.replace(':acknowledge', '')).isAcknowledged = true
    return reply.status(204).send()
  })

  return {
    store: GOOGLE_PLAY,
    subscriptions,
    createPurchaseToken: ({ id, isForged }) => (isForged ? `${id}.forged` : id),
    close: () => fastify.close(),

    async createVerifier() {
      const rootUrl = await listen()
      const publisher = androidpublisher({ version: 'v3', rootUrl, retry: false, noProxy: [new URL(rootUrl)] })
      const pushSender = { ...PUSH_SENDER, keySetUrl: `${rootUrl}/auth/keys` }
      return createGooglePlayVerifier({ packageName: appId, publisher, pushSender, clock })
    },

    async createNotification(subscription, claims) {
      const notification = {
        packageName: subscription.appId,
        subscriptionNotification: { purchaseToken: subscription.id },
      }
      return {
        body: { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } },
        headers: {
          authorization: `Bearer ${await signToken(claims, subscription.isForged ? untrustedKey : undefined)}`,
        },
      }
    },
  }
}
