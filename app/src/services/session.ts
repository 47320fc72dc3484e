import type { Profile } from '@deck/contract/accounts'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Session, SessionStore } from './session-store.ts'

export const SessionStoreContext = createContext<SessionStore | null>(null)

export function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext)
  if (!store) throw new Error('useSessionStore must be called inside <SessionProvider>')
  return store
}

export function useSession(): Session {
  return useStore(useSessionStore().state, (state) => state.session)
}

/** Returns the last known profile, also offline. Null without an account, or until the first download. */
export function useProfile(): Profile | null {
  return useStore(useSessionStore().state, (state) => state.profile)
}
