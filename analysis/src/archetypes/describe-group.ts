import type { Catalogue, EnergyType } from '@deck/domain/cards'
import { MAX_ENERGY_TYPES, suggestEnergyTypes, type DeckEntry } from '@deck/domain/decks'
import { joinTitleNames, MAX_FLEXIBLE_CARDS, MAX_KEY_CARDS, type Archetype, type FlexibleCard } from '@deck/domain/meta'
import { groupBy, maxBy, orderBy, uniq, uniqBy } from 'es-toolkit'
import { getCard } from '../deck-cards.ts'
import { sortDescending, toPercentage } from '../statistics.ts'
import { createSignature, getOverlap, listTitleNames, type ListGroup } from './group-lists.ts'
import { countEntries, sumRecords, type PlayedList } from './played-lists.ts'

/** A card is flexible when its fraction of the archetype's entries lies between these. */
const MIN_FLEXIBLE_USAGE = 0.1
const MAX_FLEXIBLE_USAGE = 0.8

export type ArchetypeCards = Pick<Archetype, 'name' | 'decklist' | 'energyTypes' | 'keyCardIds' | 'flexibleCards'>

/** By card id, the fraction of entries that play the card. */
export type CardUsage = Map<string, number>

export function measureCardUsage(lists: readonly PlayedList[]): CardUsage {
  const entryCount = countEntries(lists)
  const usage: CardUsage = new Map()
  for (const { cards, entryDates } of lists) {
    for (const { cardId } of cards) usage.set(cardId, (usage.get(cardId) ?? 0) + entryDates.length / entryCount)
  }
  return usage
}

/** Returns the most entered list that has every title card. Wins break a tie. */
function findUsualList({ lists, signature }: ListGroup, catalogue: Catalogue): DeckEntry[] {
  const titleNames = listTitleNames(signature)
  const candidates = lists.filter(({ cards }) =>
    titleNames.every((name) => cards.some(({ cardId }) => getCard(cardId, catalogue).name === name)),
  )
  const identicalLists = Object.values(groupBy(candidates, ({ cards }) => JSON.stringify(cards)))
  const [mostEntered] = orderBy(identicalLists, [countEntries, (copies) => sumRecords(copies).wins], ['desc', 'desc'])
  return mostEntered![0]!.cards
}

/** Returns the types that players of the same Pokémon declared most often, or else those that the attacks cost. */
function findUsualEnergy(decklist: DeckEntry[], lists: readonly PlayedList[], catalogue: Catalogue): EnergyType[] {
  const signature = createSignature(decklist, catalogue)
  const getTypes = ({ energyTypes }: PlayedList) => uniq(energyTypes ?? []).sort()
  const declaringLists = lists
    .filter((list) => getTypes(list).length > 0 && getTypes(list).length <= MAX_ENERGY_TYPES)
    .filter(({ cards }) => getOverlap(signature, createSignature(cards, catalogue)) === 1)
  const usualList = maxBy(Object.values(groupBy(declaringLists, (list) => getTypes(list).join())), countEntries)?.[0]
  return usualList ? getTypes(usualList) : suggestEnergyTypes(decklist, catalogue)
}

function listFlexibleCards(usage: CardUsage): FlexibleCard[] {
  return sortDescending([...usage], ([, fraction]) => fraction)
    .filter(([, fraction]) => fraction >= MIN_FLEXIBLE_USAGE && fraction <= MAX_FLEXIBLE_USAGE)
    .slice(0, MAX_FLEXIBLE_CARDS)
    .map(([cardId, fraction]) => ({ cardId, share: toPercentage(fraction) }))
}

export function describeGroup(group: ListGroup, fieldUsage: CardUsage, catalogue: Catalogue): ArchetypeCards {
  const decklist = findUsualList(group, catalogue)
  const usage = measureCardUsage(group.lists)
  const signature = createSignature(decklist, catalogue)
  const titleNames = listTitleNames(group.signature)

  // A card is characteristic when this archetype plays it and the rest of the field does not.
  const characteristicCards = sortDescending(
    decklist.map(({ cardId }) => getCard(cardId, catalogue)),
    ({ id }) => (usage.get(id) ?? 0) - (fieldUsage.get(id) ?? 0),
  )
  const keyCards = [
    ...titleNames.flatMap((name) => characteristicCards.filter((card) => card.name === name)),
    ...characteristicCards.filter(({ name }) => signature.has(name)),
    ...characteristicCards,
  ]
  return {
    name: joinTitleNames(titleNames),
    decklist,
    energyTypes: findUsualEnergy(decklist, group.lists, catalogue),
    keyCardIds: uniqBy(keyCards, ({ name }) => name)
      .slice(0, MAX_KEY_CARDS)
      .map(({ id }) => id),
    flexibleCards: listFlexibleCards(usage),
  }
}
