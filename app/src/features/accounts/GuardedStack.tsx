import { router, Stack, usePathname } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useSession, useSessionStore } from '../../services/session.ts'

/** A locked avatar in the profile form opens the paywall. */
const NEW_USER_PATH = /^\/(sign-in|paywall)/

function NewUserRedirect() {
  const pathname = usePathname()
  useEffect(() => {
    if (!NEW_USER_PATH.test(pathname)) router.navigate('/sign-in/profile')
  }, [pathname])
  return null
}

/** Reopens the screen that asked for sign-in, because a change of account clears the history. */
function ReturnRedirect() {
  const { state, setReturnHref } = useSessionStore()
  useEffect(() => {
    const { returnHref } = state.getState()
    if (!returnHref) return
    setReturnHref(undefined)
    router.navigate(returnHref)
  }, [state, setReturnHref])
  return null
}

/** The root navigator. Routes without a guard are open to everyone, so that a deep link works before sign-in. */
export function GuardedStack() {
  const { status } = useSession()
  const isNewUser = useStore(useSessionStore().state, ({ profile }) => profile?.displayName === null)
  const isSignInComplete = status === 'signedIn' && !isNewUser
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status !== 'signedOut'}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignInComplete}>
          <Stack.Screen name="sign-in" options={{ gestureEnabled: !isNewUser }} />
        </Stack.Protected>
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      {isNewUser && <NewUserRedirect />}
      {isSignInComplete && <ReturnRedirect />}
    </>
  )
}
