import type { NotNull } from 'kysely'
import type { TournamentStore } from '../../features/tournaments/tournament-store.ts'
import { runImport } from '../content/content-import.ts'
import type { Database } from '../database/schema.ts'
import { listKnownArchetypes, writeMeta } from '../meta/meta-store.ts'

export function createTournamentStore(db: Database): TournamentStore {
  const selectCounted = (since: Date) =>
    db
      .selectFrom('tournaments')
      .where('status', '=', 'counted')
      .where('startsAt', '>=', since)
      .orderBy('startsAt')
      .orderBy('id')

  return {
    async addTournaments(tournaments) {
      if (tournaments.length === 0) return
      await db
        .insertInto('tournaments')
        .values(tournaments)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet(({ ref }) => ({
              startsAt: ref('excluded.startsAt'),
              nextAttemptAt: ref('excluded.nextAttemptAt'),
            }))
            .where('tournaments.status', '=', 'pending')
            .whereRef('tournaments.startsAt', '<>', 'excluded.startsAt'),
        )
        .execute()
    },

    listDueTournaments: (since, now) =>
      db
        .selectFrom('tournaments')
        .selectAll()
        .where('status', '=', 'pending')
        .where('startsAt', '>=', since)
        .where('nextAttemptAt', '<=', now)
        .orderBy('startsAt', 'desc')
        .execute(),

    async updatePendingTournament(id, changes) {
      await db.updateTable('tournaments').set(changes).where('id', '=', id).where('status', '=', 'pending').execute()
    },

    async listCountedIds(since) {
      const rows = await selectCounted(since).select('id').execute()
      return rows.map(({ id }) => id)
    },

    listCountedTournaments: (since) =>
      selectCounted(since).select(['id', 'startsAt', 'results']).$narrowType<{ results: NotNull }>().execute(),

    listKnownArchetypes: () => listKnownArchetypes(db),

    async getPublishedKey() {
      const { publishedKey } = await db.selectFrom('tournamentFeed').select('publishedKey').executeTakeFirstOrThrow()
      return publishedKey
    },

    publishResults: ({ key, meta, evidence }) =>
      runImport(db, async (transaction) => {
        const { firstResultDate, lastResultDate } = meta
        await transaction.deleteFrom('liveEvidence').execute()
        await transaction.insertInto('liveEvidence').values({ firstResultDate, lastResultDate, evidence }).execute()
        await transaction.updateTable('tournamentFeed').set({ publishedKey: key }).execute()
        return writeMeta(transaction, meta)
      }),
  }
}
