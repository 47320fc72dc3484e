import { getArchetypeDeck } from '@deck/domain/meta'
import { Outcome } from '@deck/sim'
import { NO_RESULTS } from '../../src/evidence/index.ts'
import { countOutcomes } from '../../src/pool/index.ts'
import { meta } from './fixtures.ts'

const LIST_NAMES = [
  'Mega Charizard Y ex / Entei ex',
  'Hoopa ex / Mega Absol ex',
  'Suicune ex / Baxcalibur',
  'Mega Lucario ex / Lucario',
]

/** Four unrelated tier lists. */
export const LISTS = LIST_NAMES.map((archetype) => ({
  archetype,
  ...getArchetypeDeck(meta.archetypes.find(({ name }) => name === archetype)),
}))

export const FIRST_DAY = '2026-11-01'
export const EIGHTH_DAY = '2026-11-08'

/** `a` and `b` are list indices. Each match is an event of its own. */
export function createMatches({ a, b, aWins, bWins, date = FIRST_DAY }) {
  return Array.from({ length: aWins + bWins }, (_, index) => ({
    event: `${date} ${a} ${b} ${index}`,
    date,
    round: 1,
    a,
    b,
    winner: index < aWins ? 'a' : 'b',
    bestOf: 3,
  }))
}

export function createResults(totals, lists = LISTS) {
  return { ...NO_RESULTS, lists, matches: totals.flatMap(createMatches) }
}

export function createOutcomes(winRate, gameCount) {
  return Array(gameCount)
    .fill(Outcome.SecondDeckWins)
    .fill(Outcome.FirstDeckWins, 0, Math.round(winRate * gameCount))
}

/** Stands in for the simulator: the first deck wins the fraction `getWinRate(series)` of each series. */
export function createFakePlayer(getWinRate = () => 0.5) {
  return async (seriesList) =>
    seriesList.map((series) => {
      const outcomes = createOutcomes(getWinRate(series), series.gameCount)
      return { ...countOutcomes(outcomes), outcomes, records: [] }
    })
}
