import type { DeckEdit } from '@deck/domain/analyses'
import { medianBy } from 'es-toolkit'
import type { RaceRound } from '../budget.ts'
import type { Estimate } from '../estimator/index.ts'
import { concatenateGames, playField, takeGames } from '../field.ts'
import { sortDescending, Z_80 } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { editInPlace } from './edit-deck.ts'

/** The standard deviation of a true gain around `priorGain`, for each changed copy. */
const PRIOR_ERROR_PER_CHANGE = 0.012
const ENERGY_CHANGE_PRIOR_ERROR = 0.1
const UNRACED_PRIOR_FACTOR = 0.5

interface Entrant extends DeckEdit {
  priorGain: number
}

export interface RaceResult<Edit> {
  edit: Edit
  expectedGain: number
}

/** Returns the posterior mean of the gain. */
function combineWithPrior({ priorGain, changes, energyTypes }: Entrant, { value, range }: Estimate): number {
  const measurementVariance = ((range[1] - range[0]) / (2 * Z_80)) ** 2
  const priorVariance = (PRIOR_ERROR_PER_CHANGE * changes.length + (energyTypes ? ENERGY_CHANGE_PRIOR_ERROR : 0)) ** 2
  return priorGain + ((value - priorGain) * priorVariance) / (priorVariance + measurementVariance)
}

/**
 * Successive halving: the edits replay the baseline's first shuffles, and only the best of each round play on.
 * Returns every edit, best first.
 */
export async function raceEdits<Edit extends Entrant>(
  study: DeckStudy,
  edits: readonly Edit[],
  rounds: readonly RaceRound[],
): Promise<RaceResult<Edit>[]> {
  const { play, estimator, baseline, field, seed, catalogue } = study
  const racedCount = rounds[0]?.candidateCount
  let standings = edits.slice(0, racedCount).map((edit) => {
    const games = { ...takeGames(baseline, 0), deck: editInPlace(baseline.deck, edit, catalogue) }
    return { edit, games, expectedGain: edit.priorGain }
  })

  let skippedGameCount = 0
  for (const { candidateCount, totalGameCount } of rounds) {
    const schedule = { field, seed, gameCount: totalGameCount, skippedGameCount }
    const baselineGames = takeGames(baseline, totalGameCount)
    const measured = await Promise.all(
      standings.slice(0, candidateCount).map(async ({ edit, games: earlierGames }) => {
        const games = concatenateGames(earlierGames, await playField(play, earlierGames.deck, schedule))
        return { edit, games, expectedGain: combineWithPrior(edit, estimator.estimateGain(baselineGames, games)) }
      }),
    )
    standings = [...sortDescending(measured, ({ expectedGain }) => expectedGain), ...standings.slice(candidateCount)]
    skippedGameCount = totalGameCount
  }

  // Prior gains are optimistic, so an edit without games does not rank above a typical raced one.
  const medianGain = medianBy(standings, ({ expectedGain }) => expectedGain)
  const unraced = edits
    .slice(racedCount)
    .map((edit) => ({ edit, expectedGain: Math.min(UNRACED_PRIOR_FACTOR * edit.priorGain, medianGain) }))
  return sortDescending([...standings, ...unraced], ({ expectedGain }) => expectedGain)
}
