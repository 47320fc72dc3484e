import { addCopies } from '@deck/domain/decks'
import {
  createCandidateSelector,
  suggestCards,
  type AmbiguousEntry,
  type DeckReading,
  type UnresolvedEntry,
} from '@deck/domain/exchange'
import { useMemo, useState } from 'react'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useMeta } from '../../meta/use-meta.ts'

export type UnresolvedLine = UnresolvedEntry & {
  key: string
  /** Each suggestion lists the ids of the cards with one name. */
  suggestions: string[][]
  acceptedSuggestion: string[] | undefined
}

/** Keys each entry by its text, so that a choice stays with its line when other lines are edited. */
function addLineKeys<Entry extends { text: string }>(entries: Entry[]): (Entry & { key: string })[] {
  return entries.map((entry, index) => {
    const occurrenceIndex = entries.slice(0, index).filter(({ text }) => text === entry.text).length
    return { ...entry, key: `${occurrenceIndex}:${entry.text}` }
  })
}

/** Holds the player's answers for the ambiguous and unresolved lines of `reading`, and returns the resulting cards. */
export function useCardChoices(reading: DeckReading) {
  const catalogue = useCatalogue()
  const { archetypes } = useMeta()
  const [chosenIdsByKey, setChosenIdsByKey] = useState<Record<string, string | null>>({})
  const selectLikeliest = useMemo(
    () =>
      createCandidateSelector(
        reading,
        archetypes.map(({ decklist }) => decklist),
        catalogue,
      ),
    [reading, archetypes, catalogue],
  )
  const linesWithSuggestions = useMemo(
    () => addLineKeys(reading.unresolved).map((line) => ({ ...line, suggestions: suggestCards(line, catalogue) })),
    [reading, catalogue],
  )

  const findChosenId = (key: string, candidates: string[]) => candidates.find((id) => id === chosenIdsByKey[key])
  const chooseCard = (key: string, cardId: string | null) => setChosenIdsByKey({ ...chosenIdsByKey, [key]: cardId })

  const unresolvedLines: UnresolvedLine[] = linesWithSuggestions.map((line) => ({
    ...line,
    acceptedSuggestion: line.suggestions.find((candidates) => findChosenId(line.key, candidates)),
  }))
  const correctedLines = unresolvedLines.flatMap(({ key, text, count, acceptedSuggestion }) =>
    acceptedSuggestion ? [{ key, text, count, candidates: acceptedSuggestion }] : [],
  )
  const choices = [...addLineKeys<AmbiguousEntry>(reading.ambiguous), ...correctedLines].map((line) => ({
    ...line,
    selectedId: findChosenId(line.key, line.candidates) ?? selectLikeliest(line.candidates),
  }))

  return {
    cards: choices.reduce(
      (entries, { selectedId, count }) => addCopies(entries, selectedId, count, catalogue),
      reading.cards,
    ),
    choices: choices.filter(({ candidates }) => candidates.length > 1),
    unresolvedLines,
    chooseCard,
    toggleSuggestion: (line: UnresolvedLine, candidates: string[]) =>
      chooseCard(line.key, candidates === line.acceptedSuggestion ? null : selectLikeliest(candidates)),
  }
}
