import type { Catalogue } from '@deck/domain/cards'
import type { DeckList } from '@deck/domain/decks'
import { listCopies } from '@deck/domain/hints'
import { zipWith } from 'es-toolkit'
import { createDeckCompleter, findListProblems, getList, type Evidence } from '../evidence/index.ts'
import { getWeightedMean } from '../statistics.ts'
import type { Blend } from './blend.ts'
import { getEdge, MATCH_VARIANCE, toWinRate } from './edge.ts'
import { solveLinearSystem, type Vector } from './linear-algebra.ts'
import { createKernel, createListIndex, sumBySimilarity } from './list-index.ts'

/** The standard deviation of the blend's error in an archetype's strength, which similar lists share. */
const BIAS_DEVIATION = 0.24
const BIAS_KERNEL = createKernel((distance) => BIAS_DEVIATION ** 2 * Math.exp(-distance / 5))
/** A record includes the archetype's variants and earlier weeks, so it never fixes the strength of one list exactly. */
const RECORD_VARIANCE = 0.06 ** 2
/** Enough for the blend to treat a calibrated edge as exact. */
const NOMINAL_GAME_COUNT = 100

/**
 * Compares the blend with the real record of each calibrated list, and returns a function that gives any deck the
 * difference found for similar lists. This removes the bias of a simulator that misplays an archetype.
 */
export function fitRecordCorrection(
  blend: Blend,
  evidence: Evidence,
  catalogue: Catalogue,
): (deck: DeckList) => number {
  const completeDeck = createDeckCompleter(evidence, catalogue)
  const field = (evidence.calibration ?? []).flatMap(({ list, simulatedEdge, wins, losses }) => {
    const deck = completeDeck(getList(evidence.current, list))
    if (findListProblems(deck, catalogue).length > 0) return []
    const copies = listCopies(deck, catalogue)
    return {
      copies,
      rated: blend.rateDeck(deck),
      simulatedEdge,
      realEdge: getEdge(wins, losses),
      weight: wins + losses,
    }
  })

  const errors = field.map(({ rated, simulatedEdge, realEdge, weight }) => {
    const record = {
      wins: NOMINAL_GAME_COUNT * toWinRate(simulatedEdge),
      losses: NOMINAL_GAME_COUNT * toWinRate(-simulatedEdge),
    }
    const matchups = field.map((opponent) => ({ opponent: opponent.rated, weight: opponent.weight, ...record }))
    const estimates = zipWith(matchups, blend.estimateLogits(rated, matchups), (matchup, logit) => ({
      ...matchup,
      logit,
    }))
    return { weight, error: realEdge - getWeightedMean(estimates, ({ logit }) => logit) }
  })
  // The records include wins against rare decks, which raise all of them alike.
  const meanError = getWeightedMean(errors, ({ error }) => error)

  const { locations, locateList } = createListIndex(field)
  const multiplyByCovariance = (vector: Vector) =>
    field.map(({ weight }, index) => {
      return (
        sumBySimilarity(BIAS_KERNEL, locations[index]!, vector) +
        (MATCH_VARIANCE / weight + RECORD_VARIANCE) * vector[index]!
      )
    })
  const dualWeights = solveLinearSystem(
    multiplyByCovariance,
    errors.map(({ error }) => error - meanError),
  )
  return (deck) => sumBySimilarity(BIAS_KERNEL, locateList(listCopies(deck, catalogue)), dualWeights)
}
