import { collectionSchema, getCollection, patchCollection } from '@deck/contract/collection'
import { MAX_OWNED_COPIES, mergeCollection, selectIncreases, type Collection } from '@deck/domain/collection'
import { z } from 'zod'
import type { Api } from '../../services/api.ts'
import type { KeyValueStorage } from '../../services/storage.ts'
import { createSyncedStore, type SyncState } from '../../services/synced-store.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'

const collectionDataSchema = z.object({
  /** Includes the outbox. Only its types are checked, because checking thousands of ids and ranges delays every start. */
  copies: z.record(z.string(), z.number()),
  /** The counts that the server has not acknowledged. */
  outbox: collectionSchema,
  /** The last server revision that `copies` includes, or null before the first download. */
  revision: z.int().nullable(),
})
type CollectionData = z.infer<typeof collectionDataSchema>
export type CollectionState = CollectionData & SyncState

const EMPTY_DATA: CollectionData = { copies: {}, outbox: {}, revision: null }

function applyLocalChanges({ copies, outbox, revision }: CollectionData, changes: Collection): CollectionData {
  return { copies: mergeCollection(copies, changes), outbox: { ...outbox, ...changes }, revision }
}

/** Keeps the counts that changed again while `sent` was in flight. */
function acknowledgeChanges(data: CollectionData, sent: Collection, revision: number): CollectionData {
  const outbox = Object.fromEntries(Object.entries(data.outbox).filter(([id, copies]) => sent[id] !== copies))
  const isConsecutive = data.revision === revision - 1
  return { copies: data.copies, outbox, revision: isConsecutive ? revision : data.revision }
}

/** Counts marked before the first download were chosen without seeing the server's, so they never lower one. */
function applyDownload(data: CollectionData, serverCopies: Collection, revision: number): CollectionData {
  const outbox = data.revision === null ? selectIncreases(serverCopies, data.outbox) : data.outbox
  return { copies: mergeCollection(serverCopies, outbox), outbox, revision }
}

interface CollectionStoreOptions {
  userId: string | null
  api: Api
  deviceStorage: KeyValueStorage
}

/** One account's collection. Devices merge by printing, and the last count to reach the server wins. */
export function createCollectionStore({ userId, api, deviceStorage }: CollectionStoreOptions) {
  const createItem = (owner: string) =>
    createVersionedItem(deviceStorage, { key: `collection.${owner}`, version: 1, schema: collectionDataSchema })
  const guestItem = createItem('guest')
  const item = userId ? createItem(userId) : guestItem
  const { enqueueWrite, assertReady, ...store } = createSyncedStore({
    userId,
    initialData: EMPTY_DATA,
    readData,
    removeData: item.remove,
    runSync,
  })

  /** Moves the guest's collection into the account. Repeating that after an interruption adds nothing. */
  async function readData(): Promise<CollectionData> {
    const data = (await item.read()) ?? EMPTY_DATA
    const guestData = userId && (await guestItem.read())
    if (!guestData) return data
    const mergedData = applyLocalChanges(data, selectIncreases(data.copies, guestData.copies))
    await item.write(mergedData)
    await guestItem.remove()
    return mergedData
  }

  function updateData(update: (data: CollectionData) => CollectionData): Promise<void> {
    return enqueueWrite(async () => {
      assertReady()
      const data = update(store.state.getState())
      await item.write(data)
      store.state.setState(data)
    })
  }

  async function runSync(): Promise<void> {
    const knownRevision = store.state.getState().revision
    const query = knownRevision === null ? {} : { knownRevision }
    const { copies, revision } = await api.call(getCollection, { query })
    if (copies) await updateData((data) => applyDownload(data, copies, revision))

    const { outbox } = store.state.getState()
    if (Object.keys(outbox).length === 0) return
    const receipt = await api.call(patchCollection, { body: { copies: outbox } })
    await updateData((data) => acknowledgeChanges(data, outbox, receipt.revision))
  }

  /** Resolves once the counts that `getChanges` returns are in device storage. */
  async function changeCopies(getChanges: (copies: Collection) => Collection): Promise<void> {
    await updateData((data) => applyLocalChanges(data, getChanges(data.copies)))
    void store.syncData()
  }

  /** Takes a difference, so that every one of several quick taps counts. */
  function addCopies(printingId: string, difference: number): Promise<void> {
    return changeCopies((copies) => ({
      [printingId]: Math.min(Math.max((copies[printingId] ?? 0) + difference, 0), MAX_OWNED_COPIES),
    }))
  }

  return { ...store, changeCopies, addCopies }
}

export type CollectionStore = ReturnType<typeof createCollectionStore>
