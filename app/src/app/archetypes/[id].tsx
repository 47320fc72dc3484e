import { useLocalSearchParams } from 'expo-router'
import { ArchetypeScreen } from '../../features/meta/ArchetypeScreen.tsx'

export default function ArchetypeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ArchetypeScreen archetypeId={id} />
}
