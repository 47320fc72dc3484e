import { Stack } from 'expo-router'
import { useSession } from '../../services/session.ts'

export default function SignInLayout() {
  const isSignedIn = useSession().status === 'signedIn'
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="index" />
        <Stack.Screen name="code" />
        <Stack.Screen name="link" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="profile" />
      </Stack.Protected>
    </Stack>
  )
}
