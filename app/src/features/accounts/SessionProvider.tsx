import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { useStore } from 'zustand'
import { ApiContext } from '../../services/api.ts'
import { useDeviceStateSync } from '../../services/connectivity.ts'
import { useServices } from '../../services/services.ts'
import { loadSessionStore, type SessionStore } from '../../services/session-store.ts'
import { SessionStoreContext, useSessionStore } from '../../services/session.ts'
import { usePurchaseSync } from '../billing/billing-queries.ts'
import { useProfileQuery } from './profile-queries.ts'

function AccountSync() {
  const { revokeEndedSessions } = useSessionStore()
  // A query, so that it also runs when the connection or the app's focus returns.
  useQuery({ queryKey: ['session-revocations'], queryFn: () => revokeEndedSessions().then(() => null), staleTime: 0 })
  useProfileQuery()
  usePurchaseSync()
  return null
}

function AccountScope({ children }: PropsWithChildren) {
  const { session, api, queryClient } = useStore(useSessionStore().state)
  return (
    <ApiContext key={session.userId} value={api}>
      <QueryClientProvider client={queryClient}>
        <AccountSync />
        {children}
      </QueryClientProvider>
    </ApiContext>
  )
}

/** Provides the session, its Api and its query cache. `children` remount when the account changes. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const [store, setStore] = useState<SessionStore | null>(null)
  useDeviceStateSync()
  useEffect(() => void loadSessionStore(services).then(setStore), [services])

  if (!store) return null
  return (
    <SessionStoreContext value={store}>
      <AccountScope>{children}</AccountScope>
    </SessionStoreContext>
  )
}
