import type { DeckStore, DeckTransaction } from '../../features/decks/deck-store.ts'
import { Refusal } from '../../http/refusal.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { defineQuery } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

const VERSION_COLUMNS = ['id', 'content', 'revision', 'updatedAt'] as const

const selectChanges = defineQuery((db, { ownerId, afterRevision }: { ownerId: string; afterRevision: number }) =>
  db
    .selectFrom('decks')
    .select(VERSION_COLUMNS)
    .where('ownerId', '=', ownerId)
    .where('revision', '>', afterRevision)
    .orderBy('revision'),
)

function createDeckTransaction(db: Database, ownerId: string): DeckTransaction {
  const ownedDecks = db.selectFrom('decks').where('ownerId', '=', ownerId)
  return {
    findDeck: (id) =>
      ownedDecks.select(VERSION_COLUMNS).select('recentMutations').where('id', '=', id).executeTakeFirst(),

    async countDecks() {
      const row = await ownedDecks.select((eb) => eb.fn.count('content').as('deckCount')).executeTakeFirstOrThrow()
      return Number(row.deckCount)
    },

    async getLatestRevision() {
      const row = await ownedDecks.select('revision').orderBy('revision', 'desc').limit(1).executeTakeFirst()
      return row?.revision ?? 0
    },

    async writeDeck({ id, content, recentMutations, revision, updatedAt }) {
      const columns = {
        content: content && JSON.stringify(content),
        recentMutations: JSON.stringify(recentMutations),
        revision,
        updatedAt,
      }
      await db
        .insertInto('decks')
        .values({ ownerId, id, ...columns })
        .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(columns))
        .execute()
    },
  }
}

export function createDeckStore(db: Database): DeckStore {
  return {
    listChanges: (ownerId, afterRevision) => selectChanges(db, { ownerId, afterRevision }),

    runTransaction: (ownerId, operation) =>
      db.transaction().execute(async (transaction) => {
        // The row lock makes revisions commit in order, so a reader's cursor never skips one.
        const [lockedId] = await lockUsers(transaction, [ownerId])
        // An access token can outlive its deleted account.
        if (!lockedId) throw new Refusal('unauthorized')
        return operation(createDeckTransaction(transaction, ownerId))
      }),
  }
}
