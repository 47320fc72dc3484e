import { deckContentSchema } from '@deck/contract/decks'
import { cleanDeckName, MAX_DECK_NAME_LENGTH, MAX_DECKS_PER_USER, type DeckContent } from '@deck/domain/decks'
import { createStore } from 'zustand/vanilla'
import type { Api } from '../../../services/api.ts'
import type { KeyValueStorage } from '../../../services/storage.ts'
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

export interface DeckStoreState {
  /** Only a `ready` store writes, so that it never overwrites decks that it has not read. */
  status: 'loading' | 'ready' | 'unreadable' | 'closed'
  records: DeckRecords
  /** The builder's unsaved changes by deck id, kept in case the system terminates the app. */
  unsavedEdits: Record<string, UnsavedEdit>
  /** The failure of the most recent sync, or null. */
  syncError: unknown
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

/** One account's decks. A change is written to the device first and reaches the server when it can. */
export function createDeckStore(options: DeckStoreOptions) {
  const { userId, deviceStorage, createId, formatCopyName, onConflictCopy } = options
  const storage = createDeckStorage(deviceStorage, userId)
  const state = createStore<DeckStoreState>(() => ({
    status: 'loading',
    records: new Map(),
    unsavedEdits: {},
    syncError: null,
  }))
  const enqueueWrite = createTaskQueue()
  const enqueueSync = createTaskQueue()
  const getRecords = () => state.getState().records
  const runSync = createDeckSync({ ...options, getRecords, updateRecords, createCopy })

  function assertReady(): void {
    const { status } = state.getState()
    if (status !== 'ready') throw new Error(`Cannot write to a deck store whose status is "${status}"`)
  }

  function updateRecords<Result>(update: (records: DeckRecords) => Result): Promise<Result> {
    return enqueueWrite(async () => {
      assertReady()
      const records = new Map(getRecords())
      const result = update(records)
      await storage.writeRecords(records)
      state.setState({ records })
      return result
    })
  }

  function createCopy({ name, cards, energyTypes }: DeckContent): DeckContent {
    const maxLength = MAX_DECK_NAME_LENGTH - formatCopyName('').length
    return { name: formatCopyName(cleanDeckName(name, maxLength)), cards, energyTypes }
  }

  async function loadDecks(): Promise<void> {
    try {
      if (userId) await moveGuestDecks(createDeckStorage(deviceStorage, null), storage)
      const [records, unsavedEdits] = await Promise.all([storage.readRecords(), storage.readUnsavedEdits()])
      if (state.getState().status !== 'closed') state.setState({ status: 'ready', records, unsavedEdits })
    } catch {
      state.setState({ status: 'unreadable' })
    }
  }

  /** Never rejects: a failure is reported in `syncError`. */
  function syncDecks(): Promise<void> {
    return enqueueSync(async () => {
      if (!userId || state.getState().status !== 'ready') return
      try {
        await runSync()
        state.setState({ syncError: null })
      } catch (syncError) {
        state.setState({ syncError })
      }
    })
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
    void syncDecks()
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
    void syncDecks()
  }

  /** Stops all writes, so that a late reply cannot overwrite what a newer store of this account has saved. */
  function close(): void {
    state.setState({ status: 'closed' })
  }

  /** For a deleted account. Signing out keeps the data, because the outbox may hold unsent changes. */
  function eraseDeviceData(): Promise<void> {
    close()
    return enqueueWrite(storage.removeAll)
  }

  return {
    state,
    loadDecks,
    syncDecks,
    saveDeck,
    deleteDeck,
    setUnsavedEdit,
    createDeck: (content: DeckContent) => saveDeck(createId(), { content, baseContent: null }),
    close,
    eraseDeviceData,
  }
}

export type DeckStore = ReturnType<typeof createDeckStore>
