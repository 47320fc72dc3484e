import type { Catalogue } from '@deck/domain/cards'
import { PRIOR_MATCH_COUNT } from '@deck/domain/meta'
import type { DeckList } from '@deck/domain/decks'
import { zipWith } from 'es-toolkit'
import type { FieldGames, OpponentGames } from '../field.ts'
import { countOutcomes } from '../pool/series.ts'
import { toLogit, toProbability, Z_80 } from '../statistics.ts'
import type { CalibratedOpponent } from './calibration.ts'
import { correctUntestedStrength, correctVariantDifference } from './corrections.ts'
import type { DeckEstimate, Estimate, Estimator } from './estimator.ts'
import { findReference, getRealStrength, type Reference } from './reference.ts'
import { getPairedStandardError, getSimulatedWinRate } from './simulated-rates.ts'

const MIN_EVIDENCE_SIMILARITY = 0.25

/** The fraction of a simulated matchup effect that is expected in real matches. */
const MATCHUP_SLOPE = 0.5
/** Games at the expected rate that are added to each simulated matchup. */
const MATCHUP_PRIOR_GAME_COUNT = 20

// Standard deviations of the model's error, in logits.
const TESTED_LIST_ERROR = 0.08
const UNTESTED_LIST_ERROR = 0.25
const MATCHUP_ERROR = 0.25
/** The standard deviation of the model's error in a gain, as a probability. */
const GAIN_ERROR = 0.004
const RELATIVE_GAIN_ERROR = 0.25

interface DeckStrength {
  simulated: number
  real: number
  error: number
}

function createWinRateEstimate(logit: number, error: number): Estimate {
  const margin = Z_80 * error
  return { value: toProbability(logit), range: [toProbability(logit - margin), toProbability(logit + margin)] }
}

function createGainEstimate(value: number, samplingError: number): Estimate {
  const margin = Z_80 * Math.hypot(samplingError, GAIN_ERROR, RELATIVE_GAIN_ERROR * value)
  return { value, range: [Math.max(-1, value - margin), Math.min(1, value + margin)] }
}

/** Blends two readings of a deck by its similarity: as a variant of `reference`, and as an untested list. */
function correctStrength(simulatedStrength: number, reference: Reference): number {
  const simulatedDifference = simulatedStrength - reference.simulatedStrength
  const asVariant = reference.realStrength + correctVariantDifference(simulatedDifference, reference.unprovenCopyCount)
  return reference.similarity * asVariant + (1 - reference.similarity) * correctUntestedStrength(simulatedStrength)
}

/** Returns the derivative of the corrected win rate with respect to the simulated one. */
function getCorrectionSlope(simulatedStrength: number, reference: Reference): number {
  const [low, high] = [simulatedStrength - 0.05, simulatedStrength + 0.05]
  const rise = toProbability(correctStrength(high, reference)) - toProbability(correctStrength(low, reference))
  return rise / (toProbability(high) - toProbability(low))
}

function getStrengthError({ similarity, matchCount }: Reference): number {
  // The logit of a rate near 50% over n matches has a variance of 4 / n.
  const testedVariance = 4 / (matchCount + PRIOR_MATCH_COUNT) + TESTED_LIST_ERROR ** 2
  return Math.sqrt(similarity * testedVariance + (1 - similarity) * UNTESTED_LIST_ERROR ** 2)
}

/** A Bradley-Terry model on real strengths, plus part of what simulated strengths leave unexplained in the matchup. */
function estimateMatchup(strength: DeckStrength, opponent: CalibratedOpponent, games: OpponentGames): Estimate {
  const { wins, losses } = countOutcomes(games.outcomes)
  const expectedLogit = strength.simulated - opponent.simulatedStrength
  const priorWins = MATCHUP_PRIOR_GAME_COUNT * toProbability(expectedLogit)
  const matchupEffect = toLogit((wins + priorWins) / (wins + losses + MATCHUP_PRIOR_GAME_COUNT)) - expectedLogit
  const logit = strength.real - getRealStrength(opponent.archetype) + MATCHUP_SLOPE * matchupEffect
  return createWinRateEstimate(logit, Math.hypot(strength.error, MATCHUP_ERROR))
}

/** Returns an estimator whose evidence is each archetype's overall tournament record. */
export function createArchetypeEstimator(field: readonly CalibratedOpponent[], catalogue: Catalogue): Estimator {
  function rateDeck(games: FieldGames): DeckStrength & { reference: Reference } {
    const reference = findReference(games.deck, field, catalogue)
    const simulated = toLogit(getSimulatedWinRate(games))
    return { reference, simulated, real: correctStrength(simulated, reference), error: getStrengthError(reference) }
  }

  function estimateDeck(games: FieldGames): DeckEstimate {
    const strength = rateDeck(games)
    const { archetype, sharedCardCount, matchCount, similarity } = strength.reference
    const hasEvidence = similarity >= MIN_EVIDENCE_SIMILARITY && matchCount > 0
    return {
      winRate: createWinRateEstimate(strength.real, strength.error),
      matchups: zipWith(field, games.opponents, (opponent, played) => estimateMatchup(strength, opponent, played)),
      evidence: hasEvidence ? { archetype, sharedCardCount, matchCount } : null,
    }
  }

  function estimateGain(before: FieldGames, after: FieldGames): Estimate {
    const [from, to] = [rateDeck(before), rateDeck(after)]
    const slope =
      (getCorrectionSlope(from.simulated, from.reference) + getCorrectionSlope(to.simulated, to.reference)) / 2
    const gain = toProbability(to.real) - toProbability(from.real)
    return createGainEstimate(gain, slope * getPairedStandardError(before, after))
  }

  function estimateMatchupGain(before: FieldGames, after: FieldGames): Estimate {
    const simulatedGain = getSimulatedWinRate(after) - getSimulatedWinRate(before)
    return createGainEstimate(MATCHUP_SLOPE * simulatedGain, MATCHUP_SLOPE * getPairedStandardError(before, after))
  }

  function predictWinRate(deck: DeckList): number {
    const reference = findReference(deck, field, catalogue)
    return toProbability(correctStrength(reference.simulatedStrength, reference))
  }

  const predictGain = (deck: DeckList, edited: DeckList) => predictWinRate(edited) - predictWinRate(deck)

  return { estimateDeck, predictGain, estimateGain, estimateMatchupGain }
}
