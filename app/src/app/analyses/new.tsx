import { useLocalSearchParams } from 'expo-router'
import { NewAnalysisScreen } from '../../features/analyses/run/NewAnalysisScreen.tsx'

export default function NewAnalysisRoute() {
  const { deckId, ownedOnly } = useLocalSearchParams<{ deckId: string; ownedOnly?: string }>()
  return <NewAnalysisScreen deckId={deckId} isOwnedOnly={ownedOnly === 'true'} />
}
