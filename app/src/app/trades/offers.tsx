import { useLocalSearchParams } from 'expo-router'
import { CardOffersScreen } from '../../features/trades/matches/CardOffersScreen.tsx'

export default function CardOffersRoute() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>()
  return <CardOffersScreen cardId={cardId} />
}
