import type { Match } from '@deck/contract/trades'
import type { ListingKind } from '@deck/domain/trades'
import { router } from 'expo-router'

export const TRADE_TABS = ['offers', 'wants', 'matches', 'radar'] as const
export type TradeTab = (typeof TRADE_TABS)[number]

export function openTradeTab(tab: TradeTab): void {
  router.navigate({ pathname: '/trade', params: { tab } })
}

/** Opens Trade Radar above the current screen, so that Back returns to it. */
export function openRadar(deckId: string): void {
  router.navigate({ pathname: '/trades/radar', params: { deckId } })
}

export function openAddListing(kind: ListingKind): void {
  router.navigate({ pathname: '/trades/add-listing', params: { kind } })
}

export function openCardOffers(cardId: string): void {
  router.navigate({ pathname: '/trades/offers', params: { cardId } })
}

export function openPropose({ get }: Match): void {
  router.navigate({ pathname: '/trades/propose', params: { offerId: get.listingId } })
}

export function openProposalList(): void {
  router.navigate('/trades/proposals')
}

export function getProposalPath(id: string): string {
  return `/trades/proposals/${id}`
}

export function openProposal(id: string): void {
  router.navigate(getProposalPath(id))
}
