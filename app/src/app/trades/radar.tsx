import { useLocalSearchParams } from 'expo-router'
import { RadarScreen } from '../../features/trades/radar/Radar.tsx'

export default function RadarRoute() {
  const { deckId } = useLocalSearchParams<{ deckId: string }>()
  return <RadarScreen deckId={deckId} />
}
