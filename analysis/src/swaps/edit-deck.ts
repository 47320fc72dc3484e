import { applyDeckEdit, type DeckEdit } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { countCopies, findDeckProblems, type DeckList } from '@deck/domain/decks'
import { listCopies, listDistinctCards, subtractCopies } from '../deck-cards.ts'
import { listStrandedCards } from '../deck-structure.ts'
import type { ShortlistContext } from './swap-context.ts'

/** Whether `edit` leaves a legal deck of allowed cards, in which no further Evolution lacks an earlier stage. */
export function isValidEdit(
  { profile: { deck, catalogue }, allowedCopies }: ShortlistContext,
  edit: DeckEdit,
): boolean {
  const edited = applyDeckEdit(deck, edit, catalogue)
  if (!edited || findDeckProblems(edited, catalogue).length > 0) return false

  const isAllowed = (cardId: string) =>
    !allowedCopies || countCopies(edited.cards, cardId, catalogue) <= (allowedCopies[cardId] ?? 0)
  const listStranded = (list: DeckList) => listStrandedCards(listDistinctCards(list, catalogue), catalogue)
  const newlyStranded = subtractCopies(listStranded(edited), listStranded(deck))
  return newlyStranded.length === 0 && edit.changes.every(({ add }) => isAllowed(add))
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
