import { isLegalList, labelResults } from '@deck/analysis/archetypes'
import type { FormatResults } from '@deck/analysis/evidence'
import { getSetCode, type Catalogue } from '@deck/domain/cards'
import { getDeckKey, MAX_ENERGY_TYPES, normalizeEntries } from '@deck/domain/decks'
import type { CountedTournament, EventResults } from './tournament-store.ts'

/** An event with unknown cards in more of its lists was played in a format that the catalogue lacks. */
const MAX_UNKNOWN_LIST_FRACTION = 0.2

type EventList = EventResults['lists'][number]

function listUnknownCardIds({ cards }: EventList, catalogue: Catalogue): string[] {
  return cards.map(({ cardId }) => cardId).filter((cardId) => !catalogue.findCard(cardId))
}

function isKnownFormat({ results: { lists } }: CountedTournament, catalogue: Catalogue): boolean {
  const unknownLists = lists.filter((list) => listUnknownCardIds(list, catalogue).length > 0)
  return unknownLists.length <= MAX_UNKNOWN_LIST_FRACTION * lists.length
}

export function listUnknownSetCodes(events: readonly CountedTournament[], catalogue: Catalogue): string[] {
  const cardIds = events.flatMap(({ results }) => results.lists).flatMap((list) => listUnknownCardIds(list, catalogue))
  return [...new Set(cardIds.map(getSetCode))].sort()
}

/** Combines `events`, without the matches of lists that are illegal in `catalogue`. Identical lists are merged. */
export function mergeEvents(events: readonly CountedTournament[], catalogue: Catalogue): FormatResults {
  const merged: FormatResults = { lists: [], matches: [], records: [], matchups: [] }
  const indicesByKey = new Map<string, number>()

  function addList(list: EventList): number | undefined {
    if (!isLegalList(list, catalogue)) return undefined
    const energyTypes = list.energyTypes && list.energyTypes.length <= MAX_ENERGY_TYPES ? list.energyTypes : null
    const key = getDeckKey({ cards: list.cards, energyTypes: energyTypes ?? [] }, catalogue)
    if (!indicesByKey.has(key)) {
      indicesByKey.set(key, merged.lists.length)
      merged.lists.push({ archetype: 'other', cards: normalizeEntries(list.cards, catalogue), energyTypes })
    }
    return indicesByKey.get(key)
  }

  for (const { id, startsAt, results } of events.filter((event) => isKnownFormat(event, catalogue))) {
    const listIndices = results.lists.map(addList)
    const date = startsAt.toISOString().slice(0, 10)
    for (const match of results.matches) {
      const [a, b] = [listIndices[match.a], listIndices[match.b]]
      if (a !== undefined && b !== undefined) merged.matches.push({ ...match, event: id, date, a, b })
    }
  }
  return labelResults(merged, catalogue)
}
