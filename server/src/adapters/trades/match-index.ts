import { MAX_RADAR_PLAYER_COUNT } from '@deck/contract/trades'
import { sql, type RawBuilder } from 'kysely'
import type {
  MatchIndex,
  OfferingTrader,
  OfferRank,
  OfferRecord,
  OfferScope,
  OfferSearch,
} from '../../features/trades/stores.ts'
import type { Database } from '../database/schema.ts'
import { PROFILE_COLUMNS } from './trader-store.ts'

const ACTIVITY_WINDOW_MS = 14 * 24 * 60 * 60_000
const RADAR_TRADER_COUNT = 3
/** One-way matches follow the last two-way match, so only a client that has paged this far can see one twice. */
const MAX_EXCLUSIONS_PER_SWAP = 500

const RANK_COLUMNS = sql`active_date, completed_count, listing_id`
const RANK_ORDER = sql`active_date DESC, completed_count DESC, listing_id DESC`

/** The subquery hides `value` from the planner, which would otherwise plan the statement again for every request. */
function bindValue(value: unknown, type = 'text[]') {
  return sql`(SELECT ${value}::${sql.raw(type)})`
}

function isRankedAfter(rank: OfferRank | undefined) {
  if (!rank) return sql`true`
  return sql`(${RANK_COLUMNS}) < (${rank.activeDate}::date, ${rank.completedCount}::integer, ${rank.listingId}::uuid)`
}

function joinViewerLanguages({ viewer }: OfferScope) {
  return sql`CROSS JOIN unnest(${bindValue(viewer.languages)}) AS viewer_language`
}

/** Joins each row of `target` to its top `limit` offers in `viewer_language`, by one ordered index scan apiece. */
function joinTopOffers({ viewer, now }: OfferScope, condition: RawBuilder<unknown>, limit: RawBuilder<unknown>) {
  const firstActiveDate = new Date(now.getTime() - ACTIVITY_WINDOW_MS).toISOString().slice(0, 10)
  return sql`
    CROSS JOIN LATERAL (
      SELECT ${RANK_COLUMNS}, user_id, card_id, language, listed_at
      FROM match_index
      WHERE card_id = target.printing_id AND language = viewer_language AND ${condition}
        AND active_date >= ${bindValue(firstActiveDate, 'date')}
        AND (hidden_from IS NULL OR hidden_from > ${bindValue(now, 'timestamptz')})
        AND user_id <> ALL (${bindValue([viewer.id, ...viewer.blockedIds], 'uuid[]')}::uuid[])
      ORDER BY ${RANK_ORDER} LIMIT ${limit}
    ) AS offer`
}

function unnestSwaps(search: OfferSearch) {
  const giveListingIds = search.swaps.map(({ offer }) => offer.id)
  return sql`
    unnest(
      ${bindValue(search.swaps.map(({ printingId }) => printingId))},
      ${bindValue(giveListingIds, 'uuid[]')},
      ${bindValue(search.swaps.map(({ offer }) => offer.cardId))},
      ${bindValue(search.swaps.map(({ offer }) => offer.language))}
    ) AS target (printing_id, give_listing_id, give_card_id, give_language)
    ${joinViewerLanguages(search)}`
}

const IS_SWAP_WANTED = sql`
  want_card_id = target.give_card_id AND target.give_language = ANY (accepted_languages)
  AND (target.give_card_id, target.give_language) <> (target.printing_id, viewer_language)`

/**
 * A viewer can have hundreds of swaps, so each is first ranked by its best offer alone. A swap with n better swaps
 * can contribute at most `limit` - n offers to the page.
 */
function selectTwoWayOffers(search: OfferSearch) {
  const condition = sql`${IS_SWAP_WANTED} AND ${isRankedAfter(search.after)}`
  return sql`
    SELECT offer.*, give_listing_id
    FROM (
      SELECT target.*, viewer_language,
        ${sql.lit(search.limit + 1)} - dense_rank() OVER (ORDER BY ${RANK_ORDER}) AS max_offer_count
      FROM ${unnestSwaps(search)} ${joinTopOffers(search, condition, sql.lit(1))}
    ) AS target
    ${joinTopOffers(search, condition, sql`max_offer_count`)}
    WHERE max_offer_count > 0`
}

function selectOneWayOffers(search: OfferSearch) {
  const condition = sql`
    want_card_id IS NULL AND ${isRankedAfter(search.after)} AND listing_id <> ALL (ARRAY(
      SELECT listing_id FROM ${unnestSwaps(search)} ${joinTopOffers(search, IS_SWAP_WANTED, sql.lit(MAX_EXCLUSIONS_PER_SWAP))}
    ))`
  return sql`
    SELECT offer.*, NULL::uuid AS give_listing_id
    FROM unnest(${bindValue(search.printingIds)}) AS target (printing_id) ${joinViewerLanguages(search)}
    ${joinTopOffers(search, condition, sql.lit(search.limit))}`
}

export function createMatchIndex(db: Database): MatchIndex {
  return {
    async searchOffers(search) {
      const targets = search.isTwoWay ? search.swaps : search.printingIds
      if (targets.length === 0) return []
      const offers = search.isTwoWay ? selectTwoWayOffers(search) : selectOneWayOffers(search)
      // An offer appears once for each of the viewer's cards that its owner wants.
      const { rows } = await sql<OfferRecord>`
        SELECT page.*, ${PROFILE_COLUMNS}
        FROM (
          SELECT DISTINCT ON (${RANK_COLUMNS}) * FROM (${offers}) AS candidate
          ORDER BY ${RANK_ORDER}, give_listing_id LIMIT ${sql.lit(search.limit)}
        ) AS page
        JOIN users ON users.id = page.user_id
        ORDER BY ${RANK_ORDER}`.execute(db)
      return rows
    },

    async listOfferingTraders(scope, printings) {
      if (printings.length === 0) return []
      const { rows } = await sql<OfferingTrader>`
        SELECT base_id AS card_id, player_count, completed_count, ${PROFILE_COLUMNS}
        FROM (
          SELECT base_id, user_id, completed_count,
            least(count(*) OVER (PARTITION BY base_id), ${MAX_RADAR_PLAYER_COUNT})::integer AS player_count,
            row_number() OVER (PARTITION BY base_id ORDER BY active_date DESC, completed_count DESC, user_id) AS position
          FROM unnest(
            ${bindValue(printings.map(({ cardId }) => cardId))} COLLATE "C",
            ${bindValue(printings.map(({ printingId }) => printingId))}
          ) AS target (base_id, printing_id) ${joinViewerLanguages(scope)}
          ${joinTopOffers(scope, sql`want_card_id IS NULL`, sql.lit(MAX_RADAR_PLAYER_COUNT))}
          GROUP BY base_id, active_date, completed_count, user_id
        ) AS ranked
        JOIN users ON users.id = ranked.user_id
        WHERE position <= ${sql.lit(RADAR_TRADER_COUNT)}
        ORDER BY position`.execute(db)
      return rows
    },
  }
}
