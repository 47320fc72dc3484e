import { memoizeByIdentity } from '@deck/domain/cards'
import type { DeckContent } from '@deck/domain/decks'
import { createContext, use, useMemo } from 'react'
import { useStore } from 'zustand'
import { useSession } from '../../services/session.ts'
import type { DeckRecord, DeckRecords } from './store/deck-record.ts'
import type { DeckStore, DeckStoreState } from './store/deck-store.ts'

export interface Deck extends DeckContent {
  id: string
  /** ISO timestamp. */
  updatedAt: string
}

export const DeckStoreContext = createContext<DeckStore | null>(null)

export function useDeckActions(): DeckStore {
  const store = use(DeckStoreContext)
  if (!store) throw new Error('useDeckActions must be called inside <DeckStoreProvider>')
  return store
}

export function useDeckState<Selection>(select: (state: DeckStoreState) => Selection): Selection {
  return useStore(useDeckActions().state, select)
}

/** Returns whether the account may have decks that are still being downloaded to this device. */
export function useIsFirstSyncPending(): boolean {
  const { userId } = useSession()
  return useDeckState(
    (state) => userId !== null && !state.hasSynced && state.syncError === null && state.status === 'ready',
  )
}

/** Returns whether the account may have decks that could not be downloaded to this device. */
export function useHasFirstSyncFailed(): boolean {
  return useDeckState((state) => !state.hasSynced && state.syncError !== null)
}

function convertToDeck(record: DeckRecord | undefined): Deck | undefined {
  return record?.content ? { ...record.content, id: record.id, updatedAt: record.updatedAt } : undefined
}

const listDecks = memoizeByIdentity((records: DeckRecords): Deck[] => {
  const decks = [...records.values()].flatMap((record) => convertToDeck(record) ?? [])
  const getUpdateTime = memoizeByIdentity((deck: Deck) => Date.parse(deck.updatedAt))
  return decks.sort((left, right) => getUpdateTime(right) - getUpdateTime(left))
})

/** Returns the decks of the current account or guest, most recently changed first. */
export function useDecks(): Deck[] {
  return listDecks(useDeckState((state) => state.records))
}

export function useDeck(id: string | undefined): Deck | undefined {
  const record = useDeckState((state) => (id === undefined ? undefined : state.records.get(id)))
  return useMemo(() => convertToDeck(record), [record])
}
