import { DAY_MS, MINUTE_MS } from '@deck/domain/time'
import { sql } from 'kysely'
import { z } from 'zod'
import type { PurchaseSnapshot, SubscriptionStore } from '../../features/billing/subscription-store.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import type { Database } from '../database/schema.ts'

const RECHECK_INTERVAL_MS = DAY_MS
/** A subscription is rechecked on every run from this long before its expiry until one check has followed it. */
const RENEWAL_WINDOW_MS = 20 * MINUTE_MS
/** Both stores retry a failed payment for at most this long. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS

/** Locks the existing users among `candidateIds`, and resolves to their ids in the given order. */
async function lockCandidateUsers(transaction: Database, candidateIds: (string | undefined)[]): Promise<string[]> {
  const userIds = candidateIds.flatMap((id) => z.uuid().toLowerCase().safeParse(id).data ?? [])
  if (userIds.length === 0) return []
  const lockedIds = await lockUsers(transaction, userIds)
  return userIds.filter((userId) => lockedIds.includes(userId))
}

async function updateProExpiry(transaction: Database, userIds: string[]): Promise<void> {
  await transaction
    .updateTable('users')
    .set(({ selectFrom }) => ({
      proExpiresAt: selectFrom('subscriptions')
        .select(({ fn }) => fn.max('expiresAt').as('expiresAt'))
        .whereRef('subscriptions.userId', '=', 'users.id'),
    }))
    .where('id', 'in', userIds)
    .execute()
}

async function saveSnapshot(transaction: Database, snapshot: PurchaseSnapshot, claimantId?: string) {
  const { store, purchaseId, replacedPurchaseId, buyerId, expiresAt, checkedAt } = snapshot
  const findSubscription = (id: string) =>
    transaction
      .selectFrom('subscriptions')
      .selectAll()
      .where((row) => row.and({ store, purchaseId: id }))
      .executeTakeFirst()

  // A row lock would not cover the first two claims of a purchase.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${store}), hashtext(${purchaseId}))`.execute(transaction)
  const stored = await findSubscription(purchaseId)
  if (stored && (stored.isReplaced || stored.checkedAt > checkedAt)) return stored.userId

  const replaced = replacedPurchaseId ? await findSubscription(replacedPurchaseId) : undefined
  const userIds = await lockCandidateUsers(transaction, [buyerId, stored?.userId, replaced?.userId, claimantId])
  const [ownerId] = userIds
  if (!ownerId) return undefined

  const columns = { userId: ownerId, expiresAt, checkedAt }
  await transaction
    .insertInto('subscriptions')
    .values({ store, purchaseId, ...columns })
    .onConflict((conflict) => conflict.columns(['store', 'purchaseId']).doUpdateSet(columns))
    .execute()
  if (replaced) {
    await transaction
      .updateTable('subscriptions')
      .set({ isReplaced: true, expiresAt: sql`least(expires_at, ${checkedAt})` })
      .where((row) => row.and({ store, purchaseId: replaced.purchaseId }))
      .execute()
  }
  await updateProExpiry(
    transaction,
    [ownerId, stored?.userId, replaced?.userId].filter((id) => id !== undefined),
  )
  return ownerId
}

export function createSubscriptionStore(db: Database): SubscriptionStore {
  return {
    saveSnapshot: (snapshot, claimantId) =>
      db.transaction().execute((transaction) => saveSnapshot(transaction, snapshot, claimantId)),

    listDueSubscriptions(store, now, limit) {
      const offsetNow = (offsetMs: number) => new Date(now.getTime() + offsetMs)
      return db
        .selectFrom('subscriptions')
        .selectAll()
        .where((row) => row.and({ store, isReplaced: false }))
        .where('expiresAt', '>', offsetNow(-BILLING_RETRY_PERIOD_MS))
        .where((row) =>
          row.or([
            row('checkedAt', '<', offsetNow(-RECHECK_INTERVAL_MS)),
            row('expiresAt', '<', offsetNow(RENEWAL_WINDOW_MS)).and('checkedAt', '<', row.ref('expiresAt')),
          ]),
        )
        .orderBy('checkedAt')
        .limit(limit)
        .execute()
    },
  }
}
