import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library'
import { APP_STORE, PRO_PRODUCT_ID } from '@deck/contract/billing'
import { z } from 'zod'
import type { Clock } from '../../clock.ts'
import type { PurchaseVerifier, VerifiedPurchase } from '../../features/billing/purchase-verifier.ts'
import { Refusal } from '../../http/refusal.ts'
import { getEntitlementEnd } from './entitlement-end.ts'

/** App Review and TestFlight buy in the sandbox and verify on the production server. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX]
const ENTITLED_STATUSES: unknown[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD]
const NOT_FOUND_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
]

const notificationSchema = z.object({ signedPayload: z.string() })

interface AppStoreOptions {
  bundleId: string
  appAppleId: number
  rootCertificates: Buffer[]
  /** Checks certificates for revocation at Apple's OCSP responder. */
  enableOnlineChecks: boolean
  createApiClient(environment: Environment): AppStoreServerAPIClient
  clock: Clock
}

interface EnvironmentClients {
  environment: Environment
  api: AppStoreServerAPIClient
  verifier: SignedDataVerifier
}

async function fetchLastTransaction(
  api: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId)
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId)
  } catch (error) {
    if (!(error instanceof APIException)) throw error
    if (NOT_FOUND_ERRORS.includes(error.apiError)) return undefined
    // An APIException has no message.
    throw new Error(`App Store API returned status ${error.httpStatusCode}, error ${error.apiError}`, { cause: error })
  }
}

/** A purchase id is `environment:originalTransactionId`. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { bundleId, appAppleId, rootCertificates, enableOnlineChecks, createApiClient, clock } = options
  const environmentClients: EnvironmentClients[] = ENVIRONMENTS.map((environment) => ({
    environment,
    api: createApiClient(environment),
    verifier: new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId),
  }))

  /** Resolves to null when the data is valid in no environment. */
  async function verifyInAnyEnvironment<Payload>(verifyData: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const { verifier } of environmentClients) {
      try {
        return await verifyData(verifier)
      } catch (error) {
        const isInvalid =
          error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        if (!isInvalid) throw error
      }
    }
    return null
  }

  async function readPurchaseId(signedTransaction: string): Promise<string | null> {
    const transaction = await verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    )
    if (transaction?.productId !== PRO_PRODUCT_ID) return null
    return `${transaction.environment}:${transaction.originalTransactionId}`
  }

  async function fetchPurchase(purchaseId: string): Promise<VerifiedPurchase | null> {
    const [environment, originalTransactionId] = purchaseId.split(':')
    const clients = environmentClients.find((candidate) => candidate.environment === environment)
    if (!clients || !originalTransactionId) return null
    const item = await fetchLastTransaction(clients.api, originalTransactionId)
    if (!item?.signedTransactionInfo) return null

    const transaction = await clients.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo)
    const renewal =
      item.status === Status.BILLING_GRACE_PERIOD && item.signedRenewalInfo
        ? await clients.verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)
        : undefined
    const expiryMs = transaction.revocationDate ?? renewal?.gracePeriodExpiresDate ?? transaction.expiresDate ?? 0
    const isEntitled = ENTITLED_STATUSES.includes(item.status) && transaction.productId === PRO_PRODUCT_ID
    const expiresAt = getEntitlementEnd({ expiryMs, isEntitled }, clock.now())
    return { purchaseId, expiresAt, buyerId: transaction.appAccountToken }
  }

  return {
    store: APP_STORE,
    fetchPurchase,

    // A signed transaction stays valid after a refund, so it only names the subscription to fetch.
    async verifyToken(signedTransaction) {
      const purchaseId = await readPurchaseId(signedTransaction)
      return purchaseId ? fetchPurchase(purchaseId) : null
    },

    async verifyNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload
      const notification =
        signedPayload &&
        (await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeNotification(signedPayload)))
      if (!notification) throw new Refusal('notification_invalid')
      const signedTransaction = notification.data?.signedTransactionInfo
      return signedTransaction ? readPurchaseId(signedTransaction) : null
    },
  }
}
