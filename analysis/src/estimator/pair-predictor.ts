import { memoizeByIdentity } from '@deck/domain/cards'
import { zipWith } from 'es-toolkit'
import { createDeckCompleter, type PartialDeck } from '../evidence/index.ts'
import { createRateEstimate, type Estimate } from './estimate.ts'
import { playPairs, type Pair } from './play-pairs.ts'
import { prepareBlend, type EstimatorInputs } from './prepare-blend.ts'
import type { EstimatorWeights } from './weights.ts'

/** Sized so that 5,000 pairs take well under 10 minutes on 2 cores. */
export const GAMES_PER_PAIR = 80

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

  return async (pairs, gameCount = GAMES_PER_PAIR) => {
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
