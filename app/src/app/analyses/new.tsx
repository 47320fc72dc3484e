import { useLocalSearchParams } from 'expo-router'
import { NewAnalysisScreen } from '../../features/analyses/run/NewAnalysisScreen.tsx'

export default function NewAnalysisRoute() {
  const { deckId } = useLocalSearchParams<{ deckId: string }>()
  return <NewAnalysisScreen deckId={deckId} />
}
