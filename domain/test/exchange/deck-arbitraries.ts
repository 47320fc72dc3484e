import fc from 'fast-check'
import { ENERGY_TYPES } from '../../src/cards/index.ts'
import { cleanDeckName, DECK_SIZE } from '../../src/decks/index.ts'
import { catalogue } from '../support/catalogue.ts'

const printingId = fc.constantFrom(...catalogue.printings.map(({ id }) => id))

/** 20 cards of any printings, with 0 to 10 of the entries holding two copies. */
const deckEntries = fc.nat(DECK_SIZE / 2).chain((pairCount) => {
  const entryCount = DECK_SIZE - pairCount
  return fc
    .uniqueArray(printingId, { minLength: entryCount, maxLength: entryCount })
    .map((cardIds) => cardIds.map((cardId, index) => ({ cardId, count: index < pairCount ? 2 : 1 })))
})

export const arbitraryDeck = fc.record({
  name: fc
    .string({ unit: 'grapheme', maxLength: 30 })
    .map((name) => cleanDeckName(name))
    .filter(Boolean),
  cards: deckEntries,
  energyTypes: fc.shuffledSubarray([...ENERGY_TYPES], { minLength: 1, maxLength: 3 }),
})
