import type { Listing, OfferDetail, TradedCard } from '@deck/contract/trades'
import type { CardLanguage } from '@deck/domain/cards'
import { countAvailableCopies, findTradeProblem, type TradeData, type TradeProblem } from '@deck/domain/trades'

export interface GiveOption extends TradedCard {
  problem: TradeProblem | null
  matchesWant: boolean
}

function getRank({ problem, matchesWant }: GiveOption): number {
  if (problem) return problem === 'rarity_mismatch' ? 3 : 2
  return matchesWant ? 0 : 1
}

/** Returns the player's offers as candidates to give for `offer`, best first. */
export function listGiveOptions(
  offer: OfferDetail,
  player: { listings: Listing[]; languages: CardLanguage[] },
  data: TradeData,
): GiveOption[] {
  const getSide = { ...offer.get, availableCount: offer.availableCount, recipientLanguages: player.languages }
  return player.listings
    .filter(({ kind }) => kind === 'offer')
    .map((listing) => {
      const { id: listingId, cardId, language } = listing
      const availableCount = countAvailableCopies(listing)
      const giveSide = { cardId, language, availableCount, recipientLanguages: offer.trader.languages }
      const problem = findTradeProblem([giveSide, getSide], data)
      return { listingId, cardId, language, problem, matchesWant: offer.wantCardIds.includes(cardId) }
    })
    .sort((left, right) => getRank(left) - getRank(right))
}
