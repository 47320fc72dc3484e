import { focusManager, onlineManager } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '../../services/api.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { showToast } from '../../ui/index.ts'
import { createDeckStore, type DeckStore } from './store/deck-store.ts'
import { DeckStoreContext } from './use-decks.ts'

const SYNC_RETRY_INTERVAL_MS = 30_000

/** Syncs when the app regains focus or its connection, and periodically after a failure. Returns a cleanup function. */
function scheduleSyncs(store: DeckStore): () => void {
  const syncIf = (condition: boolean) => {
    if (condition) void store.syncDecks()
  }
  const unsubscribeFromFocus = focusManager.subscribe(syncIf)
  const unsubscribeFromConnection = onlineManager.subscribe(syncIf)
  const retryTimer = setInterval(() => syncIf(store.state.getState().syncError !== null), SYNC_RETRY_INTERVAL_MS)
  return () => {
    unsubscribeFromFocus()
    unsubscribeFromConnection()
    clearInterval(retryTimer)
  }
}

/** Renders `children` once the current account's decks have been read from the device. */
export function DeckStoreProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('decks')
  const { deviceStorage } = useServices()
  const { userId } = useSession()
  const api = useApi()
  const [loadedStore, setLoadedStore] = useState<DeckStore | null>(null)
  const formatCopyName = useEffectEvent((name: string) => t('sync.copyName', { name }))
  const announceCopy = useEffectEvent((name: string) => showToast(t('sync.conflict', { name }), 'warn'))

  useEffect(() => {
    const store = createDeckStore({
      userId,
      api,
      deviceStorage,
      createId: randomUUID,
      formatCopyName: (name) => formatCopyName(name),
      onConflictCopy: (copy) => announceCopy(copy.name),
    })
    const cancelSyncs = scheduleSyncs(store)
    void store.loadDecks().then(() => {
      setLoadedStore(store)
      return store.syncDecks()
    })
    return () => {
      cancelSyncs()
      store.close()
    }
  }, [userId, api, deviceStorage])

  return loadedStore && <DeckStoreContext value={loadedStore}>{children}</DeckStoreContext>
}
