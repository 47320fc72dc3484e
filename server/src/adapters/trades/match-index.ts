import { MAX_RADAR_PLAYER_COUNT } from '@deck/contract/trades'
import { DAY_MS } from '@deck/domain/time'
import { sql, type RawBuilder } from 'kysely'
import {
  OFFER_SEARCH_LIMIT,
  type MatchIndex,
  type OfferingTrader,
  type OfferRank,
  type OfferRecord,
  type OfferScope,
  type OfferSearch,
} from '../../features/trades/stores.ts'
import { bindValue, defineQuery } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'
import { PROFILE_COLUMNS } from './trader-store.ts'

const ACTIVITY_WINDOW_MS = 14 * DAY_MS
const RADAR_TRADER_COUNT = 3
/** One-way matches follow the last two-way match, so only a client that has paged this far can see one twice. */
const MAX_EXCLUSIONS_PER_SWAP = 500

const RANK_COLUMNS = sql`active_date, completed_count, listing_id`
const RANK_ORDER = sql`active_date DESC, completed_count DESC, listing_id DESC`

const RANK_ABOVE_ALL_OFFERS: OfferRank = {
  activeDate: 'infinity',
  completedCount: 0,
  listingId: '00000000-0000-0000-0000-000000000000',
}

const IS_SWAP_WANTED = sql`
  want_card_id = target.give_card_id AND target.give_language = ANY (accepted_languages)
  AND (target.give_card_id, target.give_language) <> (target.printing_id, viewer_language)`

type ScopeParameters = ReturnType<typeof getScopeParameters>
type SearchParameters = ReturnType<typeof getSearchParameters>

function getScopeParameters({ viewer, now }: OfferScope) {
  return {
    now,
    languages: viewer.languages,
    excludedIds: [viewer.id, ...viewer.blockedIds],
    firstActiveDate: new Date(now.getTime() - ACTIVITY_WINDOW_MS).toISOString().slice(0, 10),
  }
}

function getSearchParameters(search: OfferSearch) {
  const { printingIds, swaps, after = RANK_ABOVE_ALL_OFFERS } = search
  return {
    ...getScopeParameters(search),
    ...after,
    printingIds,
    swapPrintingIds: swaps.map(({ printingId }) => printingId),
    giveListingIds: swaps.map(({ offer }) => offer.id),
    giveCardIds: swaps.map(({ offer }) => offer.cardId),
    giveLanguages: swaps.map(({ offer }) => offer.language),
  }
}

function isRankedAfter({ activeDate, completedCount, listingId }: OfferRank) {
  const rank = [bindValue(activeDate, 'date'), bindValue(completedCount, 'integer'), bindValue(listingId, 'uuid')]
  return sql`(${RANK_COLUMNS}) < (${sql.join(rank)})`
}

function joinViewerLanguages({ languages }: ScopeParameters) {
  return sql`CROSS JOIN unnest(${bindValue(languages)}) AS viewer_language`
}

/** Joins each row of `target` to its top `limit` offers in `viewer_language`, by one ordered index scan apiece. */
function joinTopOffers(scope: ScopeParameters, condition: RawBuilder<unknown>, limit: RawBuilder<unknown>) {
  return sql`
    CROSS JOIN LATERAL (
      SELECT ${RANK_COLUMNS}, user_id, card_id, language, listed_at
      FROM match_index
      WHERE card_id = target.printing_id AND language = viewer_language AND ${condition}
        AND active_date >= ${bindValue(scope.firstActiveDate, 'date')}
        AND (hidden_from IS NULL OR hidden_from > ${bindValue(scope.now, 'timestamptz')})
        AND user_id <> ALL (${bindValue(scope.excludedIds, 'uuid[]')}::uuid[])
      ORDER BY ${RANK_ORDER} LIMIT ${limit}
    ) AS offer`
}

function unnestSwaps(search: SearchParameters) {
  return sql`
    unnest(
      ${bindValue(search.swapPrintingIds)}, ${bindValue(search.giveListingIds, 'uuid[]')},
      ${bindValue(search.giveCardIds)}, ${bindValue(search.giveLanguages)}
    ) AS target (printing_id, give_listing_id, give_card_id, give_language)
    ${joinViewerLanguages(search)}`
}

/** In `offers`, an offer appears once for each of the viewer's cards that its owner wants. */
function selectPage(offers: RawBuilder<unknown>) {
  return sql<OfferRecord>`
    SELECT page.*, ${PROFILE_COLUMNS}
    FROM (
      SELECT DISTINCT ON (${RANK_COLUMNS}) * FROM (${offers}) AS candidate
      ORDER BY ${RANK_ORDER}, give_listing_id LIMIT ${sql.lit(OFFER_SEARCH_LIMIT)}
    ) AS page
    JOIN users ON users.id = page.user_id
    ORDER BY ${RANK_ORDER}`
}

/**
 * A viewer can have hundreds of swaps, so each is first ranked by its best offer alone. A swap with n better swaps
 * can contribute at most `OFFER_SEARCH_LIMIT` - n offers to the page.
 */
const listTwoWayOffers = defineQuery((_db, search: SearchParameters) => {
  const condition = sql`${IS_SWAP_WANTED} AND ${isRankedAfter(search)}`
  return selectPage(sql`
    SELECT offer.*, give_listing_id
    FROM (
      SELECT target.*, viewer_language,
        ${sql.lit(OFFER_SEARCH_LIMIT + 1)} - dense_rank() OVER (ORDER BY ${RANK_ORDER}) AS max_offer_count
      FROM ${unnestSwaps(search)} ${joinTopOffers(search, condition, sql.lit(1))}
    ) AS target
    ${joinTopOffers(search, condition, sql`max_offer_count`)}
    WHERE max_offer_count > 0`)
})

const listOneWayOffers = defineQuery((_db, search: SearchParameters) => {
  const condition = sql`
    want_card_id IS NULL AND ${isRankedAfter(search)} AND listing_id <> ALL (ARRAY(
      SELECT listing_id
      FROM ${unnestSwaps(search)} ${joinTopOffers(search, IS_SWAP_WANTED, sql.lit(MAX_EXCLUSIONS_PER_SWAP))}
    ))`
  return selectPage(sql`
    SELECT offer.*, NULL::uuid AS give_listing_id
    FROM unnest(${bindValue(search.printingIds)}) AS target (printing_id) ${joinViewerLanguages(search)}
    ${joinTopOffers(search, condition, sql.lit(OFFER_SEARCH_LIMIT))}`)
})

const listOfferingTraders = defineQuery(
  (_db, scope: ScopeParameters & { cardIds: string[]; printingIds: string[] }) => sql<OfferingTrader>`
    SELECT base_id AS card_id, player_count, completed_count, ${PROFILE_COLUMNS}
    FROM (
      SELECT base_id, user_id, completed_count,
        least(count(*) OVER (PARTITION BY base_id), ${sql.lit(MAX_RADAR_PLAYER_COUNT)})::integer AS player_count,
        row_number() OVER (PARTITION BY base_id ORDER BY active_date DESC, completed_count DESC, user_id) AS position
      FROM unnest(${bindValue(scope.cardIds)} COLLATE "C", ${bindValue(scope.printingIds)}) AS target (base_id, printing_id)
      ${joinViewerLanguages(scope)}
      ${joinTopOffers(scope, sql`want_card_id IS NULL`, sql.lit(MAX_RADAR_PLAYER_COUNT))}
      GROUP BY base_id, active_date, completed_count, user_id
    ) AS ranked
    JOIN users ON users.id = ranked.user_id
    WHERE position <= ${sql.lit(RADAR_TRADER_COUNT)}
    ORDER BY position`,
)

export function createMatchIndex(db: Database): MatchIndex {
  return {
    async searchOffers(search) {
      const targets = search.isTwoWay ? search.swaps : search.printingIds
      if (targets.length === 0) return []
      const listOffers = search.isTwoWay ? listTwoWayOffers : listOneWayOffers
      return listOffers(db, getSearchParameters(search))
    },

    async listOfferingTraders(scope, printings) {
      if (printings.length === 0) return []
      return listOfferingTraders(db, {
        ...getScopeParameters(scope),
        cardIds: printings.map(({ cardId }) => cardId),
        printingIds: printings.map(({ printingId }) => printingId),
      })
    },
  }
}
