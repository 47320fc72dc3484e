import { router } from 'expo-router'

export const TRADE_TABS = ['offers', 'wants', 'matches', 'radar'] as const
export type TradeTab = (typeof TRADE_TABS)[number]

export function openTradeTab(tab: TradeTab): void {
  router.navigate({ pathname: '/trade', params: { tab } })
}

export function openRadar(deckId: string): void {
  router.navigate({ pathname: '/trade', params: { tab: 'radar', deckId } })
}
