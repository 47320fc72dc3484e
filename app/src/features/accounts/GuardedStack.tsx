import { router, Stack, usePathname } from 'expo-router'
import { useEffect } from 'react'
import { useProfile, useSession } from '../../services/session.ts'

/** A locked avatar in the profile form opens the paywall. */
const NEW_USER_PATH = /^\/(sign-in|paywall)/

function NewUserRedirect() {
  const pathname = usePathname()
  useEffect(() => {
    if (!NEW_USER_PATH.test(pathname)) router.navigate('/sign-in/profile')
  }, [pathname])
  return null
}

/**
 * The root navigator. When sign-in completes, its screens leave the history, which reveals the screen that opened them
 * or else Home. Routes not listed here are open to everyone, so that a deep link works before sign-in.
 */
export function GuardedStack() {
  const { status } = useSession()
  const isNewUser = useProfile()?.displayName === null
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status !== 'signedOut'}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedIn' || isNewUser}>
          <Stack.Screen name="sign-in" options={{ gestureEnabled: !isNewUser }} />
        </Stack.Protected>
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      {isNewUser && <NewUserRedirect />}
    </>
  )
}
