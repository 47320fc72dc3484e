import type { SubscriptionStore } from '../../features/billing/verify-purchase.ts'
import type { Database } from '../database/schema.ts'

export function createSubscriptionStore(db: Database): SubscriptionStore {
  return {
    saveSubscription: (subscription) =>
      db.transaction().execute(async (transaction) => {
        const { userId, expiresAt } = subscription
        // Serialises a user's verifications, so that the maximum below includes every subscription.
        await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute()

        const savedRow = await transaction
          .insertInto('subscriptions')
          .values(subscription)
          .onConflict((conflict) =>
            conflict
              .columns(['store', 'purchaseId'])
              .doUpdateSet({ expiresAt })
              .where('subscriptions.userId', '=', userId),
          )
          .returning('userId')
          .executeTakeFirst()
        if (!savedRow) return false

        const latestExpiry = transaction
          .selectFrom('subscriptions')
          .select(({ fn }) => fn.max('expiresAt').as('expiresAt'))
          .where('userId', '=', userId)
        await transaction.updateTable('users').set({ proExpiresAt: latestExpiry }).where('id', '=', userId).execute()
        return true
      }),
  }
}
