import type { DeckEdit } from '@deck/domain/analyses'
import { suggestEnergyTypes } from '@deck/domain/decks'
import { maxBy, sumBy, uniqBy, zipWith } from 'es-toolkit'
import { listPayableAttacks } from '../deck-structure.ts'
import { sortDescending } from '../statistics.ts'
import { listAdditions, type Addition } from './additions.ts'
import { createCardUsage } from './card-usage.ts'
import { isValidEdit } from './edit-deck.ts'
import { listRemovals, type Removal } from './removals.ts'
import type { ShortlistContext } from './swap-context.ts'

const REMOVAL_CHOICES_PER_ADDITION = 8
const ENERGY_CHANGE_GAIN = 0.03
const ENERGY_REPAIR_GAIN = 0.2
/** Each removed copy is worth about this much in an average deck. */
const REMOVAL_COST = 0.012
/** Spread the shortlist over different cards. Each applies for every shortlisted edit that shares such a card. */
const REPEATED_ADDITION_PENALTY = 0.008
const REPEATED_REMOVAL_PENALTY = 0.002

export interface Candidate extends DeckEdit {
  /** The expected gain before any game is played, as a probability. */
  priorGain: number
  /** Whether it lets cards attack that could not. Other edits are measured without it, so none is offered with it. */
  isEnergyRepair?: boolean
}

export function sharesCard(left: DeckEdit, right: DeckEdit, side: 'add' | 'remove'): boolean {
  return left.changes.some((change) => right.changes.some((other) => other[side] === change[side]))
}

function listRemovalChoices({ cards, replacedCard }: Addition, removals: Removal[]): Removal[][] {
  // An upgrade takes over the role of the card that it replaces, so nothing is lost by the removal.
  if (replacedCard) {
    const isRemovable = removals.some(({ card }) => card === replacedCard)
    return isRemovable ? [cards.map(() => ({ card: replacedCard, priorGain: REMOVAL_COST }))] : []
  }
  const others = removals.filter(({ card }) => !cards.includes(card))
  if (cards.length === 1) return others.map((removal) => [removal])
  return others.flatMap((first, index) => others.slice(index).map((second) => [first, second]))
}

function listSwaps(context: ShortlistContext): Candidate[] {
  const usage = createCardUsage(context)
  const removals = sortDescending(listRemovals(context.profile, usage), ({ priorGain }) => priorGain)
  return listAdditions(context, usage).flatMap((addition) => {
    const swaps = listRemovalChoices(addition, removals).map((choice) => ({
      changes: zipWith(choice, addition.cards, (removal, card) => ({ remove: removal.card.id, add: card.id })),
      energyTypes: null,
      priorGain: addition.priorGain + sumBy(choice, ({ priorGain }) => priorGain - REMOVAL_COST),
    }))
    return sortDescending(swaps, ({ priorGain }) => priorGain)
      .slice(0, REMOVAL_CHOICES_PER_ADDITION)
      .filter((swap) => isValidEdit(context, swap))
  })
}

/** Lists the selection that pays for most attacks, and each selection with one type fewer. */
function listEnergyChanges({ profile: { deck, cards, catalogue } }: ShortlistContext): Candidate[] {
  const selections = [
    suggestEnergyTypes(deck.cards, catalogue),
    ...deck.energyTypes.map((dropped) => deck.energyTypes.filter((type) => type !== dropped)),
  ].map((energyTypes) => energyTypes.toSorted())

  return uniqBy(selections, String)
    .filter((energyTypes) => energyTypes.length > 0 && String(energyTypes) !== String(deck.energyTypes))
    .map((energyTypes) => {
      const isEnergyRepair = cards.some(
        ({ card, defect }) => defect === 'missing_energy' && listPayableAttacks(card, energyTypes).length > 0,
      )
      return {
        changes: [],
        energyTypes,
        isEnergyRepair,
        priorGain: isEnergyRepair ? ENERGY_REPAIR_GAIN : ENERGY_CHANGE_GAIN,
      }
    })
}

function getEditKey({ changes, energyTypes }: DeckEdit): string {
  return [changes.map(({ remove }) => remove).sort(), changes.map(({ add }) => add).sort(), energyTypes].join('/')
}

/** Chooses up to `maxCount` valid edits without playing a game. */
export function createShortlist(context: ShortlistContext, maxCount: number): Candidate[] {
  const remaining = new Set(uniqBy(listSwaps(context), getEditKey))
  const shortlist = listEnergyChanges(context)
  const getPenalty = (candidate: Candidate, listed: Candidate) =>
    (sharesCard(candidate, listed, 'add') ? REPEATED_ADDITION_PENALTY : 0) +
    (sharesCard(candidate, listed, 'remove') ? REPEATED_REMOVAL_PENALTY : 0)

  while (shortlist.length < maxCount) {
    const best = maxBy(
      [...remaining],
      (candidate) => candidate.priorGain - sumBy(shortlist, (listed) => getPenalty(candidate, listed)),
    )
    if (!best) break
    remaining.delete(best)
    shortlist.push(best)
  }
  return shortlist
}
