import { expect, test } from '@jest/globals'
import { alignDeck, editInPlace, isValidEdit } from '../src/swaps/edit-deck.ts'
import {
  BLASTOISE,
  catalogue,
  charizardDeck,
  CHARMANDER,
  createEdit,
  POKE_BALL,
  REPEL,
  swapCards,
  X_SPEED,
} from './support/fixtures.ts'

const listSlots = (deck) => deck.cards.flatMap(({ cardId, count }) => Array(count).fill(cardId))
const listChangedSlots = (before, after) => listSlots(after).filter((id, slot) => id !== listSlots(before)[slot])

test('a swap of one Trainer is valid', () => {
  expect(isValidEdit(charizardDeck, createEdit([REPEL, X_SPEED]), catalogue)).toBe(true)
})

test.each([
  ['adds a third copy', createEdit([REPEL, POKE_BALL])],
  ['adds an Evolution without its earlier stages', createEdit([REPEL, BLASTOISE])],
  ['removes the last copy of an earlier stage', createEdit([CHARMANDER, X_SPEED], [CHARMANDER, X_SPEED])],
])('an edit that %s is invalid', (_, edit) => {
  expect(isValidEdit(charizardDeck, edit, catalogue)).toBe(false)
})

test('editInPlace changes only the slot of the removed card', () => {
  const edited = editInPlace(charizardDeck, createEdit([REPEL, X_SPEED]), catalogue)
  expect(listChangedSlots(charizardDeck, edited)).toEqual([X_SPEED])
})

test('aligned decks differ only in the slot of the swapped card', () => {
  const variant = swapCards(charizardDeck, [REPEL, X_SPEED])
  const [before, after] = [alignDeck(charizardDeck, variant, catalogue), alignDeck(variant, charizardDeck, catalogue)]
  expect(listChangedSlots(before, after)).toEqual([X_SPEED])
})
