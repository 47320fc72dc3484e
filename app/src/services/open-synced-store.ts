import { focusManager, onlineManager } from '@tanstack/react-query'
import type { SyncState } from './synced-store.ts'

const SYNC_RETRY_INTERVAL_MS = 30_000

interface OpenableStore {
  state: { getState(): SyncState }
  loadData(): Promise<void>
  syncData(): Promise<void>
  close(): void
}

/**
 * Loads `store` and syncs it: at once, when the app regains focus or its connection, and periodically after a failure.
 * Returns the function that closes it.
 */
export function openSyncedStore(store: OpenableStore, onLoad: () => void): () => void {
  const syncIf = (condition: boolean) => {
    if (condition) void store.syncData()
  }
  const unsubscribeFromFocus = focusManager.subscribe(syncIf)
  const unsubscribeFromConnection = onlineManager.subscribe(syncIf)
  const retryTimer = setInterval(() => syncIf(store.state.getState().syncError !== null), SYNC_RETRY_INTERVAL_MS)
  void store.loadData().then(() => {
    onLoad()
    return store.syncData()
  })
  return () => {
    unsubscribeFromFocus()
    unsubscribeFromConnection()
    clearInterval(retryTimer)
    store.close()
  }
}
