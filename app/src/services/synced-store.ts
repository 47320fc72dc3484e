import { createStore } from 'zustand/vanilla'

export interface SyncState {
  /** Only a `ready` store writes, so that it never overwrites data that it has not read. */
  status: 'loading' | 'ready' | 'unreadable' | 'closed'
  /** The failure of the most recent sync, or null. */
  syncError: unknown
  /** Whether a sync has succeeded since the store was created. */
  hasSynced: boolean
}

interface SyncedStoreOptions<Data> {
  /** Null for the guest, whose data stays on the device. */
  userId: string | null
  initialData: Data
  readData(): Promise<Data>
  removeData(): Promise<void>
  /** Exchanges changes with the server. Calls never overlap. */
  runSync(): Promise<void>
}

/** Returns a function that runs tasks one at a time, in call order. */
function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve()
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task, task)
    lastTask = result
    return result
  }
}

/** The life cycle of one account's data that is written to the device first and reaches the server when it can. */
export function createSyncedStore<Data extends object>(options: SyncedStoreOptions<Data>) {
  const state = createStore<Data & SyncState>(() => ({
    ...options.initialData,
    status: 'loading',
    syncError: null,
    hasSynced: false,
  }))
  const setSyncState = (changes: Partial<SyncState>) => state.setState((current) => ({ ...current, ...changes }))
  const enqueueWrite = createTaskQueue()
  const enqueueSync = createTaskQueue()
  let queuedSync: Promise<void> | null = null

  function assertReady(): void {
    const { status } = state.getState()
    if (status !== 'ready') throw new Error(`Cannot write to a store whose status is "${status}"`)
  }

  async function loadData(): Promise<void> {
    try {
      const data = await options.readData()
      if (state.getState().status !== 'closed') setSyncState({ ...data, status: 'ready' })
    } catch {
      setSyncState({ status: 'unreadable' })
    }
  }

  /** Never rejects: a failure is reported in `syncError`. Callers share a sync that has not started yet. */
  function syncData(): Promise<void> {
    queuedSync ??= enqueueSync(async () => {
      queuedSync = null
      if (!options.userId || state.getState().status !== 'ready') return
      try {
        await options.runSync()
        setSyncState({ syncError: null, hasSynced: true })
      } catch (syncError) {
        setSyncState({ syncError })
      }
    })
    return queuedSync
  }

  /** Stops all writes, so that a late reply cannot overwrite what a newer store of this account has saved. */
  function close(): void {
    setSyncState({ status: 'closed' })
  }

  /** For a deleted account. Signing out keeps the data, because it may hold unsent changes. */
  function eraseDeviceData(): Promise<void> {
    close()
    return enqueueWrite(options.removeData)
  }

  return { state, enqueueWrite, assertReady, loadData, syncData, close, eraseDeviceData }
}
