import { sql } from 'kysely'
import type { TraderContact, TraderRecord, TraderStore } from '../../features/trades/stores.ts'
import type { Database } from '../database/schema.ts'

/** The columns of a TraderProfile, except for `completedCount`. */
export const PROFILE_COLUMNS = sql`
  users.id, users.display_name, users.avatar_id, users.pro_expires_at, users.languages, users.last_active_at`
export const COMPLETED_COUNT_COLUMN = sql`
  coalesce((SELECT completed_count FROM traders WHERE user_id = users.id), 0) AS completed_count`

function selectBlockedIds(userId: string) {
  return sql`
    SELECT blocked_id FROM player_blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM player_blocks WHERE blocked_id = ${userId}`
}

export function createTraderStore(db: Database): TraderStore {
  return {
    async findTrader(userId, now) {
      const { rows } = await sql<TraderRecord>`
        WITH reservations AS MATERIALIZED (
          SELECT listing_id FROM trade_reservations WHERE user_id = ${userId} AND expires_at > ${now}
        )
        SELECT ${PROFILE_COLUMNS}, users.friend_id,
          coalesce(traders.completed_count, 0) AS completed_count,
          coalesce(traders.matches_seen_at, 'epoch') AS matches_seen_at,
          coalesce(traders.matches_notified_at, 'epoch') AS matches_notified_at,
          ARRAY(${selectBlockedIds(userId)}) AS blocked_ids,
          to_json(ARRAY(
            SELECT json_build_object(
              'id', id, 'kind', kind, 'cardId', card_id, 'language', language, 'quantity', quantity,
              'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
              'reservedCount', (SELECT count(*) FROM reservations WHERE listing_id = trade_listings.id)
            )
            FROM trade_listings WHERE user_id = ${userId} ORDER BY created_at DESC, id
          )) AS listings
        FROM users LEFT JOIN traders ON traders.user_id = users.id
        WHERE users.id = ${userId} AND users.banned_at IS NULL`.execute(db)
      return rows[0]
    },

    async listVisibleContacts(viewerId, userIds) {
      if (userIds.length === 0) return []
      const { rows } = await sql<TraderContact>`
        SELECT ${PROFILE_COLUMNS}, ${COMPLETED_COUNT_COLUMN}, friend_id FROM users
        WHERE id = ANY (${userIds}) AND banned_at IS NULL AND id NOT IN (${selectBlockedIds(viewerId)})`.execute(db)
      return rows
    },

    async updateTrader(userId, times) {
      await db.updateTable('traders').set(times).where('userId', '=', userId).execute()
    },

    async incrementCompletedCount(userId) {
      await sql`UPDATE traders SET completed_count = completed_count + 1 WHERE user_id = ${userId}`.execute(db)
    },

    async claimMatchChecks({ now, notifiedBefore, limit }) {
      const dueIds = db
        .selectFrom('traders')
        .select('userId')
        .where('matchesNotifiedAt', '<=', notifiedBefore)
        .where('userId', 'in', db.selectFrom('pushDevices').select('userId'))
        .orderBy('matchesCheckedAt')
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked()
      const rows = await db
        .updateTable('traders')
        .set({ matchesCheckedAt: now })
        .where('userId', 'in', dueIds)
        .returning('userId')
        .execute()
      return rows.map(({ userId }) => userId)
    },
  }
}
