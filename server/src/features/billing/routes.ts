import { verifySubscription } from '@deck/contract/billing'
import type { Router } from '../../http/router.ts'
import { verifyPurchase, type BillingDependencies } from './verify-purchase.ts'

export function addBillingRoutes(router: Router, deps: BillingDependencies): void {
  router.addEndpoint(verifySubscription, ({ userId, body }) => verifyPurchase(deps, userId, body))
}
