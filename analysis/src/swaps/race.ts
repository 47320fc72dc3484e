import { union } from 'es-toolkit'
import type { Estimate } from '../estimator/index.ts'
import { concatenateGames, playField, takeGames, type FieldGames } from '../field.ts'
import { sortDescending, Z_80 } from '../statistics.ts'
import { editInPlace, isValidEdit } from './edit-deck.ts'
import { createShortlist, sharesCard, type Candidate } from './shortlist.ts'
import type { SwapContext } from './swap-context.ts'

/** The standard deviation of a true gain around `Candidate.priorGain`. */
const PRIOR_ERROR = 0.012
/** Widens the prior for a large measured gain, because the shortlist foresees few of them. */
const RELATIVE_PRIOR_ERROR = 0.5

export interface RaceEntrant extends Candidate {
  games: FieldGames
  expectedGain: number
}

/** Returns the posterior mean of the gain. */
function combineWithPrior(priorGain: number, { value, range: [low, high] }: Estimate): number {
  const measurementVariance = ((high - low) / (2 * Z_80)) ** 2
  const priorVariance = PRIOR_ERROR ** 2 + (RELATIVE_PRIOR_ERROR * (value - priorGain)) ** 2
  return priorGain + ((value - priorGain) * priorVariance) / (priorVariance + measurementVariance)
}

/** Whether a player could apply `edit` after all of `selected`, without undoing or repeating any of them. */
function isCompatible(context: SwapContext, selected: Candidate[], edit: Candidate): boolean {
  if (selected.some((other) => other.isEnergyRepair || edit.isEnergyRepair)) return false
  const isRepeat = selected.some((other) => sharesCard(other, edit, 'add') || (other.energyTypes && edit.energyTypes))
  const changes = [...selected, edit].flatMap((other) => other.changes)
  const isReversal = changes.some(({ add }) => changes.some(({ remove }) => remove === add))
  return !isRepeat && !isReversal && isValidEdit(context, { changes, energyTypes: null })
}

/** Takes the best entrants that can all be applied together. `ranked` is sorted, best first. */
function selectFinalists(context: SwapContext, ranked: RaceEntrant[]): RaceEntrant[] {
  const finalists: RaceEntrant[] = []
  for (const entrant of ranked) {
    if (finalists.length === context.budget.finalistCount) break
    if (isCompatible(context, finalists, entrant)) finalists.push(entrant)
  }
  return finalists
}

/** Successive halving: the shortlisted edits replay the baseline's shuffles, and each round drops the weakest. */
export async function raceCandidates(context: SwapContext): Promise<RaceEntrant[]> {
  const { play, estimator, budget, baseline, field, seed, profile } = context
  let ranked = createShortlist(context, budget.raceRounds[0].candidateCount).map((candidate): RaceEntrant => {
    const deck = editInPlace(baseline.deck, candidate, profile.catalogue)
    return { ...candidate, games: { ...takeGames(baseline, 0), deck }, expectedGain: candidate.priorGain }
  })

  let skippedGameCount = 0
  for (const { candidateCount, totalGameCount } of budget.raceRounds) {
    const schedule = { field, seed, gameCount: totalGameCount, skippedGameCount }
    const baselineGames = takeGames(baseline, totalGameCount)
    const entrants = union(selectFinalists(context, ranked), ranked).slice(0, candidateCount)
    const measured = await Promise.all(
      entrants.map(async (entrant) => {
        const games = concatenateGames(entrant.games, await playField(play, entrant.games.deck, schedule))
        const gain = estimator.estimateGain(baselineGames, games)
        return { ...entrant, games, expectedGain: combineWithPrior(entrant.priorGain, gain) }
      }),
    )
    ranked = sortDescending(measured, ({ expectedGain }) => expectedGain)
    skippedGameCount = totalGameCount
  }
  return selectFinalists(context, ranked)
}
