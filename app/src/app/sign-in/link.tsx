import { Redirect, useLocalSearchParams } from 'expo-router'
import { LinkLandingScreen } from '../../features/accounts/LinkLandingScreen.tsx'

export default function LinkLandingRoute() {
  const { token } = useLocalSearchParams<{ token?: string }>()
  return token ? <LinkLandingScreen token={token} /> : <Redirect href="/sign-in" />
}
