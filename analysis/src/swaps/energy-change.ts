import type { Recommendation } from '@deck/domain/analyses'
import { suggestEnergyTypes } from '@deck/domain/decks'
import { findNearestList } from '@deck/domain/hints'
import { uniqBy } from 'es-toolkit'
import type { DeckStudy } from '../study-deck.ts'
import { measureEdit, passesDirectionCheck, toRecommendation } from './confirm.ts'
import { isValidEdit } from './edit-deck.ts'
import { raceEdits } from './race.ts'

/** In percentage points. Energy affects every game, so a smaller measured gain is usually noise. */
const MIN_GAIN = 2

/** Tries the types that pay for most attacks, those of the nearest tier list, and the deck's own with one dropped. */
export async function findEnergyChange(study: DeckStudy): Promise<Recommendation | undefined> {
  const { budget, field, catalogue } = study
  const { deck } = study.profile
  const archetypes = field.map(({ archetype }) => archetype)
  const selections = [
    suggestEnergyTypes(deck.cards, catalogue),
    findNearestList(deck, archetypes, catalogue)?.archetype.energyTypes ?? [],
    ...deck.energyTypes.map((dropped) => deck.energyTypes.filter((type) => type !== dropped)),
  ].map((energyTypes) => energyTypes.toSorted())
  const edits = uniqBy(selections, String)
    .filter((energyTypes) => String(energyTypes) !== String(deck.energyTypes))
    .map((energyTypes) => ({ changes: [], energyTypes, priorGain: 0 }))
    .filter((edit) => isValidEdit(deck, edit, catalogue))

  const [best] = await raceEdits(study, edits, budget.raceRounds.slice(0, 1))
  if (!best || best.expectedGain <= 0 || !(await passesDirectionCheck(study, best.edit))) return undefined
  const measured = await measureEdit(study, best.edit, budget.minConfirmationGameCount)
  return measured && measured.gainRange[0] > 0 && measured.gain >= MIN_GAIN
    ? toRecommendation(measured, 'improvement')
    : undefined
}
