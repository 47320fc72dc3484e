import type { Collection } from '@deck/domain/collection'
import { sql } from 'kysely'
import type { CollectionStore } from '../../features/collection/routes.ts'
import { Refusal } from '../../http/refusal.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import type { Database } from '../database/schema.ts'

async function readCollection(db: Database, userId: string, knownRevision: number | null = null) {
  const copies = sql<Collection | null>`CASE WHEN revision IS DISTINCT FROM ${knownRevision} THEN copies END`
  const row = await db
    .selectFrom('collections')
    .select(['revision', copies.as('copies')])
    .where('userId', '=', userId)
    .executeTakeFirst()
  return row ?? { revision: 0, copies: knownRevision === 0 ? null : {} }
}

export function createCollectionStore(db: Database): CollectionStore {
  return {
    readCollection: (userId, knownRevision) => readCollection(db, userId, knownRevision),

    updateCollection: (userId, update) =>
      db.transaction().execute(async (transaction) => {
        const [lockedId] = await lockUsers(transaction, [userId])
        if (!lockedId) throw new Refusal('unauthorized')
        const stored = await readCollection(transaction, userId)
        const columns = { copies: update(stored.copies ?? {}), revision: stored.revision + 1 }
        await transaction
          .insertInto('collections')
          .values({ userId, ...columns })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
          .execute()
        return columns.revision
      }),
  }
}
