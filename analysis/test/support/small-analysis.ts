import { createCardUsage } from '../../src/cards/card-usage.ts'
import { createField } from '../../src/field.ts'
import { DEFAULT_BUDGET } from '../../src/index.ts'
import { countOutcomes } from '../../src/pool/index.ts'
import { studyDeck } from '../../src/study-deck.ts'
import { catalogue, charizardArchetype, meta } from './fixtures.ts'

/** A field of five archetypes, so that a few games cover it. */
export const smallData = {
  catalogue,
  meta: { ...meta, version: 'small', archetypes: [...meta.archetypes.slice(0, 4), charizardArchetype] },
}

/** Enough games to reach every step, but too few to rely on their outcomes. */
export const TINY_BUDGET = {
  ...DEFAULT_BUDGET,
  calibrationGameCount: 100,
  totalGameCount: 500,
  fieldGameCount: 80,
  minGamesPerOpponent: 10,
  raceRounds: [
    { candidateCount: 4, totalGameCount: 10 },
    { candidateCount: 2, totalGameCount: 20 },
  ],
  directionGameCount: 10,
  minConfirmationGameCount: 20,
  tradeOff: { candidateCount: 2, selectionGameCount: 10, matchupGameCount: 20, fieldGameCount: 20 },
}

const toEstimate = (value) => ({ value, range: [value - 0.01, value + 0.01] })

function getWinRate({ opponents }) {
  const outcomes = opponents.flatMap((opponent) => opponent.outcomes)
  return countOutcomes(outcomes).wins / outcomes.length
}

/** Returns simulated rates without any correction. */
const rawEstimator = {
  estimateDeck: (games) => ({
    winRate: toEstimate(getWinRate(games)),
    matchups: games.opponents.map((opponent) => toEstimate(getWinRate({ opponents: [opponent] }))),
  }),
  estimateGain: (before, after) => toEstimate(getWinRate(after) - getWinRate(before)),
  predictGain: () => 0,
}

export function createStudy(pool, deck) {
  const context = {
    catalogue,
    field: createField(smallData),
    usage: createCardUsage({ catalogue, meta }),
    estimator: rawEstimator,
    budget: { ...TINY_BUDGET, directionGameCount: 100 },
    seed: 1,
    play: (series) => pool.playSeries({ catalogue, series }),
  }
  return studyDeck(context, deck)
}
