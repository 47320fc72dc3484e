import { deckContentSchema } from '@deck/contract/decks'
import { z } from 'zod'
import type { KeyValueStorage } from '../../../services/storage.ts'
import { createVersionedItem } from '../../../services/versioned-storage.ts'
import { deckRecordSchema, type DeckRecords } from './deck-record.ts'

const unsavedEditSchema = z.object({
  content: deckContentSchema,
  /** The saved version that the edit started from, or null for a new deck. */
  baseContent: deckContentSchema.nullable(),
})
export type UnsavedEdit = z.infer<typeof unsavedEditSchema>

/** The device storage of one account's decks, or of the guest's if `userId` is null. */
export function createDeckStorage(storage: KeyValueStorage, userId: string | null) {
  const owner = userId ?? 'guest'
  // All records share one item, so that a change to several of them is atomic.
  const recordsItem = createVersionedItem(storage, { key: `decks.${owner}`, version: 1, schema: z.array(z.unknown()) })
  const unsavedEditsItem = createVersionedItem(storage, {
    key: `unsaved-deck-edits.${owner}`,
    version: 1,
    schema: z.record(z.string(), unsavedEditSchema),
  })
  // Written back unchanged, so that one malformed record neither hides the others nor is destroyed.
  let malformedRecords: unknown[] = []

  return {
    async readRecords(): Promise<DeckRecords> {
      const values = (await recordsItem.read()) ?? []
      const records: DeckRecords = new Map()
      malformedRecords = []
      for (const value of values) {
        const { data: record } = deckRecordSchema.safeParse(value)
        if (record) records.set(record.id, record)
        else malformedRecords.push(value)
      }
      return records
    },
    writeRecords: (records: DeckRecords) => recordsItem.write([...records.values(), ...malformedRecords]),
    readUnsavedEdits: async () => (await unsavedEditsItem.read()) ?? {},
    writeUnsavedEdits: unsavedEditsItem.write,
    async removeAll(): Promise<void> {
      await Promise.all([recordsItem.remove(), unsavedEditsItem.remove()])
    },
  }
}

export type DeckStorage = ReturnType<typeof createDeckStorage>

/** Moves the guest's decks into an account. Repeating it after an interruption creates no duplicates. */
export async function moveGuestDecks(guestStorage: DeckStorage, accountStorage: DeckStorage): Promise<void> {
  const [guestRecords, guestEdits] = await Promise.all([guestStorage.readRecords(), guestStorage.readUnsavedEdits()])
  if (guestRecords.size === 0 && Object.keys(guestEdits).length === 0) return
  await accountStorage.writeRecords(new Map([...guestRecords, ...(await accountStorage.readRecords())]))
  await accountStorage.writeUnsavedEdits({ ...guestEdits, ...(await accountStorage.readUnsavedEdits()) })
  await guestStorage.removeAll()
}
