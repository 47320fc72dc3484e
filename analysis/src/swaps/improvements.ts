import type { Recommendation } from '@deck/domain/analyses'
import { orderBy } from 'es-toolkit'
import type { DeckStudy } from '../study-deck.ts'
import { measureEdit, passesDirectionCheck } from './confirm.ts'
import { createEditPlanner } from './edit-planner.ts'
import { selectFinalists } from './finalists.ts'
import { raceEdits } from './race.ts'
import { createShortlist } from './shortlist.ts'

/** More than the race takes. The others keep their prior gain, and fill in for a deck with many weak cards. */
const SHORTLIST_SIZE = 48

/** Returns card swaps with a confirmed gain: those that repair a dead card first, then by gain. */
export async function findImprovements(study: DeckStudy, maxCount: number): Promise<Recommendation[]> {
  const { raceRounds, totalGameCount, minConfirmationGameCount } = study.budget
  const planner = createEditPlanner(study)
  const results = await raceEdits(study, createShortlist(planner, SHORTLIST_SIZE), raceRounds)

  study.setStage('confirming')
  const finalists = selectFinalists(planner, results, maxCount)
  // The inverse of a repair brings back a defect, so it is never recommended.
  const hasPassed = await Promise.all(
    finalists.map((finalist) => finalist.isRepair || passesDirectionCheck(study, finalist)),
  )
  const passed = finalists.filter((_, index) => hasPassed[index])
  const remainingGameCount = totalGameCount - study.getPlayedGameCount()
  const gameCount = Math.max(minConfirmationGameCount, Math.floor(remainingGameCount / passed.length))

  const confirmed = await Promise.all(
    passed.map(async ({ isRepair, ...edit }) => {
      const measured = await measureEdit(study, edit, gameCount)
      // That a card does nothing is evidence of its own, so a repair needs only a positive estimate.
      const isConfirmed = measured && (isRepair ? measured.gain : measured.gainRange[0]) > 0
      return isConfirmed ? [{ measured, isRepair }] : []
    }),
  )
  const ranked = orderBy(confirmed.flat(), ['isRepair', ({ measured }) => measured.gain], ['desc', 'desc'])
  return ranked.map(({ measured }) => ({ ...measured, kind: 'improvement' }))
}
