import { Redirect, useLocalSearchParams } from 'expo-router'
import { CodeEntryScreen } from '../../features/accounts/CodeEntryScreen.tsx'

export default function CodeEntryRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>()
  return email ? <CodeEntryScreen email={email} /> : <Redirect href="/sign-in" />
}
