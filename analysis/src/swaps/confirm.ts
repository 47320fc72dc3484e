import {
  createFinding,
  type DeckEdit,
  type Finding,
  type Interval,
  type Recommendation,
  type RecommendationKind,
} from '@deck/domain/analyses'
import { mean, meanBy, zipWith } from 'es-toolkit'
import { countRaceGames } from '../budget.ts'
import { deriveSeed, playField, takeGames, type FieldGames } from '../field.ts'
import { explainEdit } from '../findings/swap-reasons.ts'
import { countPointsTaken, createDeckProfile, type DeckProfile } from '../records/deck-profile.ts'
import { toPercentage, toPercentageRange, Z_80 } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { alignDeck, editInPlace, invertEdit, isValidEdit } from './edit-deck.ts'

/** Independent of the analysis seed, so that an edit is not undone by an analysis with another seed. */
const DIRECTION_SEED = deriveSeed(0, 'direction')

export interface MeasuredEdit extends DeckEdit {
  /** In percentage points. */
  gain: number
  gainRange: Interval
  reasons: Finding[]
  /** The games of the edited deck. */
  games: FieldGames
  profile: DeckProfile
  takesMorePoints: boolean
}

export function toRecommendation(
  { games, profile, takesMorePoints, ...measured }: MeasuredEdit,
  kind: RecommendationKind,
): Recommendation {
  return { kind, ...measured }
}

/**
 * Passes for at most one of an edit and its inverse, so that no analysis undoes the advice of another. The two lists
 * play the same games whichever of them is analysed. An edit whose inverse is invalid passes without games.
 */
export async function passesDirectionCheck(study: DeckStudy, edit: DeckEdit): Promise<boolean> {
  const { play, estimator, field, budget, catalogue } = study
  const { deck } = study.profile
  const edited = editInPlace(deck, edit, catalogue)
  if (!isValidEdit(edited, invertEdit(deck, edit), catalogue)) return true

  const schedule = { field, seed: DIRECTION_SEED, gameCount: budget.directionGameCount }
  const [before, after] = await Promise.all([
    playField(play, alignDeck(deck, edited, catalogue), schedule),
    playField(play, alignDeck(edited, deck, catalogue), schedule),
  ])
  return estimator.estimateGain(before, after).value > 0
}

/** Whether the whole 80% range of the change in points taken a game is above 0. */
function takesMorePoints(before: FieldGames, after: FieldGames): boolean {
  const listPoints = ({ opponents }: FieldGames) => opponents.flatMap(({ records }) => records.map(countPointsTaken))
  const differences = zipWith(listPoints(after), listPoints(before), (left, right) => left - right)
  return mean(differences) > Z_80 * Math.sqrt(meanBy(differences, (difference) => difference ** 2) / differences.length)
}

/**
 * Measures `edit` on baseline shuffles that no race has used, so that its gain is free of selection bias.
 * With `previous`, which must have the same `maxGameCount`, the edit is applied to its deck and compared with it.
 * Returns undefined when a card that it adds turns out to be unusable.
 */
export async function measureEdit(
  study: DeckStudy,
  edit: DeckEdit,
  maxGameCount: number,
  previous?: MeasuredEdit,
): Promise<MeasuredEdit | undefined> {
  const { play, estimator, baseline, budget, field, seed, catalogue, usage } = study
  const skippedGameCount = countRaceGames(budget)
  const gameCount = Math.min(skippedGameCount + maxGameCount, budget.fieldGameCount)
  const before = previous?.games ?? takeGames(baseline, gameCount, skippedGameCount)
  const deck = editInPlace(before.deck, edit, catalogue)
  const after = await playField(play, deck, { field, seed, gameCount, skippedGameCount, isRecorded: true })

  const games = after.opponents.flatMap(({ records }) => records)
  const editedProfile = createDeckProfile({ deck, catalogue, games, usage })
  const addedCards = editedProfile.cards.filter(({ card }) => edit.changes.some(({ add }) => add === card.id))
  if (addedCards.some(({ defect }) => defect)) return undefined

  const estimate = estimator.estimateGain(before, after)
  const reasons = explainEdit(edit, study, { before: (previous ?? study).profile, after: editedProfile })
  return {
    changes: edit.changes,
    energyTypes: edit.energyTypes,
    gain: toPercentage(estimate.value, 1),
    gainRange: toPercentageRange(estimate.range),
    reasons: previous ? [...reasons, createFinding('edit_after_repairs', {})] : reasons,
    games: after,
    profile: editedProfile,
    takesMorePoints: takesMorePoints(before, after),
  }
}
