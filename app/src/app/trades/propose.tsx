import { useLocalSearchParams } from 'expo-router'
import { ProposeScreen } from '../../features/trades/proposals/ProposeScreen.tsx'

export default function ProposeRoute() {
  const { offerId } = useLocalSearchParams<{ offerId: string }>()
  return <ProposeScreen offerId={offerId} />
}
