import type { Job } from '../../jobs/job.ts'
import type { Subscription } from './subscription-store.ts'
import { refreshSubscription, type BillingDependencies } from './verify-purchase.ts'

const BATCH_SIZE = 1000
/** More failures than this indicate an outage, and the rest of the batch waits for the next run. */
const MAX_FAILURE_COUNT = 20

async function recheckSubscription(deps: BillingDependencies, subscription: Subscription): Promise<void> {
  const checkedAt = deps.clock.now()
  const isConfirmed = await refreshSubscription(deps, subscription)
  // Records the check, so that a subscription unknown to its store does not start every batch.
  if (!isConfirmed) await deps.subscriptions.saveSnapshot({ ...subscription, checkedAt })
}

async function recheckStore(deps: BillingDependencies, store: string): Promise<void> {
  let failureCount = 0
  for (const subscription of await deps.subscriptions.listDueSubscriptions(store, deps.clock.now(), BATCH_SIZE)) {
    try {
      await recheckSubscription(deps, subscription)
    } catch (err) {
      deps.logger.error({ err, store }, 'Subscription recheck failed')
      failureCount++
      if (failureCount > MAX_FAILURE_COUNT) return
    }
  }
}

/** Finds the renewals and refunds whose notification was lost. */
export function createSubscriptionRecheckJob(deps: BillingDependencies): Job {
  return {
    name: 'recheck_subscriptions',
    schedule: '*/10 * * * *',
    async run() {
      await Promise.all(deps.purchaseVerifiers.map(({ store }) => recheckStore(deps, store)))
    },
  }
}
