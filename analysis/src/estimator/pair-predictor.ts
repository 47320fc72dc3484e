import { memoizeByIdentity } from '@deck/domain/cards'
import { clamp, zipWith } from 'es-toolkit'
import { createDeckCompleter, type PartialDeck } from '../evidence/index.ts'
import { createRateEstimate, type Estimate } from './estimate.ts'
import { playPairs, type Pair } from './play-pairs.ts'
import { prepareBlend, type EstimatorInputs } from './prepare-blend.ts'
import type { EstimatorWeights } from './weights.ts'

/** The games of each of 5,000 pairs, which must fit in 10 minutes on 2 cores. */
export const GAMES_PER_PAIR = 80
/** Fewer pairs share the same total. Beyond this many games, the error against real matchups no longer falls. */
const MAX_GAMES_PER_PAIR = 400
const TOTAL_GAME_COUNT = 5000 * GAMES_PER_PAIR

export function getGamesPerPair(pairCount: number): number {
  // An even count lets each deck go first equally often.
  return clamp(2 * Math.floor(TOTAL_GAME_COUNT / pairCount / 2), GAMES_PER_PAIR, MAX_GAMES_PER_PAIR)
}

export interface PairEstimate extends Estimate {
  /** The variance, in log-odds, behind the range of each deck's win rate against a field. */
  strengthVariances: Pair<number>
}

/** Estimates the chance that `a` wins a decided match, for each pair of legal lists. */
export type PairPredictor = (pairs: readonly Pair<PartialDeck>[], gameCount?: number) => Promise<PairEstimate[]>

export async function preparePairPredictor(
  inputs: EstimatorInputs,
  weights?: EstimatorWeights,
): Promise<PairPredictor> {
  const { catalogue, evidence, play } = inputs
  const blend = await prepareBlend(inputs, weights)
  const completeDeck = memoizeByIdentity(createDeckCompleter(evidence, catalogue))
  const rateDeck = memoizeByIdentity(blend.rateDeck)

  return async (pairs, gameCount = getGamesPerPair(pairs.length)) => {
    const deckPairs = pairs.map(({ a, b }) => ({ a: completeDeck(a), b: completeDeck(b) }))
    return zipWith(deckPairs, await playPairs(play, deckPairs, catalogue, gameCount), (decks, record) => {
      const [a, b] = [rateDeck(decks.a), rateDeck(decks.b)]
      const [logit] = blend.estimateLogits(a, [{ opponent: b, weight: 1, ...record }])
      return {
        ...createRateEstimate(logit!, blend.getMatchupVariance(a, b)),
        strengthVariances: { a: blend.getStrengthVariance(a), b: blend.getStrengthVariance(b) },
      }
    })
  }
}
