import type { DeckEdit } from '@deck/domain/analyses'
import { intersection, maxBy, uniqBy } from 'es-toolkit'
import { sortDescending } from '../statistics.ts'
import type { Candidate, EditPlanner } from './edit-planner.ts'

const EDITS_PER_ADDITION = 2
/** An edit that is expected to lose more than this is not worth any games. */
const MIN_PRIOR_GAIN = -0.02
// These spread the shortlist over different cards. Each applies once for every listed edit that shares such a card.
const REPEATED_ADDITION_FACTOR = 0.6
const REPEATED_REMOVAL_FACTOR = 0.9

function getEditKey({ changes, energyTypes }: DeckEdit): string {
  return [changes.map(({ remove }) => remove).sort(), changes.map(({ add }) => add).sort(), energyTypes].join('/')
}

function getPriority(candidate: Candidate, shortlist: Candidate[]): number {
  const countRepeats = (side: 'addition' | 'removal') =>
    shortlist.filter((listed) => intersection(listed[side].cards, candidate[side].cards).length > 0).length
  return (
    (candidate.priorGain - MIN_PRIOR_GAIN) *
    REPEATED_ADDITION_FACTOR ** countRepeats('addition') *
    REPEATED_REMOVAL_FACTOR ** countRepeats('removal')
  )
}

/** Chooses up to `maxCount` valid edits without playing a game. */
export function createShortlist(planner: EditPlanner, maxCount: number): Candidate[] {
  const candidates = planner.additions
    .flatMap((addition) => planner.planEdits(addition, [], EDITS_PER_ADDITION))
    .filter(({ priorGain }) => priorGain > MIN_PRIOR_GAIN)
  const ranked = sortDescending(candidates, ({ priorGain }) => priorGain)
  const remaining = new Set(uniqBy(ranked, getEditKey))

  const shortlist: Candidate[] = []
  while (shortlist.length < maxCount) {
    const best = maxBy([...remaining], (candidate) => getPriority(candidate, shortlist))
    if (!best) break
    remaining.delete(best)
    shortlist.push(best)
  }
  return shortlist
}
