import type { Collection } from '@deck/domain/collection'
import { sql, type Insertable } from 'kysely'
import type { CollectionStore } from '../../features/collection/routes.ts'
import { Refusal } from '../../http/refusal.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { defineQuery } from '../database/define-query.ts'
import type { Database, Tables } from '../database/schema.ts'

const selectCollection = defineQuery(
  (db, { userId, knownRevision }: { userId: string; knownRevision: number | null }) => {
    const copies = sql<Collection | null>`CASE WHEN revision IS DISTINCT FROM ${knownRevision} THEN copies END`
    return db
      .selectFrom('collections')
      .select(['revision', copies.as('copies')])
      .where('userId', '=', userId)
  },
)

const upsertCollection = defineQuery((db, { userId, copies, revision }: Insertable<Tables['collections']>) =>
  db
    .insertInto('collections')
    .values({ userId, copies, revision })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ copies, revision })),
)

async function readCollection(db: Database, userId: string, knownRevision: number | null = null) {
  const [row] = await selectCollection(db, { userId, knownRevision })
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
        const revision = stored.revision + 1
        await upsertCollection(transaction, { userId, copies: update(stored.copies ?? {}), revision })
        return revision
      }),
  }
}
