import { createFinding, type DeckEdit, type Recommendation } from '@deck/domain/analyses'
import { compact, partition } from 'es-toolkit'
import { sortDescending } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { measureEdit, passesDirectionCheck, toRecommendation, type MeasuredEdit } from './confirm.ts'
import { createEditPlanner } from './edit-planner.ts'
import { selectFinalists } from './finalists.ts'
import { raceEdits } from './race.ts'
import { createShortlist } from './shortlist.ts'

/** More than the race takes. The others fill in for a deck with many weak cards. */
const SHORTLIST_SIZE = 48

/**
 * Measures each repair on top of the earlier ones, because a deck with many dead cards gains little from one alone.
 * That a card does nothing is evidence of its own, so a repair needs only a positive estimate.
 */
async function confirmRepairs(study: DeckStudy, repairs: DeckEdit[], gameCount: number): Promise<MeasuredEdit[]> {
  const confirmed: MeasuredEdit[] = []
  for (const repair of repairs) {
    const measured = await measureEdit(study, repair, gameCount, confirmed.at(-1))
    if (!measured || measured.gain <= 0) continue
    const conditions = confirmed.length > 0 ? [createFinding('edit_after_repairs', {})] : []
    confirmed.push({ ...measured, reasons: [...measured.reasons, ...conditions] })
  }
  return confirmed
}

async function confirmSwaps(study: DeckStudy, swaps: DeckEdit[], gameCount: number): Promise<MeasuredEdit[]> {
  const measured = compact(await Promise.all(swaps.map((swap) => measureEdit(study, swap, gameCount))))
  const confirmed = measured.filter(({ gainRange }) => gainRange[0] > 0)
  return sortDescending(confirmed, ({ gain }) => gain)
}

/** Returns card swaps with a confirmed gain: those that repair a dead card first, then the others by gain. */
export async function findImprovements(study: DeckStudy, maxCount: number): Promise<Recommendation[]> {
  const { raceRounds, totalGameCount, minConfirmationGameCount } = study.budget
  const planner = createEditPlanner(study)
  const results = await raceEdits(study, createShortlist(planner, SHORTLIST_SIZE), raceRounds)

  study.setStage('confirming')
  // The inverse of a repair brings back a defect, so a repair needs no direction check.
  const [repairs, others] = partition(selectFinalists(planner, results, maxCount), ({ isRepair }) => isRepair)
  const hasPassed = await Promise.all(others.map((edit) => passesDirectionCheck(study, edit)))
  const swaps = others.filter((_, index) => hasPassed[index])

  const remainingGameCount = totalGameCount - study.getPlayedGameCount()
  const gameCount = Math.max(minConfirmationGameCount, Math.floor(remainingGameCount / (repairs.length + swaps.length)))
  const confirmed = await Promise.all([
    confirmRepairs(study, repairs, gameCount),
    confirmSwaps(study, swaps, gameCount),
  ])
  return confirmed.flat().map((measured) => toRecommendation(measured, 'improvement'))
}
