import { applyDeckEdit, type DeckEdit } from '@deck/domain/analyses'
import type { Card, Catalogue } from '@deck/domain/cards'
import { findDeckProblems, type DeckList } from '@deck/domain/decks'
import { listCopies, subtractCopies } from '@deck/domain/hints'
import { listDeadCopies } from '../cards/rule-defects.ts'

export function listDeadDeckCopies(deck: DeckList, catalogue: Catalogue): Card[] {
  return listDeadCopies({ copies: listCopies(deck, catalogue), energyTypes: deck.energyTypes }, catalogue)
}

/** Whether `edit` leaves a legal deck with no new dead card. A change of energy alone must not raise their number. */
export function isValidEdit(deck: DeckList, edit: DeckEdit, catalogue: Catalogue): boolean {
  const edited = applyDeckEdit(deck, edit, catalogue)
  if (!edited || findDeckProblems(edited, catalogue).length > 0) return false
  const [deadBefore, deadAfter] = [listDeadDeckCopies(deck, catalogue), listDeadDeckCopies(edited, catalogue)]
  if (edit.changes.length === 0) return deadAfter.length <= deadBefore.length
  return subtractCopies(deadAfter, deadBefore).length === 0
}

export function combineEdits(edits: readonly DeckEdit[]): DeckEdit {
  return {
    changes: edits.flatMap(({ changes }) => changes),
    energyTypes: edits.find(({ energyTypes }) => energyTypes)?.energyTypes ?? null,
  }
}

/** Returns the edit that restores `deck` after `edit`. */
export function invertEdit(deck: DeckList, { changes, energyTypes }: DeckEdit): DeckEdit {
  return {
    changes: changes.map(({ remove, add }) => ({ remove: add, add: remove })),
    energyTypes: energyTypes && deck.energyTypes,
  }
}

/** Puts each added card into the slot of the removed one, so that all other cards are drawn in the same order. */
export function editInPlace(deck: DeckList, edit: DeckEdit, catalogue: Catalogue): DeckList {
  const slots = listCopies(deck, catalogue).map((card) => card.id)
  for (const { remove, add } of edit.changes) slots[slots.lastIndexOf(remove)] = add
  return { cards: slots.map((cardId) => ({ cardId, count: 1 })), energyTypes: edit.energyTypes ?? deck.energyTypes }
}

/** Orders `deck` with the cards that it shares with `other` first. The order does not depend on either input's order. */
export function alignDeck(deck: DeckList, other: DeckList, catalogue: Catalogue): DeckList {
  const copies = listCopies(deck, catalogue)
  const ownCopies = subtractCopies(copies, listCopies(other, catalogue))
  const slots = [subtractCopies(copies, ownCopies), ownCopies].flatMap((cards) => cards.map((card) => card.id).sort())
  return { cards: slots.map((cardId) => ({ cardId, count: 1 })), energyTypes: deck.energyTypes.toSorted() }
}
