import type { Card } from '@deck/domain/cards'
import { DECK_SIZE, suggestEnergyTypes } from '@deck/domain/decks'
import { countCopiesOf, listCopies, subtractCopies } from '@deck/domain/hints'
import { getArchetypeDeck } from '@deck/domain/meta'
import { memoize, sumBy } from 'es-toolkit'
import type { AnalysisData } from '../analysis-engine.ts'
import { tallyListRecords } from '../evidence/index.ts'
import { createField } from '../field.ts'
import { getWeightedMean, sortDescending } from '../statistics.ts'
import { countRole, type CardRole } from './card-roles.ts'
import { findUnmetFilter } from './card-targets.ts'
import type { ResolvedDeck } from './rule-defects.ts'

const MAX_LISTS_PER_FORMAT = 100
/** The weight of a format relative to the one after it. */
const FORMAT_DECAY = 0.3
/** Lists without the card that are added to each adoption rate, as a weight. A format weighs 1. */
const ADOPTION_PRIOR_WEIGHT = 0.02

/** Pokémon define a deck, whereas most decks share their Trainers. */
const DISTANCE_BY_CARD_TYPE = { pokemon: 1.5, trainer: 0.8 }
/** The distance to the nearest list at which `closeness` falls to 1/e. */
const DISTANCE_SCALE = 8
const SIMILAR_LIST_COUNT = 12
const MIN_CLOSENESS = 0.5
const MIN_AGREEMENT = 0.8

interface WeightedList extends ResolvedDeck {
  weight: number
}

/** How winning tournament lists use each card. `copyNumber` is 1 for a first copy and 2 for a second. */
export interface CardUsage {
  lists: WeightedList[]
  isPlayed(card: Card): boolean
  /** Returns the fraction of lists that play this copy, among those in which the card would have a target. */
  getAdoption(card: Card, copyNumber: number): number
  getMeanRoleCount(role: CardRole): number
}

/** The tournament lists that are most like one deck. */
export interface SimilarLists {
  /** 1 when the deck is a tournament list, near 0 when it resembles none. */
  closeness: number
  /** Returns the fraction of them that play this copy. */
  getShare(card: Card, copyNumber: number): number
  /** Whether they are close to the deck and most of them play this copy. */
  isPlayed(card: Card, copyNumber: number): boolean
  /** Whether they are close to the deck and most of them do not play this copy. */
  isOmitted(card: Card, copyNumber: number): boolean
}

function listTournamentLists(data: AnalysisData): WeightedList[] {
  const { catalogue, evidence } = data
  const tierLists = createField(data).map(({ archetype, weight }) => ({ ...getArchetypeDeck(archetype), weight }))
  const evidenceLists = (evidence ? [evidence.current, ...evidence.earlier] : []).flatMap((results, formatIndex) => {
    const records = sortDescending(tallyListRecords(results), ({ wins }) => wins).slice(0, MAX_LISTS_PER_FORMAT)
    const totalWins = sumBy(records, ({ wins }) => wins)
    return records.map(({ cards, energyTypes, wins }) => ({
      cards,
      energyTypes: energyTypes ?? suggestEnergyTypes(cards, catalogue),
      weight: (FORMAT_DECAY ** formatIndex * wins) / totalWins,
    }))
  })
  return [...tierLists, ...evidenceLists]
    .map((list) => ({ copies: listCopies(list, catalogue), energyTypes: list.energyTypes, weight: list.weight }))
    .filter(({ copies, weight }) => copies.length === DECK_SIZE && weight > 0)
}

function sumWeightsWithCopy(lists: readonly WeightedList[], card: Card, copyNumber: number): number {
  return sumBy(lists, ({ copies, weight }) => (countCopiesOf(card, copies) >= copyNumber ? weight : 0))
}

export function createCardUsage(data: AnalysisData): CardUsage {
  const lists = listTournamentLists(data)
  const playedCards = new Set(lists.flatMap(({ copies }) => copies))
  const getAdoptions = memoize((card: Card) => {
    const eligible = lists.filter(
      ({ copies, energyTypes }) => card.type === 'pokemon' || !findUnmetFilter(card, copies, energyTypes),
    )
    const totalWeight = sumBy(eligible, ({ weight }) => weight) + ADOPTION_PRIOR_WEIGHT
    return [1, 2].map((copyNumber) => sumWeightsWithCopy(eligible, card, copyNumber) / totalWeight)
  })
  return {
    lists,
    isPlayed: (card) => playedCards.has(card),
    getAdoption: (card, copyNumber) => (playedCards.has(card) ? (getAdoptions(card)[copyNumber - 1] ?? 0) : 0),
    getMeanRoleCount: memoize((role: CardRole) => getWeightedMean(lists, ({ copies }) => countRole(role, copies))),
  }
}

export function findSimilarLists({ lists }: CardUsage, deckCopies: readonly Card[]): SimilarLists {
  const neighbors = lists.map((list) => {
    const distance = sumBy(subtractCopies(list.copies, deckCopies), (card) => DISTANCE_BY_CARD_TYPE[card.type])
    return { ...list, distance, weight: Math.sqrt(list.weight) * Math.exp(-distance) }
  })
  const nearest = sortDescending(neighbors, ({ weight }) => weight).slice(0, SIMILAR_LIST_COUNT)
  const totalWeight = sumBy(nearest, ({ weight }) => weight)
  const minDistance = Math.min(...nearest.map(({ distance }) => distance))
  const closeness = Math.exp(-((minDistance / DISTANCE_SCALE) ** 2))
  const getShare = (card: Card, copyNumber: number) => sumWeightsWithCopy(nearest, card, copyNumber) / totalWeight
  return {
    closeness,
    getShare,
    isPlayed: (card, copyNumber) => closeness >= MIN_CLOSENESS && getShare(card, copyNumber) >= MIN_AGREEMENT,
    isOmitted: (card, copyNumber) => closeness >= MIN_CLOSENESS && 1 - getShare(card, copyNumber) >= MIN_AGREEMENT,
  }
}
