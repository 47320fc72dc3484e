import { useLocalSearchParams } from 'expo-router'
import { AnalysisScreen } from '../../features/analyses/AnalysisScreen.tsx'

export default function AnalysisRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <AnalysisScreen id={id} />
}
