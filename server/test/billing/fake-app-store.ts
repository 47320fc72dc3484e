import { generateKeyPairSync } from 'node:crypto'
import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library'
import { APP_STORE } from '@deck/contract/billing'
import Fastify from 'fastify'
import { createAppStoreVerifier } from '../../src/adapters/billing/app-store-verifier.ts'
import { createCertificateChain } from './certificate-chain.ts'

const APP_APPLE_ID = 1234567890
const STATUSES = {
  active: Status.ACTIVE,
  trial: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  billingRetry: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
}

/** A loopback App Store Server API, built from the types of Apple's library. */
export function createFakeAppStore(clock, appId) {
  const chain = createCertificateChain()
  const untrustedChain = createCertificateChain()
  const subscriptions = new Map()
  const fastify = Fastify({ forceCloseConnections: true })

  const signPayload = (payload, { environment = 'Production', isForged }) =>
    (isForged ? untrustedChain : chain).signPayload({ environment, signedDate: clock.now().getTime(), ...payload })

  function signTransaction(subscription) {
    const { id, state, expiryMs, productId, buyerId } = subscription
    const transaction = {
      originalTransactionId: id,
      bundleId: subscription.appId,
      productId,
      appAccountToken: buyerId,
      expiresDate: state === 'gracePeriod' ? clock.now().getTime() - 1 : expiryMs,
      offerDiscountType: state === 'trial' ? 'FREE_TRIAL' : undefined,
      revocationDate: state === 'refunded' ? clock.now().getTime() : undefined,
    }
    return signPayload(transaction, subscription)
  }

  fastify.get('/:environment/inApps/v1/subscriptions/:id', async ({ params }, reply) => {
    const subscription = subscriptions.get(params.id)
    if (!subscription || (subscription.environment ?? 'Production') !== params.environment)
      return reply.status(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND })
    if (subscription.isUnavailable) return reply.status(500).send({ errorCode: APIError.GENERAL_INTERNAL })
    const item = {
      originalTransactionId: subscription.id,
      status: STATUSES[subscription.state],
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await signPayload({ gracePeriodExpiresDate: subscription.expiryMs }, subscription),
    }
    return { data: [{ lastTransactions: [item] }] }
  })

  function createApiClient(environment) {
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, query, method, body, headers) {
        return fetch(`${fastify.listeningOrigin}/${environment}${path}?${query}`, { method, body, headers })
      }
    }
    const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    })
    return new LoopbackClient(signingKey, 'key-id', 'issuer-id', appId, environment)
  }

  return {
    store: APP_STORE,
    subscriptions,
    createPurchaseToken: signTransaction,
    close: () => fastify.close(),

    async createVerifier() {
      await fastify.listen({ host: '127.0.0.1', port: 0 })
      const trust = { rootCertificates: [chain.rootCertificate], enableOnlineChecks: false }
      return createAppStoreVerifier({ ...trust, bundleId: appId, appAppleId: APP_APPLE_ID, createApiClient, clock })
    },

    async createNotification(subscription) {
      const data = {
        appAppleId: APP_APPLE_ID,
        bundleId: subscription.appId,
        environment: subscription.environment ?? 'Production',
        signedTransactionInfo: await signTransaction(subscription),
      }
      return { body: { signedPayload: await signPayload({ notificationType: 'DID_RENEW', data }, subscription) } }
    },
  }
}
