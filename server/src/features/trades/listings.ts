import type { Listing, NewListing } from '@deck/contract/trades'
import { isTradable, MAX_LISTING_QUANTITY, MAX_LISTINGS, type TradeData } from '@deck/domain/trades'
import { Refusal } from '../../http/refusal.ts'
import type { ListingRecord, TraderRecord, TradeStores } from './stores.ts'
import { assertCanTrade, loadCaller, type TradeDependencies } from './trade-context.ts'

function presentListing(listing: ListingRecord, data: TradeData): Listing {
  return { ...listing, active: isTradable(listing.cardId, data) }
}

function assertCanList(trader: TraderRecord, { cardId, kind, language, quantity }: NewListing, data: TradeData): void {
  assertCanTrade(trader)
  if (!isTradable(cardId, data)) throw new Refusal('card_not_tradable')
  if (kind === 'want' && !trader.languages.includes(language)) throw new Refusal('language_not_accepted')
  if (quantity > MAX_LISTING_QUANTITY) {
    throw new Refusal('quantity_limit_reached', { details: { limit: MAX_LISTING_QUANTITY } })
  }
}

function assertListingCount(listingCount: number): void {
  if (listingCount > MAX_LISTINGS) throw new Refusal('listing_limit_reached', { details: { limit: MAX_LISTINGS } })
}

export async function readListings(deps: TradeDependencies, userId: string): Promise<Listing[]> {
  const [data, trader] = await Promise.all([deps.getTradeData(), loadCaller(deps, userId)])
  return trader.listings.map((listing) => presentListing(listing, data))
}

export async function addListing(deps: TradeDependencies, userId: string, request: NewListing): Promise<Listing> {
  const data = await deps.getTradeData()
  return deps.runTradeTransaction([userId], async (stores) => {
    const now = deps.clock.now()
    const trader = await loadCaller(stores, userId)
    const duplicate = trader.listings.find(
      ({ cardId, kind, language }) =>
        cardId === request.cardId && kind === request.kind && language === request.language,
    )
    const listing = duplicate
      ? { ...duplicate, quantity: duplicate.quantity + request.quantity }
      : { ...request, reservedCount: 0, createdAt: now.toISOString() }
    assertCanList(trader, listing, data)
    if (!duplicate) assertListingCount(trader.listings.length + 1)
    return presentListing({ ...listing, id: await stores.listings.saveListing(userId, listing, now) }, data)
  })
}

/** A new want gets the first language of the profile. Repeating the call changes nothing. */
export async function addMissingWants(
  deps: TradeDependencies,
  userId: string,
  wants: Pick<NewListing, 'cardId' | 'quantity'>[],
): Promise<void> {
  const data = await deps.getTradeData()
  await deps.runTradeTransaction([userId], async (stores) => {
    const now = deps.clock.now()
    const trader = await loadCaller(stores, userId)
    const [defaultLanguage = 'en'] = trader.languages
    for (const { cardId, quantity } of wants) {
      const existing = trader.listings.find(
        (listing) =>
          listing.kind === 'want' && listing.cardId === cardId && trader.languages.includes(listing.language),
      )
      if (existing && existing.quantity >= quantity) continue
      const want: NewListing = { kind: 'want', cardId, quantity, language: existing?.language ?? defaultLanguage }
      assertCanList(trader, want, data)
      await stores.listings.saveListing(userId, want, now)
    }
    assertListingCount((await loadCaller(stores, userId)).listings.length)
  })
}

/** Stores `listing`. A quantity of 0 deletes it and cancels its open proposals. */
export async function saveQuantity(stores: TradeStores, userId: string, listing: ListingRecord, now: Date) {
  if (listing.quantity > 0) {
    await stores.listings.saveListing(userId, listing, now)
  } else {
    await stores.listings.deleteListing(listing.id)
    await stores.proposals.cancelForListing(userId, listing.id, now)
  }
}

export async function changeQuantity(
  deps: TradeDependencies,
  userId: string,
  { id, quantity }: Pick<Listing, 'id' | 'quantity'>,
): Promise<Listing> {
  const data = await deps.getTradeData()
  return deps.runTradeTransaction([userId], async (stores) => {
    const now = deps.clock.now()
    const listing = (await loadCaller(stores, userId)).listings.find((candidate) => candidate.id === id)
    if (!listing) throw new Refusal('listing_not_found')
    if (quantity < listing.reservedCount) throw new Refusal('copies_reserved')
    await saveQuantity(stores, userId, { ...listing, quantity }, now)
    return presentListing({ ...listing, quantity }, data)
  })
}
