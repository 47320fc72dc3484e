import { useLocalSearchParams } from 'expo-router'
import { ImportScreen } from '../features/exchange/import/ImportScreen.tsx'

export default function ImportRoute() {
  const { deck = '' } = useLocalSearchParams()
  // A parameter that a link repeats arrives as an array.
  const linkedText = [deck].flat().join('\n')
  return <ImportScreen key={linkedText} linkedText={linkedText} />
}
