import { useLocalSearchParams } from 'expo-router'
import { AddListingScreen } from '../../features/trades/listings/AddListingScreen.tsx'

export default function AddListingRoute() {
  const { kind, rarity } = useLocalSearchParams<{ kind?: string; rarity?: string }>()
  return <AddListingScreen kind={kind === 'offer' ? 'offer' : 'want'} rarity={rarity} />
}
