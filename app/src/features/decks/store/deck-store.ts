import { deckContentSchema } from '@deck/contract/decks'
import { cleanDeckName, MAX_DECK_NAME_LENGTH, MAX_DECKS_PER_USER, type DeckContent } from '@deck/domain/decks'
import { shallow } from 'zustand/vanilla/shallow'
import type { Api } from '../../../services/api.ts'
import type { KeyValueStorage } from '../../../services/storage.ts'
import { createSyncedStore, type SyncState } from '../../../services/synced-store.ts'
import { applyLocalChange, isSameVersion, type DeckRecords } from './deck-record.ts'
import { createDeckStorage, moveGuestDecks, type UnsavedEdit } from './deck-storage.ts'
import { createDeckSync } from './deck-sync.ts'

export class DeckLimitError extends Error {}

export interface DeckStoreOptions {
  /** Null for the guest, whose decks stay on the device. */
  userId: string | null
  api: Api
  deviceStorage: KeyValueStorage
  createId(): string
  formatCopyName(name: string): string
  onConflictCopy(copy: DeckContent): void
}

interface DeckData {
  records: DeckRecords
  /** The builder's unsaved changes by deck id, kept in case the system terminates the app. */
  unsavedEdits: Record<string, UnsavedEdit>
}

export type DeckStoreState = DeckData & SyncState

/** One account's decks. A change is written to the device first and reaches the server when it can. */
export function createDeckStore(options: DeckStoreOptions) {
  const { userId, deviceStorage, createId, formatCopyName, onConflictCopy } = options
  const storage = createDeckStorage(deviceStorage, userId)
  const { enqueueWrite, assertReady, ...store } = createSyncedStore<DeckData>({
    userId,
    initialData: { records: new Map(), unsavedEdits: {} },
    readData,
    removeData: storage.removeAll,
    runSync: () => runSync(),
  })
  const { state } = store
  const getRecords = () => state.getState().records
  const runSync = createDeckSync({ ...options, getRecords, updateRecords, createCopy })

  function updateRecords<Result>(update: (records: DeckRecords) => Result): Promise<Result> {
    return enqueueWrite(async () => {
      assertReady()
      const records = new Map(getRecords())
      const result = update(records)
      // The first sync after a start usually downloads only what the device has.
      if (shallow(records, getRecords())) return result
      await storage.writeRecords(records)
      state.setState({ records })
      return result
    })
  }

  function createCopy({ name, cards, energyTypes }: DeckContent): DeckContent {
    const maxLength = MAX_DECK_NAME_LENGTH - formatCopyName('').length
    return { name: formatCopyName(cleanDeckName(name, maxLength)), cards, energyTypes }
  }

  async function readData(): Promise<DeckData> {
    if (userId) await moveGuestDecks(createDeckStorage(deviceStorage, null), storage)
    const [records, unsavedEdits] = await Promise.all([storage.readRecords(), storage.readUnsavedEdits()])
    return { records, unsavedEdits }
  }

  /**
   * Resolves to the id of the saved deck once it is in device storage. If a sync has replaced or deleted
   * `edit.baseContent` in the meantime, the edit is saved as a copy with a new id.
   */
  async function saveDeck(id: string, edit: UnsavedEdit): Promise<string> {
    const content = deckContentSchema.parse({ ...edit.content, name: cleanDeckName(edit.content.name) })
    const saved = await updateRecords((records) => {
      const currentContent = records.get(id)?.content ?? null
      const hasConflict = !isSameVersion(currentContent, edit.baseContent) && !isSameVersion(currentContent, content)
      const deckCount = [...records.values()].filter((record) => record.content).length
      if (!edit.baseContent && deckCount >= MAX_DECKS_PER_USER) throw new DeckLimitError(`deckCount is ${deckCount}`)
      const change = hasConflict ? { id: createId(), content: createCopy(content) } : { id, content }
      applyLocalChange(records, change.id, change.content)
      return change
    })
    if (saved.id !== id) onConflictCopy(saved.content)
    void store.syncData()
    return saved.id
  }

  /** Records the builder's state for deck `id`, or forgets it if `edit` is null. */
  function setUnsavedEdit(id: string, edit: UnsavedEdit | null): Promise<void> {
    return enqueueWrite(async () => {
      const { [id]: previousEdit = null, ...otherEdits } = state.getState().unsavedEdits
      if (edit === previousEdit) return
      assertReady()
      const unsavedEdits = edit ? { ...otherEdits, [id]: edit } : otherEdits
      state.setState({ unsavedEdits })
      await storage.writeUnsavedEdits(unsavedEdits)
    })
  }

  async function deleteDeck(id: string): Promise<void> {
    await setUnsavedEdit(id, null)
    await updateRecords((records) => applyLocalChange(records, id, null))
    void store.syncData()
  }

  return {
    ...store,
    saveDeck,
    deleteDeck,
    setUnsavedEdit,
    createDeck: (content: DeckContent) => saveDeck(createId(), { content, baseContent: null }),
  }
}

export type DeckStore = ReturnType<typeof createDeckStore>
