import { useLocalSearchParams } from 'expo-router'
import { ProposalScreen } from '../../../features/trades/proposals/ProposalScreen.tsx'

export default function ProposalRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ProposalScreen id={id} />
}
