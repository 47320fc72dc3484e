import type { Catalogue, EnergyType } from '@deck/domain/cards'
import {
  addCopy,
  applyCardSwaps,
  findAddCardRefusal,
  isSameDeckContent,
  MAX_ENERGY_TYPES,
  removeCopy,
  toggleEnergyType,
  type AddCardRefusal,
  type DeckContent,
} from '@deck/domain/decks'
import { createContext, use } from 'react'
import { createStore, useStore } from 'zustand'
import type { SuggestedSwap } from '../builder-route.ts'
import type { UnsavedEdit } from '../store/deck-storage.ts'

export type EditRefusal = { rule: AddCardRefusal; cardId: string } | { rule: 'energy_limit' }

export interface BuilderState extends UnsavedEdit {
  deckId: string
  isDirty: boolean
  /** Why the most recent edit was refused. */
  refusal: EditRefusal | null
  /** The suggestion that the builder opened with, until the deck is saved. */
  swap: (SuggestedSwap & { isApplied: boolean }) | null
  detailCardId: string | null
}

interface BuilderOptions extends UnsavedEdit {
  deckId: string
  /** The content of a new deck before its first edit. */
  emptyContent: DeckContent
}

/** The state of one open builder. Components select from it, so that an edit renders only what it changes. */
export function createBuilderStore({ deckId, content, baseContent, emptyContent }: BuilderOptions) {
  const hasChanges = (edit: UnsavedEdit) => !isSameDeckContent(edit.content, edit.baseContent ?? emptyContent)
  const state = createStore<BuilderState>(() => ({
    deckId,
    content,
    baseContent,
    isDirty: hasChanges({ content, baseContent }),
    refusal: null,
    swap: null,
    detailCardId: null,
  }))
  const getContent = () => state.getState().content

  function updateState(changes: Partial<BuilderState>): void {
    state.setState((current) => ({ ...changes, isDirty: hasChanges({ ...current, ...changes }) }))
  }

  function editContent(changes: Partial<DeckContent>): void {
    updateState({ content: { ...getContent(), ...changes }, refusal: null })
  }

  return {
    state,

    /** Returns whether the card was added. */
    addCard(cardId: string, catalogue: Catalogue): boolean {
      const rule = findAddCardRefusal(getContent().cards, cardId, catalogue)
      if (rule) state.setState({ refusal: { rule, cardId } })
      else editContent({ cards: addCopy(getContent().cards, cardId, catalogue) })
      return rule === null
    },

    removeCard(cardId: string, catalogue: Catalogue): void {
      editContent({ cards: removeCopy(getContent().cards, cardId, catalogue) })
    },

    toggleEnergy(type: EnergyType): void {
      const energyTypes = toggleEnergyType(getContent().energyTypes, type)
      const exceedsLimit = energyTypes.includes(type) && energyTypes.length > MAX_ENERGY_TYPES
      if (exceedsLimit) state.setState({ refusal: { rule: 'energy_limit' } })
      else editContent({ energyTypes })
    },

    applySwap(swap: SuggestedSwap, catalogue: Catalogue): void {
      const cards = applyCardSwaps(getContent().cards, swap.changes, catalogue)
      if (cards) editContent({ cards, energyTypes: swap.energyTypes ?? getContent().energyTypes })
      state.setState({ swap: { ...swap, isApplied: cards !== null } })
    },

    /** Records that `submitted` was stored as `saved`. Edits made since `submitted` remain unsaved. */
    markSaved(savedId: string, submitted: DeckContent, saved: DeckContent): void {
      const latestContent = getContent() === submitted ? saved : getContent()
      updateState({ deckId: savedId, content: latestContent, baseContent: saved, swap: null })
    },

    loadContent: (saved: DeckContent) => updateState({ content: saved, baseContent: saved }),
    renameDeck: (name: string) => editContent({ name }),
    clearRefusal: () => state.setState({ refusal: null }),
    openCardDetail: (detailCardId: string) => state.setState({ detailCardId }),
    closeCardDetail: () => state.setState({ detailCardId: null }),
  }
}

export type BuilderStore = ReturnType<typeof createBuilderStore>

export const BuilderContext = createContext<BuilderStore | null>(null)

export function useBuilder(): BuilderStore {
  const builder = use(BuilderContext)
  if (!builder) throw new Error('useBuilder must be called inside <BuilderScreen>')
  return builder
}

export function useBuilderState<Selection>(select: (state: BuilderState) => Selection): Selection {
  return useStore(useBuilder().state, select)
}
