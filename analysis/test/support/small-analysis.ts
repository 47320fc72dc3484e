import { DEFAULT_BUDGET } from '../../src/index.ts'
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
