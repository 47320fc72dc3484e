import { useLocalSearchParams } from 'expo-router'
import { parseSuggestedSwap, type BuilderParams } from '../../features/decks/builder-route.ts'
import { BuilderScreen } from '../../features/decks/builder/BuilderScreen.tsx'

export default function BuilderRoute() {
  const params = useLocalSearchParams<BuilderParams>()
  return <BuilderScreen deckId={params.id} swap={parseSuggestedSwap(params)} />
}
