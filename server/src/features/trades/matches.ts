import type { MatchPage, OfferDetail, RadarCard, TradeSummary } from '@deck/contract/trades'
import { countAvailableCopies, findCardPairProblem, isTradable, listTradablePrintings } from '@deck/domain/trades'
import { partition } from 'es-toolkit'
import { Refusal } from '../../http/refusal.ts'
import {
  findOfferPage,
  isNewMatch,
  presentMatch,
  presentMatchPage,
  type MatchContext,
  type OfferPage,
} from './match-pages.ts'
import { findOffer, loadCaller, presentTradedCard, presentTrader, type TradeDependencies } from './trade-context.ts'

const TOP_MATCH_COUNT = 2

export async function loadMatchContext(deps: TradeDependencies, userId: string): Promise<MatchContext> {
  const now = deps.clock.now()
  const [data, viewer] = await Promise.all([deps.getTradeData(), loadCaller(deps, userId)])
  return { data, viewer, now, matchIndex: deps.matchIndex }
}

function findWantedOffers(context: MatchContext, cursor?: string): Promise<OfferPage> {
  const wants = context.viewer.listings.filter(
    ({ kind, cardId }) => kind === 'want' && isTradable(cardId, context.data),
  )
  return findOfferPage(context, [[...new Set(wants.map(({ cardId }) => cardId))]], cursor)
}

export async function readMatches(context: MatchContext, cursor?: string): Promise<MatchPage> {
  return presentMatchPage(context, await findWantedOffers(context, cursor))
}

export async function readCardOffers(context: MatchContext, cardId: string, cursor?: string): Promise<MatchPage> {
  const printings = listTradablePrintings(cardId, context.data)
  const costs = new Set(printings.map(({ shinedustCost }) => shinedustCost))
  const printingGroups = [...costs].map((cost) =>
    printings.filter(({ shinedustCost }) => shinedustCost === cost).map(({ id }) => id),
  )
  return presentMatchPage(context, await findOfferPage(context, printingGroups, cursor))
}

export async function readRadar(context: MatchContext, cardIds: string[]): Promise<RadarCard[]> {
  const printings = cardIds.flatMap((cardId) =>
    listTradablePrintings(cardId, context.data).map(({ id }) => ({ cardId, printingId: id })),
  )
  const offeringTraders = await context.matchIndex.listOfferingTraders(context, printings)
  return cardIds.map((cardId) => {
    const traders = offeringTraders.filter((trader) => trader.cardId === cardId)
    return {
      cardId,
      playerCount: traders[0]?.playerCount ?? 0,
      traders: traders.map((trader) => presentTrader(trader, context.now)),
    }
  })
}

export async function readTradeSummary(deps: TradeDependencies, userId: string): Promise<TradeSummary> {
  const context = await loadMatchContext(deps, userId)
  const [{ offers }, { pendingSentCount, ...counts }] = await Promise.all([
    findWantedOffers(context),
    deps.proposals.countProposals(userId, context.now),
  ])
  const [newOffers, seenOffers] = partition(offers, (offer) => isNewMatch(context.viewer, offer))
  return {
    ...counts,
    newMatchCount: newOffers.length,
    topMatches: [...newOffers, ...seenOffers].slice(0, TOP_MATCH_COUNT).map((offer) => presentMatch(context, offer)),
  }
}

export async function readOffer(deps: TradeDependencies, userId: string, listingId: string): Promise<OfferDetail> {
  const now = deps.clock.now()
  const [data, ownerId] = await Promise.all([deps.getTradeData(), deps.listings.findOwnerId(listingId)])
  const owner = ownerId && ownerId !== userId ? await deps.traders.findTrader(ownerId) : undefined
  const offer = owner && findOffer(owner, listingId)
  if (!offer || owner.blockedIds.includes(userId)) throw new Refusal('listing_not_found')

  const wants = owner.listings.filter(
    ({ kind, cardId }) => kind === 'want' && !findCardPairProblem(cardId, offer.cardId, data),
  )
  return {
    trader: presentTrader(owner, now),
    get: presentTradedCard(offer),
    availableCount: countAvailableCopies(offer),
    wantCardIds: [...new Set(wants.map(({ cardId }) => cardId))],
  }
}
