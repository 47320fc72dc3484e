import { useLocalSearchParams } from 'expo-router'
import { AnalysisHistoryScreen } from '../../features/analyses/AnalysisHistoryScreen.tsx'

export default function AnalysisHistoryRoute() {
  const { deckId } = useLocalSearchParams<{ deckId: string }>()
  return <AnalysisHistoryScreen deckId={deckId} />
}
