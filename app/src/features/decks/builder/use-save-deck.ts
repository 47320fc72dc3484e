import { useNavigation } from 'expo-router'
import { useRef } from 'react'
import { showToast } from '../../../ui/index.ts'
import type { BuilderParams } from '../builder-route.ts'
import { useSaveErrorMessage } from '../use-deck-messages.ts'
import { useDeckActions } from '../use-decks.ts'
import { useBuilder } from './builder-store.ts'

/** Resolves to the deck's id, or to null after showing why it was not saved. */
export type SaveDeck = () => Promise<string | null>

export function useSaveDeck(): SaveDeck {
  const builder = useBuilder()
  const deckStore = useDeckActions()
  const navigation = useNavigation<{ replaceParams(params: BuilderParams): void }>()
  const getErrorMessage = useSaveErrorMessage()
  const pendingSave = useRef<Promise<string | null>>(null)

  async function saveDeck(): Promise<string | null> {
    const { deckId, content, baseContent, isDirty } = builder.state.getState()
    const getSavedContent = (id: string) => deckStore.state.getState().records.get(id)?.content
    if (!isDirty && getSavedContent(deckId)) return deckId
    try {
      const savedId = await deckStore.saveDeck(deckId, { content, baseContent })
      if (savedId !== deckId) await deckStore.setUnsavedEdit(deckId, null)
      builder.markSaved(savedId, content, getSavedContent(savedId) ?? content)
      navigation.replaceParams({ id: savedId })
      return savedId
    } catch (error) {
      showToast(getErrorMessage(error), 'bad')
      return null
    }
  }

  // A second tap joins the save in progress.
  return () => (pendingSave.current ??= saveDeck().finally(() => (pendingSave.current = null)))
}
