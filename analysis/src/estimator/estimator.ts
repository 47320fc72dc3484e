import { memoizeByIdentity, type Catalogue } from '@deck/domain/cards'
import { getDeckKey, type DeckList } from '@deck/domain/decks'
import { findNearestList } from '@deck/domain/hints'
import { getArchetypeDeck, type Archetype } from '@deck/domain/meta'
import { Outcome } from '@deck/sim'
import { mean, meanBy, sumBy, zipWith } from 'es-toolkit'
import type { FieldGames, Opponent } from '../field.ts'
import { countOutcomes } from '../pool/series.ts'
import { getWeightedMean, toLogit, toProbability, Z_80 } from '../statistics.ts'
import type { Blend, Matchup } from './blend.ts'
import { getEdge } from './edge.ts'
import { createRateEstimate, type Estimate } from './estimate.ts'
import type { RatedDeck } from './evidence-model.ts'

/** Fewer matches than this are not named as the basis of an estimate. */
const MIN_BASIS_MATCH_COUNT = 30
/** The standard deviation of the model's error in a gain, as a fraction of the gain. */
const RELATIVE_GAIN_ERROR = 0.35
/** Even matches that are added to the pooled record of the tier list. */
const FIELD_PRIOR_MATCH_COUNT = 1000
/** The change of a simulated win rate over which the slope of the estimate is measured. */
const SLOPE_STEP = 0.02

const SCORE_BY_OUTCOME = { [Outcome.FirstDeckWins]: 1, [Outcome.SecondDeckWins]: 0, [Outcome.Tie]: 0.5 }

export interface DeckEstimate {
  /** The chance of winning a decided match against the tournament field. */
  winRate: Estimate
  /** The chance against each opponent, in field order. */
  matchups: Estimate[]
  /** Null when no tournament list is close to the deck. */
  evidence: { archetype: Archetype; sharedCardCount: number; matchCount: number } | null
}

/** Converts simulated games against a field into predictions of real matches. */
export interface Estimator {
  estimateDeck(games: FieldGames): DeckEstimate
  /** Estimates the change of the win rate against the opponents played. Both decks must have played the same schedule. */
  estimateGain(before: FieldGames, after: FieldGames): Estimate
  /** The gain against the field that is predicted without any game. */
  predictGain(deck: DeckList, edited: DeckList): number
}

/** Returns the standard error of the difference of two win rates that were measured on the same shuffles. */
function getPairedStandardError(before: FieldGames, after: FieldGames): number {
  const listScores = ({ opponents }: FieldGames) =>
    opponents.flatMap(({ outcomes }) => outcomes.map((outcome) => SCORE_BY_OUTCOME[outcome]))
  const differences = zipWith(listScores(after), listScores(before), (left, right) => left - right)
  const meanDifference = mean(differences)
  return Math.sqrt(meanBy(differences, (difference) => (difference - meanDifference) ** 2) / differences.length)
}

function shiftWinRate({ wins, losses, ...matchup }: Matchup, change: number): Matchup {
  return { ...matchup, wins: wins + change * (wins + losses), losses: losses - change * (wins + losses) }
}

export function createEstimator(blend: Blend, field: readonly Opponent[], catalogue: Catalogue): Estimator {
  const archetypes = field.map(({ archetype }) => archetype)
  const rateDeck = memoizeByIdentity(blend.rateDeck)
  const rateArchetype = memoizeByIdentity((archetype: Archetype) => blend.rateDeck(getArchetypeDeck(archetype)))
  // The real field also holds rare, weaker decks, which is why the tier list as a whole wins more than half.
  const unlistedDecksLogit = getEdge(
    FIELD_PRIOR_MATCH_COUNT / 2 + sumBy(archetypes, ({ wins }) => wins),
    FIELD_PRIOR_MATCH_COUNT / 2 + sumBy(archetypes, ({ losses }) => losses),
  )

  function listMatchups({ opponents }: FieldGames): Matchup[] {
    return opponents.map(({ archetype, weight, outcomes }) => ({
      opponent: rateArchetype(archetype),
      weight,
      ...countOutcomes(outcomes),
    }))
  }

  function getMeanWinRate(deck: RatedDeck, matchups: Matchup[]): number {
    const rows = zipWith(matchups, blend.estimateLogits(deck, matchups), ({ weight }, logit) => ({ weight, logit }))
    return getWeightedMean(rows, ({ logit }) => toProbability(logit + unlistedDecksLogit))
  }

  function findBasis(deck: DeckList): DeckEstimate['evidence'] {
    const { matchCount, defectSeverity } = rateDeck(deck)
    const nearest = findNearestList(deck, archetypes, catalogue)
    if (!nearest || matchCount < MIN_BASIS_MATCH_COUNT || defectSeverity > 0.5) return null
    // The same cards with other energy are a different deck.
    if (!nearest.archetype.energyTypes.some((type) => deck.energyTypes.includes(type))) return null
    return {
      archetype: nearest.archetype,
      sharedCardCount: nearest.sharedCardCount,
      matchCount: Math.round(matchCount),
    }
  }

  function estimateDeck(games: FieldGames): DeckEstimate {
    const [deck, matchups] = [rateDeck(games.deck), listMatchups(games)]
    const deckKey = getDeckKey(games.deck, catalogue)
    // The deck's departure from its prediction would otherwise tilt a match against the same list.
    const logits = zipWith(games.opponents, blend.estimateLogits(deck, matchups), ({ archetype }, logit) =>
      getDeckKey(getArchetypeDeck(archetype), catalogue) === deckKey ? 0 : logit,
    )
    return {
      winRate: createRateEstimate(toLogit(getMeanWinRate(deck, matchups)), blend.getStrengthVariance(deck)),
      matchups: zipWith(matchups, logits, ({ opponent }, logit) =>
        createRateEstimate(logit, blend.getMatchupVariance(deck, opponent)),
      ),
      evidence: findBasis(games.deck),
    }
  }

  /** `slope` is the derivative of the estimate with respect to the simulated win rate. */
  function measureWinRate(games: FieldGames): { winRate: number; error: number; slope: number } {
    const [deck, matchups] = [rateDeck(games.deck), listMatchups(games)]
    const winRate = getMeanWinRate(deck, matchups)
    const shiftedMatchups = matchups.map((matchup) => shiftWinRate(matchup, SLOPE_STEP))
    const error = winRate * (1 - winRate) * Math.sqrt(blend.getStrengthVariance(deck))
    return { winRate, error, slope: (getMeanWinRate(deck, shiftedMatchups) - winRate) / SLOPE_STEP }
  }

  function estimateGain(before: FieldGames, after: FieldGames): Estimate {
    const [from, to] = [measureWinRate(before), measureWinRate(after)]
    const value = to.winRate - from.winRate
    const samplingError = ((from.slope + to.slope) / 2) * getPairedStandardError(before, after)
    const modelError = Math.min(RELATIVE_GAIN_ERROR * Math.abs(value), Math.hypot(from.error, to.error))
    const margin = Z_80 * Math.hypot(samplingError, modelError)
    return { value, range: [Math.max(-1, value - margin), Math.min(1, value + margin)] }
  }

  const unplayedMatchups = field.map(({ archetype, weight }) => ({
    opponent: rateArchetype(archetype),
    weight,
    wins: 0,
    losses: 0,
  }))
  const predictWinRate = memoizeByIdentity((deck: DeckList) => getMeanWinRate(rateDeck(deck), unplayedMatchups))

  return { estimateDeck, estimateGain, predictGain: (deck, edited) => predictWinRate(edited) - predictWinRate(deck) }
}
