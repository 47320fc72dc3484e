import type { DeckEdit } from '@deck/domain/analyses'
import type { Card } from '@deck/domain/cards'
import { MAX_COPIES_PER_NAME } from '@deck/domain/decks'
import { countCopiesOf, listCopies, subtractCopies } from '@deck/domain/hints'
import { sortBy, sumBy, uniq, zipWith } from 'es-toolkit'
import { findRuleDefect } from '../cards/rule-defects.ts'
import { sortDescending } from '../statistics.ts'
import type { DeckStudy } from '../study-deck.ts'
import { getCopyLimit, listNewCopies, toAdditions, type Addition, type NewCopy } from './additions.ts'
import { combineEdits, editInPlace, isValidEdit, listDeadDeckCopies } from './edit-deck.ts'
import { listPokemonAdditions } from './pokemon-additions.ts'
import { listRemovals, type Removal } from './removals.ts'
import { revertsTechSwap } from './tech-cards.ts'

/** Only this many of the most valuable new copies are tried. */
const NEW_COPY_COUNT = 30

export interface Candidate extends DeckEdit {
  addition: Addition
  removal: Removal
  /** The expected gain before any game is played, as a probability. */
  priorGain: number
  /** The dead cards that the edit makes usable. */
  enabledCards: Card[]
  /** Whether it removes or enables a card that has a defect. */
  isRepair: boolean
}

export interface EditPlanner {
  additions: Addition[]
  /** Returns the most promising edits with `addition` that can be applied both alone and after `earlierEdits`. */
  planEdits(addition: Addition, earlierEdits: readonly Candidate[], maxCount: number): Candidate[]
}

function canMakeRoom({ cards, kind }: Removal, addition: Addition): boolean {
  if (cards.some((card) => addition.cards.includes(card) || card === addition.partnerCard)) return false
  // The empty addition replaces a line, or several Trainers whose single gains are too small to confirm.
  if (addition.cards.length === 0) return kind !== 'copies' || cards.every(({ type }) => type === 'trainer')
  if (kind === 'copies') return cards.length === addition.cards.length
  const isTrainerForLine = kind === 'line_group' && addition.cards[0]?.type === 'trainer'
  return cards.length >= addition.cards.length && !isTrainerForLine
}

/** Pairs the strongest Pokémon of each side, and keeps copies of a card together. */
function createEdit(removal: Removal, addedCards: Card[]): DeckEdit {
  const sortCards = (cards: Card[]) => sortBy(cards, [({ hp }) => -(hp ?? 0), 'id'])
  return {
    changes: zipWith(sortCards(removal.cards), sortCards(addedCards), (removed, added) => ({
      remove: removed.id,
      add: added.id,
    })),
    energyTypes: removal.energyTypes ?? null,
  }
}

/** Whether one of the edits takes out a card that the other puts in or enables, or both change the energy. */
function areInConflict(left: Candidate, right: Candidate): boolean {
  const removesCardOf = (edit: Candidate, other: Candidate) =>
    edit.changes.some(
      ({ remove }) =>
        other.changes.some(({ add }) => add === remove) || other.enabledCards.some(({ id }) => id === remove),
    )
  return removesCardOf(left, right) || removesCardOf(right, left) || Boolean(left.energyTypes && right.energyTypes)
}

export function createEditPlanner(study: DeckStudy): EditPlanner {
  const { deck, copies, cards, catalogue } = study.profile
  const removals = listRemovals(study)
  const newCopies = listNewCopies(study).slice(0, NEW_COPY_COUNT)
  const deadCopies = listDeadDeckCopies(deck, catalogue)

  /** Selects the best single copies for the slots that `addition` leaves free. `currentCopies` has the earlier edits. */
  function selectFillers(addition: Addition, removal: Removal, currentCopies: Card[]): NewCopy[] {
    const edited = {
      copies: [...subtractCopies(currentCopies, removal.cards), ...addition.cards],
      energyTypes: removal.energyTypes ?? deck.energyTypes,
    }
    const fillers: NewCopy[] = []
    for (const newCopy of newCopies) {
      if (addition.cards.length + fillers.length === removal.cards.length) break
      const { card, copyNumber } = newCopy
      const isNextCopy = countCopiesOf(card, edited.copies) === copyNumber - 1 && !removal.cards.includes(card)
      const isWithinLimit = edited.copies.filter(({ name }) => name === card.name).length < MAX_COPIES_PER_NAME
      if (!isNextCopy || !isWithinLimit || findRuleDefect(card, edited, catalogue)) continue
      fillers.push(newCopy)
      edited.copies.push(card)
    }
    return fillers
  }

  function isAllowed(edit: DeckEdit): boolean {
    if (!isValidEdit(deck, edit, catalogue)) return false
    const editedCopies = listCopies(editInPlace(deck, edit, catalogue), catalogue)
    const addedCards = subtractCopies(editedCopies, copies)
    return addedCards.every((card) => countCopiesOf(card, editedCopies) <= getCopyLimit(study, card))
  }

  function createCandidate(addition: Addition, removal: Removal, edit: DeckEdit, value: number): Candidate {
    const edited = editInPlace(deck, edit, catalogue)
    const remainingDead = subtractCopies(deadCopies, removal.cards)
    const enabledCards = uniq(subtractCopies(remainingDead, listDeadDeckCopies(edited, catalogue)))
    const removesDefect = cards.some(({ card, defect }) => defect && removal.cards.includes(card))
    const priorGain = value + study.estimator.predictGain(deck, edited)
    return { ...edit, addition, removal, priorGain, enabledCards, isRepair: removesDefect || enabledCards.length > 0 }
  }

  function planEdits(addition: Addition, earlierEdits: readonly Candidate[], maxCount: number): Candidate[] {
    const currentCopies = listCopies(editInPlace(deck, combineEdits(earlierEdits), catalogue), catalogue)
    const options: Removal[] = addition.replacedCards
      ? [{ cards: addition.replacedCards, value: 0, kind: 'copies' }]
      : removals.filter((removal) => canMakeRoom(removal, addition))
    const plans = options.map((removal) => {
      const fillers = selectFillers(addition, removal, currentCopies)
      const value = addition.value + sumBy(fillers, (filler) => filler.value) - removal.value
      return { removal, value, addedCards: [...addition.cards, ...fillers.map(({ card }) => card)] }
    })

    const candidates: Candidate[] = []
    for (const { removal, value, addedCards } of sortDescending(plans, (plan) => plan.value)) {
      if (candidates.length === maxCount) break
      if (addedCards.length < removal.cards.length) continue
      const edit = createEdit(removal, addedCards)
      if (!isAllowed(edit) || revertsTechSwap(study, edit)) continue
      if (earlierEdits.length > 0 && !isAllowed(combineEdits([...earlierEdits, edit]))) continue
      const candidate = createCandidate(addition, removal, edit, value)
      if (!earlierEdits.some((earlier) => areInConflict(earlier, candidate))) candidates.push(candidate)
    }
    return candidates
  }

  return { additions: [{ cards: [], value: 0 }, ...toAdditions(newCopies), ...listPokemonAdditions(study)], planEdits }
}
