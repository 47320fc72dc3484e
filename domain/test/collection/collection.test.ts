import { expect, test } from '@jest/globals'
import {
  findMissingCards,
  getCollectionTotals,
  getPlayableCopies,
  mergeCollection,
} from '../../src/collection/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

test.each([
  ['A3b-034', 'A3b-081'],
  ['A2b-069', 'B2a-089'],
])('one %s and one %s satisfy a deck that needs two', (cardId, otherPrintingId) => {
  const collection = { [cardId]: 1, [otherPrintingId]: 1 }
  expect(findMissingCards(collection, createEntries({ [cardId]: 2 }), catalogue)).toEqual([])
})

test('one owned copy counts once for a deck that lists two printings', () => {
  const entries = createEntries({ 'A3b-034': 1, 'A3b-081': 1 })
  expect(findMissingCards({ 'A3b-081': 1 }, entries, catalogue)).toEqual([{ cardId: 'A3b-034', count: 1 }])
})

test("a change to one printing keeps the counts of the card's other printings", () => {
  expect(mergeCollection({ 'A2b-069': 2 }, { 'B2a-089': 1 })).toEqual({ 'A2b-069': 2, 'B2a-089': 1 })
})

test('totals omit ids that the catalogue does not list', () => {
  expect(getCollectionTotals({ 'A1-001': 3, 'Z9-001': 5 }, catalogue)).toEqual({ printingCount: 1, copyCount: 3 })
})

test('playable copies pool the printings of a card, up to two', () => {
  expect(getPlayableCopies({ 'A3b-034': 1, 'A3b-081': 4, 'A1-227': 1 }, catalogue)).toEqual({
    'A3b-034': 2,
    'A1-001': 1,
  })
})
