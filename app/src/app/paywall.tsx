import { useLocalSearchParams } from 'expo-router'
import { PaywallScreen } from '../features/billing/PaywallScreen.tsx'

export default function PaywallRoute() {
  const { avatarId } = useLocalSearchParams<{ avatarId?: string }>()
  return <PaywallScreen highlightedAvatarId={avatarId} />
}
