import type { Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { getAdjustedWinRate, getArchetypeDeck, type Archetype } from '@deck/domain/meta'
import { sumBy } from 'es-toolkit'
import { listCopies, subtractCopies } from '../deck-cards.ts'
import { listDeadCopies } from '../cards/rule-defects.ts'
import { compareDecks } from '../similarity.ts'
import { getRatio, getWeightedMean, toLogit } from '../statistics.ts'
import type { CalibratedOpponent } from './calibration.ts'

/** Sharpens the similarity weights, so that only near twins of the nearest archetype are pooled with it. */
const POOLING_EXPONENT = 4

/** The pooled tournament record of the archetypes that are closest to a deck. */
export interface Reference {
  archetype: Archetype
  similarity: number
  sharedCardCount: number
  /** The deck's copies that no tournament list plays, or that lack an earlier stage. */
  unprovenCopyCount: number
  matchCount: number
  realStrength: number
  simulatedStrength: number
}

export function getRealStrength(record: { wins: number; losses: number }): number {
  return toLogit(getAdjustedWinRate(record) / 100)
}

function countUnprovenCopies(
  deck: DeckList,
  nearest: Archetype,
  field: readonly CalibratedOpponent[],
  catalogue: Catalogue,
): number {
  const copies = listCopies(deck, catalogue)
  const provenCards = new Set(field.flatMap(({ archetype }) => listCopies(getArchetypeDeck(archetype), catalogue)))
  const deadCopies = listDeadCopies({ copies, energyTypes: deck.energyTypes }, catalogue)
  const extraCopies = subtractCopies(copies, listCopies(getArchetypeDeck(nearest), catalogue))
  return extraCopies.filter((card) => !provenCards.has(card) || deadCopies.includes(card)).length
}

export function findReference(deck: DeckList, field: readonly CalibratedOpponent[], catalogue: Catalogue): Reference {
  const neighbors = field.map((opponent) => ({
    ...opponent,
    ...compareDecks(deck, getArchetypeDeck(opponent.archetype), catalogue),
  }))
  const nearest = neighbors.reduce((best, neighbor) => (neighbor.similarity > best.similarity ? neighbor : best))
  const pooled = neighbors.map(({ archetype, similarity, simulatedStrength }) => {
    const closeness = getRatio(similarity, nearest.similarity) ** POOLING_EXPONENT
    const weight = closeness * Math.max(1, archetype.matchCount)
    return { weight, simulatedStrength, wins: closeness * archetype.wins, losses: closeness * archetype.losses }
  })
  const record = { wins: sumBy(pooled, ({ wins }) => wins), losses: sumBy(pooled, ({ losses }) => losses) }
  return {
    archetype: nearest.archetype,
    similarity: nearest.similarity,
    sharedCardCount: nearest.sharedCardCount,
    unprovenCopyCount: countUnprovenCopies(deck, nearest.archetype, field, catalogue),
    matchCount: Math.round(record.wins + record.losses),
    realStrength: getRealStrength(record),
    simulatedStrength: getWeightedMean(pooled, ({ simulatedStrength }) => simulatedStrength),
  }
}
