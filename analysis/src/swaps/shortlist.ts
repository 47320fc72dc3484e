import type { DeckEdit } from '@deck/domain/analyses'
import { maxBy, pull, uniqBy } from 'es-toolkit'
import { sortDescending } from '../statistics.ts'
import type { Candidate, EditPlanner } from './edit-planner.ts'

const EDITS_PER_ADDITION = 2
/** An edit that is expected to lose more than this is not worth any games. */
const MIN_PRIOR_GAIN = -0.02
// These spread the shortlist over different cards. Each applies once for every listed edit that shares such a card.
const REPEATED_ADDITION_FACTOR = 0.6
const REPEATED_REMOVAL_FACTOR = 0.85

function getEditKey({ changes, energyTypes }: DeckEdit): string {
  return [changes.map(({ remove }) => remove).sort(), changes.map(({ add }) => add).sort(), energyTypes].join('/')
}

function getRepeatFactor(candidate: Candidate, listed: Candidate): number {
  const sharesCard = (side: 'addition' | 'removal') =>
    listed[side].cards.some((card) => candidate[side].cards.includes(card))
  return (sharesCard('addition') ? REPEATED_ADDITION_FACTOR : 1) * (sharesCard('removal') ? REPEATED_REMOVAL_FACTOR : 1)
}

/** Chooses up to `maxCount` valid edits without playing a game. */
export function createShortlist(planner: EditPlanner, maxCount: number): Candidate[] {
  const candidates = planner.additions
    .flatMap((addition) => planner.planEdits(addition, [], EDITS_PER_ADDITION))
    .filter(({ priorGain }) => priorGain > MIN_PRIOR_GAIN)
  const ranked = sortDescending(candidates, ({ priorGain }) => priorGain)
  const remaining = uniqBy(ranked, getEditKey).map((edit) => ({ edit, priority: edit.priorGain - MIN_PRIOR_GAIN }))

  const shortlist: Candidate[] = []
  while (shortlist.length < maxCount) {
    const best = maxBy(remaining, ({ priority }) => priority)
    if (!best) break
    pull(remaining, [best])
    shortlist.push(best.edit)
    for (const entry of remaining) entry.priority *= getRepeatFactor(entry.edit, best.edit)
  }
  return shortlist
}
