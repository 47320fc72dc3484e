import type { Insertable } from 'kysely'
import type { DeckStore, DeckTransaction } from '../../features/decks/deck-store.ts'
import { Refusal } from '../../http/refusal.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { defineQuery } from '../database/define-query.ts'
import type { Database, Tables } from '../database/schema.ts'

const VERSION_COLUMNS = ['id', 'content', 'revision', 'updatedAt'] as const

function selectOwnedDecks(db: Database, ownerId: string) {
  return db.selectFrom('decks').where('ownerId', '=', ownerId)
}

const selectChanges = defineQuery((db, { ownerId, afterRevision }: { ownerId: string; afterRevision: number }) =>
  selectOwnedDecks(db, ownerId).select(VERSION_COLUMNS).where('revision', '>', afterRevision).orderBy('revision'),
)

const selectDeck = defineQuery((db, { ownerId, id }: { ownerId: string; id: string }) =>
  selectOwnedDecks(db, ownerId).select(VERSION_COLUMNS).select('recentMutations').where('id', '=', id),
)

const selectLatestRevision = defineQuery((db, { ownerId }: { ownerId: string }) =>
  selectOwnedDecks(db, ownerId).select((row) => row.fn.max<number | null>('revision').as('revision')),
)

const upsertDeck = defineQuery((db, row: Insertable<Tables['decks']>) => {
  const { ownerId, id, content, recentMutations, revision, updatedAt } = row
  const columns = { content, recentMutations, revision, updatedAt }
  return db
    .insertInto('decks')
    .values({ ownerId, id, ...columns })
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(columns))
})

function createDeckTransaction(db: Database, ownerId: string): DeckTransaction {
  return {
    findDeck: async (id) => (await selectDeck(db, { ownerId, id }))[0],

    async countDecks() {
      const { deckCount } = await selectOwnedDecks(db, ownerId)
        .select((row) => row.fn.count('content').as('deckCount'))
        .executeTakeFirstOrThrow()
      return Number(deckCount)
    },

    getLatestRevision: async () => (await selectLatestRevision(db, { ownerId }))[0]?.revision ?? 0,

    async writeDeck(deck) {
      await upsertDeck(db, {
        ...deck,
        ownerId,
        content: deck.content && JSON.stringify(deck.content),
        recentMutations: JSON.stringify(deck.recentMutations),
      })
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
