import type { Catalogue, Rarity } from '../cards/index.ts'
import { MAX_COPIES_PER_NAME, normalizeEntries, type DeckEntry } from '../decks/index.ts'

export const MAX_OWNED_COPIES = 9999
export const MAX_COLLECTION_ENTRIES = 20_000

/** Owned copies by printing id. */
export type Collection = Readonly<Record<string, number>>

export interface CollectionChange {
  printingId: string
  previousCopies: number
  copies: number
}

/** Returns `collection` with the counts of `changes`. A count of 0 removes its entry. */
export function mergeCollection(collection: Collection, changes: Collection): Collection {
  const merged = { ...collection }
  for (const [printingId, copies] of Object.entries(changes)) {
    if (copies > 0) merged[printingId] = copies
    else delete merged[printingId]
  }
  return merged
}

/** Returns the entries of `minimums` that exceed their count in `collection`. */
export function selectIncreases(collection: Collection, minimums: Collection): Collection {
  return Object.fromEntries(Object.entries(minimums).filter(([id, copies]) => copies > (collection[id] ?? 0)))
}

export function listCollectionChanges(collection: Collection, newCounts: Collection): CollectionChange[] {
  return Object.entries(newCounts)
    .map(([printingId, copies]) => ({ printingId, previousCopies: collection[printingId] ?? 0, copies }))
    .filter(({ previousCopies, copies }) => previousCopies !== copies)
}

/** Counts every printing of the playable card that `cardId` belongs to. */
export function countOwnedCopies(collection: Collection, cardId: string, catalogue: Catalogue): number {
  return catalogue.listPrintings(cardId).reduce((total, { id }) => total + (collection[id] ?? 0), 0)
}

/** Returns the copies of each playable card that `entries` need beyond those in `collection`. */
export function findMissingCards(
  collection: Collection,
  entries: readonly DeckEntry[],
  catalogue: Catalogue,
): DeckEntry[] {
  return normalizeEntries(entries, catalogue)
    .map(({ cardId, count }) => ({ cardId, count: count - countOwnedCopies(collection, cardId, catalogue) }))
    .filter(({ count }) => count > 0)
}

/** Ignores ids that are not in `catalogue`, so that the totals equal the visible cards. */
export function getCollectionTotals(collection: Collection, catalogue: Catalogue) {
  const entries = Object.entries(collection).filter(([printingId]) => catalogue.findPrinting(printingId))
  return { printingCount: entries.length, copyCount: entries.reduce((total, [, copies]) => total + copies, 0) }
}

/** Returns the owned copies that one deck can use, by playable card id. */
export function getPlayableCopies(collection: Collection, catalogue: Catalogue): Record<string, number> {
  const entries = Object.entries(collection).map(([cardId, count]) => ({ cardId, count }))
  return Object.fromEntries(
    normalizeEntries(entries, catalogue).map(({ cardId, count }) => [cardId, Math.min(count, MAX_COPIES_PER_NAME)]),
  )
}

/** Returns as many copies as a deck can use of every printing of `setCodes` with one of `rarities`. */
export function getExpansionPlaysets(
  setCodes: readonly string[],
  rarities: readonly Rarity[],
  catalogue: Catalogue,
): Collection {
  const printings = catalogue.printings.filter(
    (printing) => setCodes.includes(printing.setCode) && rarities.includes(printing.rarity),
  )
  return Object.fromEntries(printings.map(({ id }) => [id, MAX_COPIES_PER_NAME]))
}
