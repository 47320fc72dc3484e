import { maxBy } from 'es-toolkit'
import type { Candidate, EditPlanner } from './edit-planner.ts'
import type { RaceResult } from './race.ts'

/** An edit that is expected to gain less than this would not be confirmed. */
const MIN_EXPECTED_GAIN = 0.003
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

/** Takes the most promising edits that can all be applied together, beginning with repairs. */
export function selectFinalists(planner: EditPlanner, results: RaceResult<Candidate>[], maxCount: number): Candidate[] {
  const finalists: Candidate[] = []
  const isAdded = (cardId: string) => finalists.some(({ changes }) => changes.some(({ add }) => add === cardId))

  while (finalists.length < maxCount) {
    const options = results
      .filter(({ edit }) => !edit.addition.cards.some(({ id }) => isAdded(id)))
      .flatMap((result) => adaptResult(planner, result, finalists) ?? [])
    const repairs = options.filter(({ edit }) => edit.isRepair)
    const best = maxBy(repairs.length > 0 ? repairs : options, ({ expectedGain }) => expectedGain)
    if (!best || (!best.edit.isRepair && best.expectedGain < MIN_EXPECTED_GAIN)) break
    finalists.push(best.edit)
  }
  return finalists
}
