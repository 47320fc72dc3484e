import type { ListingStore } from '../../features/trades/stores.ts'
import type { Database } from '../database/schema.ts'

export function createListingStore(db: Database): ListingStore {
  return {
    async findOwnerId(listingId) {
      const row = await db.selectFrom('tradeListings').select('userId').where('id', '=', listingId).executeTakeFirst()
      return row?.userId
    },

    async saveListing(userId, { kind, cardId, language, quantity }, now) {
      await db
        .insertInto('traders')
        .values({ userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
      const { id } = await db
        .insertInto('tradeListings')
        .values({ userId, kind, cardId, language, quantity, createdAt: now })
        .onConflict((conflict) => conflict.columns(['userId', 'kind', 'cardId', 'language']).doUpdateSet({ quantity }))
        .returning('id')
        .executeTakeFirstOrThrow()
      return id
    },

    async deleteListing(listingId) {
      await db.deleteFrom('tradeListings').where('id', '=', listingId).execute()
    },
  }
}
