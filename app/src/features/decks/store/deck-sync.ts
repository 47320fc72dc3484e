import { deckConflictSchema, deleteDeck, listDecks, putDeck } from '@deck/contract/decks'
import type { DeckContent } from '@deck/domain/decks'
import { hasRefusalCode } from '../../../services/api-error.ts'
import type { Api } from '../../../services/api.ts'
import {
  acknowledgeMutation,
  applyServerChanges,
  resolveConflict,
  setSentMutation,
  type DeckRecord,
  type DeckRecords,
  type Mutation,
} from './deck-record.ts'

export interface DeckSyncOptions {
  api: Api
  createId(): string
  getRecords(): DeckRecords
  /** Resolves to the result of `update` once its changes are in device storage. */
  updateRecords<Result>(update: (records: DeckRecords) => Result): Promise<Result>
  createCopy(content: DeckContent): DeckContent
  onConflictCopy(copy: DeckContent): void
}

/** Returns a function that sends the outbox and then downloads other devices' changes. Calls must not overlap. */
export function createDeckSync(options: DeckSyncOptions): () => Promise<void> {
  const { api, createId, getRecords, updateRecords, createCopy, onConflictCopy } = options
  let downloadedRevision = 0

  async function sendMutation({ id, revision: baseRevision }: DeckRecord, mutation: Mutation) {
    const params = { id }
    if (mutation.content) {
      return api.call(putDeck, { params, body: { ...mutation.content, baseRevision, mutationId: mutation.id } })
    }
    try {
      return await api.call(deleteDeck, { params, query: { baseRevision } })
    } catch (error) {
      if (hasRefusalCode(error, 'deck_not_found')) return { revision: baseRevision }
      throw error
    }
  }

  async function pushRecord(id: string): Promise<void> {
    // The mutation is stored before it is sent, so that it can be repeated after a lost reply or a restart.
    const record = await updateRecords((records) => {
      const current = records.get(id)
      if (current && !current.sentMutation) setSentMutation(records, id, { id: createId(), content: current.content })
      return records.get(id)
    })
    if (!record?.sentMutation) return

    try {
      const { revision } = await sendMutation(record, record.sentMutation)
      await updateRecords((records) => acknowledgeMutation(records, id, revision))
    } catch (error) {
      if (!hasRefusalCode(error, 'deck_conflict')) throw error
      const conflict = { id, serverDeck: deckConflictSchema.parse(error.details).deck, copyId: createId(), createCopy }
      const copy = await updateRecords((records) => resolveConflict(records, conflict))
      if (copy) onConflictCopy(copy)
    }
  }

  /** Resolves to the refusals of the decks that stay in the outbox. They do not block the other decks. */
  async function pushOutbox(): Promise<Error[]> {
    const refusalsById = new Map<string, Error>()
    const findNextRecord = () =>
      [...getRecords().values()].find(({ id, isPending }) => isPending && !refusalsById.has(id))

    for (let record = findNextRecord(); record; record = findNextRecord()) {
      const { id } = record
      try {
        await pushRecord(id)
      } catch (error) {
        if (!hasRefusalCode(error, 'deck_limit_reached') && !hasRefusalCode(error, 'invalid_request')) throw error
        refusalsById.set(id, error)
        await updateRecords((records) => setSentMutation(records, id, null))
      }
    }
    return [...refusalsById.values()]
  }

  async function pullChanges(): Promise<void> {
    const changes = await api.call(listDecks, { query: { afterRevision: downloadedRevision } })
    if (changes.revision === downloadedRevision) return
    await updateRecords((records) => applyServerChanges(records, changes))
    downloadedRevision = changes.revision
  }

  return async () => {
    const [refusal] = await pushOutbox()
    await pullChanges()
    if (refusal) throw refusal
  }
}
