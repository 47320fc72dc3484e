import { router, useLocalSearchParams, usePathname } from 'expo-router'
import { useSessionStore } from '../../services/session.ts'

/** Returns a function that opens sign-in, after which the player returns to the current screen. */
export function useOpenSignIn(): () => void {
  const pathname = usePathname()
  const params = useLocalSearchParams()
  const { setReturnHref } = useSessionStore()
  return () => {
    setReturnHref({ pathname, params })
    router.push('/sign-in')
  }
}
