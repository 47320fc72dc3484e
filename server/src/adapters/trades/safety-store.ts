import { sql } from 'kysely'
import type { SafetyStore, TraderProfile } from '../../features/trades/stores.ts'
import type { Database } from '../database/schema.ts'
import { COMPLETED_COUNT_COLUMN, PROFILE_COLUMNS } from './trader-store.ts'

export function createSafetyStore(db: Database): SafetyStore {
  return {
    async listBlockedPlayers(userId) {
      const { rows } = await sql<TraderProfile>`
        SELECT ${PROFILE_COLUMNS}, ${COMPLETED_COUNT_COLUMN}
        FROM player_blocks JOIN users ON users.id = blocked_id
        WHERE blocker_id = ${userId} ORDER BY display_name`.execute(db)
      return rows
    },

    async insertBlock(blockerId, blockedId) {
      await db
        .insertInto('playerBlocks')
        .values({ blockerId, blockedId })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    },

    async deleteBlock(blockerId, blockedId) {
      await db
        .deleteFrom('playerBlocks')
        .where((row) => row.and({ blockerId, blockedId }))
        .execute()
    },

    async insertReport(reporterId, { playerId, ...report }) {
      await db
        .insertInto('playerReports')
        .values({ ...report, reporterId, reportedId: playerId })
        .execute()
    },
  }
}
