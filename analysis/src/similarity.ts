import type { Card, Catalogue } from '@deck/domain/cards'
import { DECK_SIZE, type DeckList } from '@deck/domain/decks'
import { intersection, sumBy, union } from 'es-toolkit'
import { listCopies, subtractCopies } from './deck-cards.ts'

/** Pokémon define a deck, whereas most decks share their Trainers. */
const DISTANCE_BY_CARD_TYPE = { pokemon: 1.5, trainer: 0.7 }
/** The distance at which similarity falls to 1/e. */
const DISTANCE_SCALE = 6

export interface DeckComparison {
  /** 1 for identical lists, near 0 for unrelated ones. */
  similarity: number
  sharedCardCount: number
}

/** Returns the Jaccard index of the energy types that some attack of `cards` costs. Other types are interchangeable. */
function compareEnergy(left: DeckList, right: DeckList, cards: Card[]): number {
  const costTypes = new Set(cards.flatMap((card) => card.attacks.flatMap((attack) => attack.cost)))
  const classifyTypes = ({ energyTypes }: DeckList) => [
    ...new Set(energyTypes.map((type) => (costTypes.has(type) ? type : 'colorless'))),
  ]
  const [leftTypes, rightTypes] = [classifyTypes(left), classifyTypes(right)]
  return intersection(leftTypes, rightTypes).length / union(leftTypes, rightTypes).length
}

export function compareDecks(left: DeckList, right: DeckList, catalogue: Catalogue): DeckComparison {
  const leftCopies = listCopies(left, catalogue)
  const rightCopies = listCopies(right, catalogue)
  const leftOnly = subtractCopies(leftCopies, rightCopies)
  const rightOnly = subtractCopies(rightCopies, leftCopies)
  const distance = sumBy([...leftOnly, ...rightOnly], (card) => DISTANCE_BY_CARD_TYPE[card.type]) / 2
  const cardSimilarity = Math.exp(-((distance / DISTANCE_SCALE) ** 2))
  return {
    similarity: cardSimilarity * compareEnergy(left, right, [...leftCopies, ...rightOnly]),
    sharedCardCount: DECK_SIZE - leftOnly.length,
  }
}
