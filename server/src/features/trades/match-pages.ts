import type { Match, MatchPage } from '@deck/contract/trades'
import { countAvailableCopies, findCardPairProblem, type TradeData } from '@deck/domain/trades'
import { groupBy } from 'es-toolkit'
import { z } from 'zod'
import { Refusal } from '../../http/refusal.ts'
import {
  MATCH_PAGE_SIZE,
  type MatchIndex,
  type OfferRank,
  type OfferRecord,
  type OfferScope,
  type OfferSearch,
  type TraderRecord,
} from './stores.ts'
import { findOffer, presentTradedCard, presentTrader } from './trade-context.ts'

export interface MatchContext extends OfferScope {
  data: TradeData
  matchIndex: MatchIndex
}

export interface OfferPage {
  offers: OfferRecord[]
  nextCursor: string | null
}

interface Cursor {
  searchIndex: number
  after?: OfferRank
}

const cursorIntegerSchema = z.coerce.number().pipe(z.int32().min(0))
const cursorPartsSchema = z.tuple([cursorIntegerSchema, z.iso.date().startsWith('2'), cursorIntegerSchema, z.uuid()])

function formatCursor(searchIndex: number, { activeDate, completedCount, listingId }: OfferRank): string {
  return [searchIndex, activeDate, completedCount, listingId].join('_')
}

function parseCursor(text: string | undefined): Cursor {
  if (text === undefined) return { searchIndex: 0 }
  const { data: parts } = cursorPartsSchema.safeParse(text.split('_'))
  if (!parts) throw new Refusal('invalid_request', { message: 'cursor must be the nextCursor of an earlier reply' })
  const [searchIndex, activeDate, completedCount, listingId] = parts
  return { searchIndex, after: { activeDate, completedCount, listingId } }
}

function listSwaps({ viewer, data }: MatchContext, printingIds: string[]): OfferSearch['swaps'] {
  const getRarity = (printingId: string) => data.catalogue.findPrinting(printingId)?.rarity ?? ''
  const offers = viewer.listings.filter((listing) => listing.kind === 'offer' && countAvailableCopies(listing) > 0)
  const offersByRarity = groupBy(offers, ({ cardId }) => getRarity(cardId))
  return printingIds.flatMap((printingId) =>
    (offersByRarity[getRarity(printingId)] ?? [])
      .filter(({ cardId }) => !findCardPairProblem(cardId, printingId, data))
      .map((offer) => ({ printingId, offer })),
  )
}

export function isNewMatch(viewer: TraderRecord, { cardId, listedAt }: OfferRecord): boolean {
  const want = viewer.listings.find((listing) => listing.kind === 'want' && listing.cardId === cardId)
  return want !== undefined && (listedAt > viewer.matchesSeenAt || new Date(want.createdAt) > viewer.matchesSeenAt)
}

export function presentMatch({ viewer, now }: MatchContext, offer: OfferRecord): Match {
  const { listingId, cardId, language, giveListingId } = offer
  const ownOffer = giveListingId ? findOffer(viewer, giveListingId) : undefined
  return {
    trader: presentTrader(offer, now),
    get: { listingId, cardId, language },
    give: ownOffer ? presentTradedCard(ownOffer) : null,
    isNew: isNewMatch(viewer, offer),
  }
}

export function presentMatchPage(context: MatchContext, { offers, nextCursor }: OfferPage): MatchPage {
  return { matches: offers.map((offer) => presentMatch(context, offer)), nextCursor }
}

/** Returns one page of the offers of `printingGroups`: group by group, and within a group two-way matches first. */
export async function findOfferPage(
  context: MatchContext,
  printingGroups: string[][],
  cursorText?: string,
): Promise<OfferPage> {
  const { viewer, now, matchIndex } = context
  const cursor = parseCursor(cursorText)
  const searches = printingGroups.flatMap((printingIds) => {
    const swaps = listSwaps(context, printingIds)
    return [true, false].map((isTwoWay) => ({ viewer, now, printingIds, swaps, isTwoWay }))
  })

  const results: { searchIndex: number; offer: OfferRecord }[] = []
  for (const [searchIndex, search] of searches.entries()) {
    if (searchIndex < cursor.searchIndex || results.length > MATCH_PAGE_SIZE) continue
    const after = searchIndex === cursor.searchIndex ? cursor.after : undefined
    const offers = await matchIndex.searchOffers({ ...search, after })
    results.push(...offers.map((offer) => ({ searchIndex, offer })))
  }

  const page = results.slice(0, MATCH_PAGE_SIZE)
  const last = page.at(-1)
  return {
    offers: page.map(({ offer }) => offer),
    nextCursor: last && results.length > MATCH_PAGE_SIZE ? formatCursor(last.searchIndex, last.offer) : null,
  }
}
