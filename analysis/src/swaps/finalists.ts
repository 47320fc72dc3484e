import { sortDescending } from '../statistics.ts'
import type { Candidate, EditPlanner } from './edit-planner.ts'
import type { RaceResult } from './race.ts'

/** Prefers the smaller of two similar edits, and rules out a gain too small to confirm. */
const COST_PER_CHANGE = 0.003
/** Exceeds any difference of gains. */
const RANK_PRIORITY = 2
/** Enough for the raced edit to be among them, if it is still possible. */
const PLANS_PER_RESULT = 2

/** Keeps the raced edit if it is compatible with `finalists`, and otherwise gives its addition another removal. */
function adaptResult(
  planner: EditPlanner,
  { edit, expectedGain }: RaceResult<Candidate>,
  finalists: Candidate[],
): RaceResult<Candidate> | undefined {
  const plans = planner.planEdits(edit.addition, finalists, PLANS_PER_RESULT)
  const plan = plans.find(({ removal }) => removal === edit.removal) ?? plans[0]
  return plan && { edit: plan, expectedGain: expectedGain + Math.min(0, plan.priorGain - edit.priorGain) }
}

function getPriority({ edit, expectedGain }: RaceResult<Candidate>): number {
  // A player who has most of a line wants it completed, not removed.
  const rank = edit.isRepair ? 1 + Number(edit.addition.completesLine ?? false) : 0
  return rank * RANK_PRIORITY + expectedGain - COST_PER_CHANGE * edit.changes.length
}

function findNextFinalist(planner: EditPlanner, ranked: RaceResult<Candidate>[], finalists: Candidate[]) {
  const addedIds = finalists.flatMap(({ changes }) => changes.map(({ add }) => add))
  let best: { edit?: Candidate; priority: number } = { priority: 0 }
  for (const result of ranked) {
    // Adapting a result does not raise its expected gain.
    if (getPriority(result) <= best.priority) break
    if (result.edit.addition.cards.some(({ id }) => addedIds.includes(id))) continue
    const adapted = adaptResult(planner, result, finalists)
    if (adapted && getPriority(adapted) > best.priority) best = { edit: adapted.edit, priority: getPriority(adapted) }
  }
  return best.edit
}

/** Takes the most promising edits that can all be applied together, beginning with repairs. */
export function selectFinalists(planner: EditPlanner, results: RaceResult<Candidate>[], maxCount: number): Candidate[] {
  const ranked = sortDescending(results, getPriority)
  const finalists: Candidate[] = []
  while (finalists.length < maxCount) {
    const finalist = findNextFinalist(planner, ranked, finalists)
    if (!finalist) break
    finalists.push(finalist)
  }
  return finalists
}
