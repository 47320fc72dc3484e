import { findMissingCards, type Collection } from '@deck/domain/collection'
import type { DeckEntry } from '@deck/domain/decks'
import { createContext, use, useCallback, useMemo } from 'react'
import { useStore } from 'zustand'
import { useTerms } from '../../i18n/index.ts'
import { showToast } from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import type { CollectionState, CollectionStore } from './collection-store.ts'

export const CollectionStoreContext = createContext<CollectionStore | null>(null)

export function useCollectionActions(): CollectionStore {
  const store = use(CollectionStoreContext)
  if (!store) throw new Error('useCollectionActions must be called inside <CollectionProvider>')
  return store
}

export function useCollectionState<Selection>(select: (state: CollectionState) => Selection): Selection {
  return useStore(useCollectionActions().state, select)
}

export function useCollection(): Collection {
  return useCollectionState((state) => state.copies)
}

export function useOwnedCopies(printingId: string): number {
  return useCollectionState((state) => state.copies[printingId] ?? 0)
}

/** Returns the function that lists a deck's missing copies, or null when the player has marked no card as owned. */
export function useMissingCards(): ((entries: readonly DeckEntry[]) => DeckEntry[]) | null {
  const collection = useCollection()
  const catalogue = useCatalogue()
  return useMemo(() => {
    if (Object.keys(collection).length === 0) return null
    return (entries) => findMissingCards(collection, entries, catalogue)
  }, [collection, catalogue])
}

/** Returns the rejection handler for a write to the collection. */
export function useSaveFailureToast(): () => void {
  const t = useTerms('collection')
  return useCallback(() => showToast(t('saveFailed'), 'bad'), [t])
}
