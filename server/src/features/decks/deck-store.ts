import type { DeckContent } from '@deck/domain/decks'

export interface AppliedMutation {
  id: string
  revision: number
}

export interface DeckVersion {
  id: string
  /** Null marks a tombstone, which tells other devices that the deck was deleted. */
  content: DeckContent | null
  revision: number
  updatedAt: Date
}

export interface StoredDeck extends DeckVersion {
  /** The most recent saves, oldest first, kept to recognise retries. */
  recentMutations: AppliedMutation[]
}

/** Exclusive access to one owner's decks. */
export interface DeckTransaction {
  findDeck(id: string): Promise<StoredDeck | undefined>
  /** Excludes tombstones. */
  countDecks(): Promise<number>
  /** Resolves to 0 before the owner's first change. */
  getLatestRevision(): Promise<number>
  writeDeck(deck: StoredDeck): Promise<void>
}

export interface DeckStore {
  /** Lists decks and tombstones in revision order. */
  listChanges(ownerId: string, afterRevision: number): Promise<DeckVersion[]>
  /** Transactions of one owner run one at a time. If `operation` rejects, its writes are rolled back. */
  runTransaction<Result>(ownerId: string, operation: (transaction: DeckTransaction) => Promise<Result>): Promise<Result>
}
