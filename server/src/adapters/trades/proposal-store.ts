import type { ProposalRole } from '@deck/domain/trades'
import { sql, type RawBuilder } from 'kysely'
import type { ProposalCounts, ProposalStore } from '../../features/trades/stores.ts'
import { bindValue, defineQuery } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

/** Keeps one run of the expiry job well within the statement timeout. */
const MAX_EXPIRIES_PER_RUN = 2000

const hasParty = (userId: string) => sql<boolean>`(from_user_id = ${userId} OR to_user_id = ${userId})`
const hasListing = (listingId: string) => sql<boolean>`${listingId}::uuid IN (give_listing_id, get_listing_id)`
const HAS_OPEN_STATE = sql<boolean>`state IN ('pending', 'accepted')`
const isOpen = (now: Date) => sql<boolean>`(${HAS_OPEN_STATE} AND expires_at > ${now})`

const selectProposalCounts = defineQuery((db, { userId, now }: { userId: string; now: Date }) => {
  const countWhere = (condition: RawBuilder<unknown>) => sql<number>`count(*) FILTER (WHERE ${condition})::integer`
  const isPending = sql`state = 'pending' AND expires_at > ${now}`
  const isUnread = sql`CASE from_user_id WHEN ${userId} THEN 'sender' ELSE 'recipient' END = ANY (unread_roles)`
  const isHidden = sql<boolean>`(SELECT hidden_from <= ${now} FROM trader_visibility WHERE user_id = ${userId}) IS TRUE`
  return db
    .selectFrom('tradeProposals')
    .where(hasParty(userId))
    .select([
      countWhere(isOpen(now)).as('openProposalCount'),
      countWhere(sql`${isPending} AND from_user_id = ${userId}`).as('pendingSentCount'),
      countWhere(sql`(${isPending} AND to_user_id = ${userId}) OR ${isUnread}`).as('proposalAlertCount'),
      isHidden.as('isHiddenFromMatches'),
    ])
})

interface PageParameters {
  userId: string
  isOpenPage: boolean
  cursor: string | null
  limit: number
  now: Date
}

const selectProposalPage = defineQuery((db, { userId, isOpenPage, cursor, limit, now }: PageParameters) => {
  const cursorId = bindValue(cursor, 'uuid')
  const cursorRow = sql`(SELECT created_at, id FROM trade_proposals WHERE id = ${cursorId})`
  return db
    .selectFrom('tradeProposals')
    .selectAll()
    .where(hasParty(userId))
    .where(isOpen(now), '=', isOpenPage)
    .where(sql<boolean>`(${cursorId} IS NULL OR (created_at, id) < ${cursorRow})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
})

export function createProposalStore(db: Database): ProposalStore {
  const allProposals = db.selectFrom('tradeProposals').selectAll()

  async function cancelProposals(userId: string, condition: RawBuilder<boolean>, now: Date): Promise<void> {
    const unreadRoles = sql<ProposalRole[]>`ARRAY[CASE from_user_id WHEN ${userId} THEN 'recipient' ELSE 'sender' END]`
    await db
      .updateTable('tradeProposals')
      .set({ state: 'cancelled', isUnanswered: false, updatedAt: now, unreadRoles })
      .where((row) => row.and([hasParty(userId), isOpen(now), condition]))
      .execute()
  }

  return {
    findProposal: (id) => allProposals.where('id', '=', id).executeTakeFirst(),

    findOpenProposal: (userId, { giveListingId, getListingId }, now) =>
      allProposals
        .where((row) => row.and([hasParty(userId), isOpen(now), hasListing(giveListingId), hasListing(getListingId)]))
        .executeTakeFirst(),

    listProposals: (userId, { status, cursor = null, limit }, now) =>
      selectProposalPage(db, { userId, isOpenPage: status === 'open', cursor, limit, now }),

    // An aggregate without GROUP BY has exactly one row.
    countProposals: async (userId, now) => (await selectProposalCounts(db, { userId, now }))[0] as ProposalCounts,

    insertProposal: (proposal) =>
      db
        .insertInto('tradeProposals')
        .values({ ...proposal, isUnanswered: true })
        .returningAll()
        .executeTakeFirstOrThrow(),

    moveProposal: ({ id, state }, changes) =>
      db
        .updateTable('tradeProposals')
        .set({ ...changes, isUnanswered: false })
        .where((row) => row.and({ id, state }))
        .returningAll()
        .executeTakeFirst(),

    async markSeen(id, role) {
      await sql`UPDATE trade_proposals SET unread_roles = array_remove(unread_roles, ${role}) WHERE id = ${id}`.execute(
        db,
      )
    },

    cancelForListing: (userId, listingId, now) => cancelProposals(userId, hasListing(listingId), now),

    cancelWithPartner: (userId, partnerId, now) => cancelProposals(userId, hasParty(partnerId), now),

    async expireProposals(now) {
      const dueIds = db
        .selectFrom('tradeProposals')
        .select('id')
        .where(HAS_OPEN_STATE)
        .where('expiresAt', '<=', now)
        .limit(MAX_EXPIRIES_PER_RUN)
        .forUpdate()
        .skipLocked()
      const unreadRoles = sql<
        ProposalRole[]
      >`CASE state WHEN 'pending' THEN ARRAY['sender'] ELSE ARRAY['sender', 'recipient'] END`
      await db
        .updateTable('tradeProposals')
        .set({ state: 'expired', updatedAt: now, unreadRoles })
        .where('id', 'in', dueIds)
        .execute()
    },
  }
}
