import { deckContentSchema } from '@deck/contract/decks'
import type { EnergyType } from '@deck/domain/cards'
import {
  cleanDeckName,
  findDeckProblems,
  sortEntriesForDisplay,
  suggestEnergyTypes,
  toggleEnergyType,
} from '@deck/domain/decks'
import type { DeckReading } from '@deck/domain/exchange'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useCardName } from '../../../i18n/index.ts'
import { showToast } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useSaveErrorMessage } from '../../decks/use-deck-messages.ts'
import { useDeckActions } from '../../decks/use-decks.ts'
import { useCardChoices } from './use-card-choices.ts'

/** Combines `reading` with the player's choices into the deck that will be saved. */
export function useDeckImport(reading: DeckReading) {
  const catalogue = useCatalogue()
  const getCardName = useCardName()
  const { createDeck } = useDeckActions()
  const getErrorMessage = useSaveErrorMessage()
  const { cards, ...cardChoices } = useCardChoices(reading)
  const [typedName, setName] = useState<string | null>(null)
  const [chosenEnergyTypes, setChosenEnergyTypes] = useState<EnergyType[] | null>(null)

  const [featuredEntry] = sortEntriesForDisplay(cards, catalogue)
  const featuredCard = featuredEntry && catalogue.findCard(featuredEntry.cardId)
  const name = typedName ?? cleanDeckName(reading.name ?? (featuredCard ? getCardName(featuredCard) : ''))
  const energyTypes = chosenEnergyTypes ?? reading.energyTypes ?? suggestEnergyTypes(cards, catalogue)
  const content = { name: cleanDeckName(name), cards, energyTypes }
  // A code cannot be corrected by hand, so saving it without its unknown cards would lose them.
  const isRejected = reading.format !== 'text_list' && reading.unresolved.length > 0

  const save = useMutation({
    mutationFn: () => createDeck(content),
    onError: (error) => showToast(getErrorMessage(error), 'bad'),
  })

  // An effect, because the screen's DiscardGuard blocks navigation until the render that follows the save.
  useEffect(() => {
    if (save.data) router.replace({ pathname: '/decks/[id]', params: { id: save.data } })
  }, [save.data])

  return {
    ...cardChoices,
    name,
    content,
    problems: isRejected ? [] : findDeckProblems(content, catalogue),
    isEnergySuggested: !chosenEnergyTypes && !reading.energyTypes,
    canSave: !isRejected && cards.length > 0 && deckContentSchema.safeParse(content).success,
    isSaving: save.isPending || save.isSuccess,
    setName,
    toggleEnergy: (type: EnergyType) => setChosenEnergyTypes(toggleEnergyType(energyTypes, type)),
    saveDeck: () => save.mutate(),
  }
}

export type DeckImport = ReturnType<typeof useDeckImport>
