import { randomUUID } from 'expo-crypto'
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '../../services/api.ts'
import { openSyncedStore } from '../../services/open-synced-store.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { showToast } from '../../ui/index.ts'
import { createDeckStore, type DeckStore } from './store/deck-store.ts'
import { DeckStoreContext } from './use-decks.ts'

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
    return openSyncedStore(store, () => setLoadedStore(store))
  }, [userId, api, deviceStorage])

  return loadedStore && <DeckStoreContext value={loadedStore}>{children}</DeckStoreContext>
}
