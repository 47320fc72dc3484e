import { useEffect, useState, type PropsWithChildren } from 'react'
import { useApi } from '../../services/api.ts'
import { openSyncedStore } from '../../services/open-synced-store.ts'
import { useServices } from '../../services/services.ts'
import { useSession } from '../../services/session.ts'
import { createCollectionStore, type CollectionStore } from './collection-store.ts'
import { CollectionStoreContext } from './use-collection.ts'

/** Renders `children` once the current account's collection has been read from the device. */
export function CollectionProvider({ children }: PropsWithChildren) {
  const { deviceStorage } = useServices()
  const { userId } = useSession()
  const api = useApi()
  const [loadedStore, setLoadedStore] = useState<CollectionStore | null>(null)

  useEffect(() => {
    const store = createCollectionStore({ userId, api, deviceStorage })
    return openSyncedStore(store, () => setLoadedStore(store))
  }, [userId, api, deviceStorage])

  return loadedStore && <CollectionStoreContext value={loadedStore}>{children}</CollectionStoreContext>
}
