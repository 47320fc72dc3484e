import type { DeckEdit, Recommendation } from '@deck/domain/analyses'
import { clamp, compact, partition, sumBy } from 'es-toolkit'
import { sortDescending, toPercentage } from '../statistics.ts'
import { isWeakDeck, type DeckStudy } from '../study-deck.ts'
import { measureEdit, passesDirectionCheck, toRecommendation, type MeasuredEdit } from './confirm.ts'
import { createEditPlanner } from './edit-planner.ts'
import { selectFinalists } from './finalists.ts'
import { raceEdits } from './race.ts'
import { createShortlist } from './shortlist.ts'

/** More than the race takes. The others fill in for a deck with many weak cards. */
const SHORTLIST_SIZE = 48
/** In percentage points. */
const MIN_WEAK_DECK_GAIN = 0.5

/**
 * Measures each repair on top of the earlier ones, because a deck with many dead cards gains little from one alone.
 * That a card does nothing is evidence of its own, so a repair needs only a positive estimate.
 */
async function confirmRepairs(study: DeckStudy, repairs: DeckEdit[], gameCount: number): Promise<MeasuredEdit[]> {
  const confirmed: MeasuredEdit[] = []
  for (const repair of repairs) {
    const measured = await measureEdit(study, repair, gameCount, confirmed.at(-1))
    if (measured && measured.gain > 0) confirmed.push(measured)
  }
  return confirmed
}

async function confirmSwaps(
  study: DeckStudy,
  swaps: DeckEdit[],
  gameCount: number,
  previous?: MeasuredEdit,
): Promise<Recommendation[]> {
  const measured = compact(await Promise.all(swaps.map((swap) => measureEdit(study, swap, gameCount, previous))))
  const gainers = sortDescending(measured, ({ gain }) => gain).filter(({ gain }) => gain > 0)
  // A weak deck wins too few games to show a gain, so the points that it takes count as evidence too.
  const helpsWeakDeck = (swap: MeasuredEdit) => swap.takesMorePoints && swap.gain >= MIN_WEAK_DECK_GAIN
  const confirmed = gainers.filter((swap) => swap.gainRange[0] > 0 || (isWeakDeck(study) && helpsWeakDeck(swap)))
  if (confirmed.length > 0 || !isWeakDeck(study)) return confirmed.map((swap) => toRecommendation(swap, 'improvement'))
  return gainers.slice(0, 1).map((swap) => toRecommendation(swap, 'trade_off'))
}

/** Returns card swaps with a confirmed gain: those that repair a dead card first, then the others by gain. */
export async function findImprovements(study: DeckStudy, maxCount: number): Promise<Recommendation[]> {
  const { raceRounds, totalGameCount, directionGameCount, minConfirmationGameCount } = study.budget
  const countRemainingGames = () => totalGameCount - study.getPlayedGameCount()
  const planner = createEditPlanner(study)
  const results = await raceEdits(study, createShortlist(planner, SHORTLIST_SIZE), raceRounds)

  study.setStage('confirming')
  const affordableCount = Math.floor(countRemainingGames() / (2 * directionGameCount + minConfirmationGameCount))
  const finalists = selectFinalists(planner, results, clamp(affordableCount, 1, maxCount))
  // The inverse of a repair brings back a defect, so a repair needs no direction check.
  const [repairs, others] = partition(finalists, ({ isRepair }) => isRepair)
  const hasPassed = await Promise.all(others.map((edit) => passesDirectionCheck(study, edit)))
  const swaps = others.filter((_, index) => hasPassed[index])

  const gameCount = Math.max(
    minConfirmationGameCount,
    Math.floor(countRemainingGames() / (repairs.length + swaps.length)),
  )
  const confirmedRepairs = await confirmRepairs(study, repairs, gameCount)
  // A deck that hardly wins before its repairs shows no other gain without them.
  const isBroken = sumBy(confirmedRepairs, ({ gain }) => gain) > toPercentage(study.profile.winRate)
  const confirmedSwaps = await confirmSwaps(study, swaps, gameCount, isBroken ? confirmedRepairs.at(-1) : undefined)
  return [...confirmedRepairs.map((repair) => toRecommendation(repair, 'improvement')), ...confirmedSwaps]
}
