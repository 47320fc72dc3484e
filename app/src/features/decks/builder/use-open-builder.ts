import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { NEW_DECK_ID, type SuggestedSwap } from '../builder-route.ts'
import { useDeckActions, useDeckState } from '../use-decks.ts'
import { createBuilderStore, type BuilderStore } from './builder-store.ts'

/**
 * Creates the builder for `routeId` once, resuming unsaved changes, and connects it to the deck store.
 * Returns null while there is no such deck.
 */
export function useOpenBuilder(routeId: string, swap: SuggestedSwap | null): BuilderStore | null {
  const { t } = useTranslation('decks')
  const catalogue = useCatalogue()
  const deckStore = useDeckActions()

  function createBuilder(): BuilderStore | null {
    const { records, unsavedEdits } = deckStore.state.getState()
    const savedContent = records.get(routeId)?.content ?? null
    const unsavedEdit = Object.hasOwn(unsavedEdits, routeId) ? unsavedEdits[routeId] : undefined
    const isNewDeck = routeId === NEW_DECK_ID
    if (!isNewDeck && !savedContent && !unsavedEdit) return null

    const emptyContent = { name: t('builder.defaultName'), cards: [], energyTypes: [] }
    const edit = unsavedEdit ?? { content: savedContent ?? emptyContent, baseContent: savedContent }
    const store = createBuilderStore({ ...edit, emptyContent, deckId: isNewDeck ? randomUUID() : routeId })
    if (swap) store.applySwap(swap, catalogue)
    return store
  }

  const [builder, setBuilder] = useState(createBuilder)
  // A link can open the builder before the first sync has downloaded the deck.
  const isStored = useDeckState((state) => Boolean(state.records.get(routeId)?.content))
  if (!builder && isStored) setBuilder(createBuilder())

  useEffect(
    function persistUnsavedEdits() {
      return builder?.state.subscribe(({ deckId, content, baseContent, isDirty }, previous) => {
        if (content === previous.content && baseContent === previous.baseContent) return
        const edit = isDirty ? { content, baseContent } : null
        deckStore.setUnsavedEdit(deckId, edit).catch(() => showToast(t('saveFailed'), 'bad'))
      })
    },
    [builder, deckStore, t],
  )

  useEffect(
    function followSavedDeck() {
      if (!builder) return
      return deckStore.state.subscribe(({ records }) => {
        const { deckId, baseContent, isDirty } = builder.state.getState()
        const savedContent = records.get(deckId)?.content
        if (savedContent && savedContent !== baseContent && !isDirty) builder.loadContent(savedContent)
      })
    },
    [builder, deckStore],
  )

  return builder
}
