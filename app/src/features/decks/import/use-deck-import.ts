import { deckContentSchema } from '@deck/contract/decks'
import type { EnergyType } from '@deck/domain/cards'
import { addCopies, cleanDeckName, findDeckProblems, suggestEnergyTypes, toggleEnergyType } from '@deck/domain/decks'
import type { AmbiguousEntry, DeckReading } from '@deck/domain/exchange'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useMeta } from '../../meta/use-meta.ts'
import { useSaveErrorMessage } from '../use-deck-messages.ts'
import { useDeckActions } from '../use-decks.ts'

/** Combines `reading` with the player's choices into the deck that will be saved. */
export function useDeckImport(reading: DeckReading) {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const { archetypes } = useMeta()
  const { createDeck } = useDeckActions()
  const getErrorMessage = useSaveErrorMessage()
  const [typedName, setName] = useState<string | null>(null)
  const [chosenEnergyTypes, setChosenEnergyTypes] = useState<EnergyType[] | null>(null)
  const [chosenIdsByIndex, setChosenIdsByIndex] = useState<Record<number, string>>({})

  const tierCardIds = archetypes.flatMap(({ decklist }) => decklist.map(({ cardId }) => catalogue.findCard(cardId)?.id))
  /** The player's choice, else the card of the best tier list that plays one, else the newest. */
  function getSelectedId({ candidates }: AmbiguousEntry, index: number): string {
    const preferredIds = [chosenIdsByIndex[index], ...tierCardIds, candidates.at(-1)]
    return preferredIds.find((cardId) => cardId !== undefined && candidates.includes(cardId)) ?? ''
  }

  const choices = reading.ambiguous.map((entry, index) => ({ ...entry, selectedId: getSelectedId(entry, index) }))
  const cards = choices.reduce(
    (entries, choice) => addCopies(entries, choice.selectedId, choice.count, catalogue),
    reading.cards,
  )
  const energyTypes = chosenEnergyTypes ?? reading.energyTypes ?? suggestEnergyTypes(cards, catalogue)
  const name = typedName ?? cleanDeckName(reading.name ?? t('import.defaultName'))
  const content = { name: cleanDeckName(name), cards, energyTypes }

  const save = useMutation({
    mutationFn: () => createDeck(content),
    onSuccess: (id) => router.replace({ pathname: '/decks/[id]', params: { id } }),
    onError: (error) => showToast(getErrorMessage(error), 'bad'),
  })

  return {
    name,
    content,
    choices,
    problems: findDeckProblems(content, catalogue),
    isEnergySuggested: !chosenEnergyTypes && !reading.energyTypes,
    isTooLarge: !deckContentSchema.shape.cards.safeParse(cards).success,
    canSave: cards.length > 0 && deckContentSchema.safeParse(content).success,
    isSaving: save.isPending,
    setName,
    chooseCard: (index: number, cardId: string) => setChosenIdsByIndex({ ...chosenIdsByIndex, [index]: cardId }),
    toggleEnergy: (type: EnergyType) => setChosenEnergyTypes(toggleEnergyType(energyTypes, type)),
    saveDeck: () => save.mutate(),
  }
}

export type DeckImport = ReturnType<typeof useDeckImport>
