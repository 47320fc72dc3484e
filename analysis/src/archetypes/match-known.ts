import type { Catalogue } from '@deck/domain/cards'
import type { DeckEntry } from '@deck/domain/decks'
import type { Archetype } from '@deck/domain/meta'
import { difference, orderBy } from 'es-toolkit'
import { createSignature, getOverlap, getTitleKey, MIN_OVERLAP } from './group-lists.ts'
import type { ArchetypeSummary } from './summarize-format.ts'

/** When two known archetypes merge, the one whose state comes first keeps its id. */
const STATE_PRIORITY = ['edited', 'unedited', 'deleted'] as const

type Guide = Pick<Archetype, 'name' | 'keyCardIds' | 'strategy'>

/** An archetype of an earlier tier list, and what an operator did with it. */
export interface KnownArchetype extends Guide, Pick<Archetype, 'id' | 'decklist'> {
  state: (typeof STATE_PRIORITY)[number]
}

/** Pairs summaries one to one with the known archetypes that have the same Pokémon. */
export function matchKnownArchetypes(
  summaries: readonly ArchetypeSummary[],
  knownArchetypes: readonly KnownArchetype[],
  catalogue: Catalogue,
): Map<ArchetypeSummary, KnownArchetype> {
  const pairs = summaries.flatMap((summary) => {
    const signature = createSignature(summary.decklist, catalogue)
    return knownArchetypes.flatMap((known) => {
      const knownSignature = createSignature(known.decklist, catalogue)
      const overlap = getOverlap(signature, knownSignature)
      const isSameArchetype = overlap >= MIN_OVERLAP || getTitleKey(signature) === getTitleKey(knownSignature)
      return isSameArchetype ? [{ summary, known, overlap, priority: STATE_PRIORITY.indexOf(known.state) }] : []
    })
  })

  const matches = new Map<ArchetypeSummary, KnownArchetype>()
  for (const { summary, known } of orderBy(pairs, ['priority', 'overlap'], ['asc', 'desc'])) {
    if (!matches.has(summary) && ![...matches.values()].includes(known)) matches.set(summary, known)
  }
  return matches
}

/** Returns the parts of a known archetype's guide that mention no card that has left its list. */
export function keepCurrentGuide(known: KnownArchetype, decklist: DeckEntry[], catalogue: Catalogue): Partial<Guide> {
  const { name, keyCardIds, strategy } = known
  const listCards = (entries: DeckEntry[]) => entries.flatMap(({ cardId }) => catalogue.findCard(cardId) ?? [])
  const removedCards = difference(listCards(known.decklist), listCards(decklist))
  const hasKeyCards = keyCardIds.every((id) => decklist.some(({ cardId }) => cardId === id))
  const hasStrategyCards = removedCards.every((card) => !strategy.includes(card.name))
  return { ...(hasKeyCards && { name, keyCardIds }), ...(hasStrategyCards && { strategy }) }
}
