import { deckContentSchema, type DeckChanges, type ServerDeck } from '@deck/contract/decks'
import { isSameDeckContent, type DeckContent } from '@deck/domain/decks'
import { z } from 'zod'

const mutationSchema = z.object({ id: z.string(), content: deckContentSchema.nullable() })
/** A save, or a deletion if `content` is null. */
export type Mutation = z.infer<typeof mutationSchema>

export const deckRecordSchema = z.object({
  id: z.string(),
  /** Null while a deletion waits in the outbox. */
  content: deckContentSchema.nullable(),
  updatedAt: z.string(),
  /** The server revision that `content` is based on, or 0 if the server has acknowledged none. */
  revision: z.int(),
  /** Whether the record is in the outbox: it has a change that the server has not acknowledged. */
  isPending: z.boolean(),
  /** A request that may have reached the server. It is repeated unchanged until a reply arrives. */
  sentMutation: mutationSchema.nullable(),
})
export type DeckRecord = z.infer<typeof deckRecordSchema>

/** Records by deck id. The functions below modify the map in place and never modify a record. */
export type DeckRecords = Map<string, DeckRecord>

/** Null stands for a deck that is deleted or was never saved. */
export function isSameVersion(left: DeckContent | null, right: DeckContent | null): boolean {
  return left && right ? isSameDeckContent(left, right) : left === right
}

/** Puts a save, or a deletion if `content` is null, in the outbox. */
export function applyLocalChange(records: DeckRecords, id: string, content: DeckContent | null): void {
  const { revision = 0, sentMutation = null } = records.get(id) ?? {}
  const isUnknownToServer = revision === 0 && !sentMutation
  if (!content && isUnknownToServer) records.delete(id)
  else records.set(id, { id, content, updatedAt: new Date().toISOString(), revision, isPending: true, sentMutation })
}

export function setSentMutation(records: DeckRecords, id: string, sentMutation: Mutation | null): void {
  const record = records.get(id)
  if (record) records.set(id, { ...record, sentMutation })
}

/** The record stays in the outbox if it was edited again while its mutation was in flight. */
export function acknowledgeMutation(records: DeckRecords, id: string, revision: number): void {
  const record = records.get(id)
  if (!record?.sentMutation) return
  const isPending = !isSameVersion(record.content, record.sentMutation.content)
  if (!record.content && !isPending) records.delete(id)
  else records.set(id, { ...record, revision, isPending, sentMutation: null })
}

function applyServerDeck(
  records: DeckRecords,
  { id, revision, updatedAt, name, cards, energyTypes }: ServerDeck,
): void {
  const content = { name, cards, energyTypes }
  records.set(id, { id, content, updatedAt, revision, isPending: false, sentMutation: null })
}

/** Skips records in the outbox: the server reports their conflicts when they are sent. */
export function applyServerChanges(records: DeckRecords, { decks, deletedIds }: DeckChanges): void {
  for (const deck of decks) {
    const record = records.get(deck.id)
    if (!record?.isPending && record?.revision !== deck.revision) applyServerDeck(records, deck)
  }
  for (const id of deletedIds) {
    if (!records.get(id)?.isPending) records.delete(id)
  }
}

interface Conflict {
  id: string
  /** Null if another device deleted the deck. */
  serverDeck: ServerDeck | null
  copyId: string
  createCopy(content: DeckContent): DeckContent
}

/**
 * A deletion on either side stands; otherwise the server's version keeps the id. The edit that would be lost is
 * saved as a new deck, whose content is returned.
 */
export function resolveConflict(records: DeckRecords, conflict: Conflict): DeckContent | null {
  const { id, serverDeck, copyId, createCopy } = conflict
  const record = records.get(id)
  if (!record) return null

  if (!serverDeck) records.delete(id)
  else if (record.content) applyServerDeck(records, serverDeck)
  else records.set(id, { ...record, revision: serverDeck.revision, sentMutation: null })

  const displacedContent = record.content ?? serverDeck
  if (!displacedContent) return null
  const copy = createCopy(displacedContent)
  applyLocalChange(records, copyId, copy)
  return copy
}
