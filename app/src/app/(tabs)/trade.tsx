import { useLocalSearchParams } from 'expo-router'
import { TRADE_TABS } from '../../features/trades/routes.ts'
import { TradeScreen } from '../../features/trades/TradeScreen.tsx'

export default function TradeRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>()
  return <TradeScreen tab={TRADE_TABS.find((candidate) => candidate === tab) ?? 'matches'} />
}
