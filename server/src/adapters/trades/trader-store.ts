import { sql, type RawBuilder } from 'kysely'
import type { Clock } from '../../clock.ts'
import type { TraderContact, TraderRecord, TraderStore } from '../../features/trades/stores.ts'
import { createBatchedLookup } from '../database/batched-lookup.ts'
import { defineQuery, isAnyUuid } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

/** The columns of a TraderProfile, except for `completedCount`. */
export const PROFILE_COLUMNS = sql`
  users.id, users.display_name, users.avatar_id, users.pro_expires_at, users.languages, users.last_active_at`
export const COMPLETED_COUNT_COLUMN = sql`
  coalesce((SELECT completed_count FROM traders WHERE user_id = users.id), 0) AS completed_count`

function selectBlockedIds(userId: string | RawBuilder<unknown>) {
  return sql`
    SELECT blocked_id FROM player_blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM player_blocks WHERE blocked_id = ${userId}`
}

const selectTraders = defineQuery(
  (_db, { userIds, now }: { userIds: readonly string[]; now: Date }) => sql<TraderRecord>`
    SELECT ${PROFILE_COLUMNS}, users.friend_id,
      coalesce(traders.completed_count, 0) AS completed_count,
      coalesce(traders.matches_seen_at, 'epoch') AS matches_seen_at,
      coalesce(traders.matches_notified_at, 'epoch') AS matches_notified_at,
      ARRAY(${selectBlockedIds(sql`users.id`)}) AS blocked_ids,
      (
        SELECT coalesce(json_agg(listing), '[]') FROM (
          SELECT id, kind, card_id AS "cardId", language, quantity,
            to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
            cardinality(array_positions(
              ARRAY(SELECT listing_id FROM trade_reservations WHERE user_id = users.id AND expires_at > ${now}), id
            )) AS "reservedCount"
          FROM trade_listings WHERE user_id = users.id ORDER BY created_at DESC, id
        ) AS listing
      ) AS listings
    FROM users LEFT JOIN traders ON traders.user_id = users.id
    WHERE ${isAnyUuid('users.id', userIds)} AND users.banned_at IS NULL`,
)

const selectVisibleContacts = defineQuery(
  (_db, { viewerId, userIds }: { viewerId: string; userIds: string[] }) => sql<TraderContact>`
    SELECT ${PROFILE_COLUMNS}, ${COMPLETED_COUNT_COLUMN}, friend_id FROM users
    WHERE ${isAnyUuid('id', userIds)}
      AND banned_at IS NULL AND id NOT IN (${selectBlockedIds(viewerId)})`,
)

export function createTraderStore(db: Database, clock: Clock): TraderStore {
  const listTraders = (userIds: readonly string[]) => selectTraders(db, { userIds, now: clock.now() })

  return {
    // A transaction holds locks, so it batches only simultaneous calls.
    findTrader: createBatchedLookup(listTraders, db.isTransaction ? queueMicrotask : undefined),

    listVisibleContacts: async (viewerId, userIds) =>
      userIds.length === 0 ? [] : selectVisibleContacts(db, { viewerId, userIds }),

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
