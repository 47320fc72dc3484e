import { receiveStoreNotification, verifySubscription } from '@deck/contract/billing'
import type { Router } from '../../http/router.ts'
import { handleStoreNotification, verifyPurchase, type BillingDependencies } from './verify-purchase.ts'

export function addBillingRoutes(router: Router, deps: BillingDependencies): void {
  router.addEndpoint(verifySubscription, ({ userId, body }) => verifyPurchase(deps, userId, body))
  router.addEndpoint(receiveStoreNotification, async ({ params, body, request }) => {
    await handleStoreNotification(deps, params.store, { body, authorization: request.headers.authorization })
    return {}
  })
}
