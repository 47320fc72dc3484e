import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addCopy,
  applyCardSwaps,
  cleanDeckName,
  countCards,
  findAddCardRefusal,
  findDeckProblems,
  removeCopy,
  suggestEnergyTypes,
} from '../../src/decks/index.ts'
import { catalogue, createEntries } from '../support/catalogue.ts'

function listProblemCodes(cards, energyTypes = ['fire']) {
  return findDeckProblems({ cards, energyTypes }, catalogue).map((problem) => problem.code)
}

describe('deck rules', () => {
  const tenPairs = catalogue.cards.slice(0, 10).map((card) => ({ cardId: card.id, count: 2 }))

  test('20 cards with a Basic Pokémon and an energy type are legal', () => {
    expect(listProblemCodes(tenPairs)).toEqual([])
  })

  test('19 cards are not', () => {
    expect(listProblemCodes(removeCopy(tenPairs, 'A1-001', catalogue))).toEqual(['wrong_card_count'])
  })

  test.each([[[]], [['grass', 'fire', 'water', 'metal']]])('the energy %j is not', (energyTypes) => {
    expect(listProblemCodes(tenPairs, energyTypes)).toEqual(['wrong_energy_count'])
  })

  test('a Fossil is not a Basic Pokémon', () => {
    expect(listProblemCodes(createEntries({ 'A1-218': 2 }))).toContain('no_basic_pokemon')
  })
})

describe('editing', () => {
  test('different cards with one name share the copy limit', () => {
    expect(findAddCardRefusal(createEntries({ 'A1-206': 2 }), 'A4-134', catalogue)).toBe('copy_limit')
  })

  test('permitted additions never exceed the deck size or the copy limit', () => {
    const cardIds = catalogue.printings.slice(215, 280).map((printing) => printing.id)
    const property = fc.property(fc.array(fc.constantFrom(...cardIds), { minLength: 40 }), (addedIds) => {
      let entries = []
      for (const cardId of addedIds) {
        if (!findAddCardRefusal(entries, cardId, catalogue)) entries = addCopy(entries, cardId, catalogue)
      }
      return countCards(entries) <= 20 && !listProblemCodes(entries).includes('too_many_copies')
    })
    fc.assert(property, { seed: 1 })
  })

  test('a swap removes any printing of the named card', () => {
    const entries = applyCardSwaps(createEntries({ 'A1-272': 2 }), [{ remove: 'A1-225', add: 'A2-150' }], catalogue)
    expect(entries).toEqual(createEntries({ 'A1-272': 1, 'A2-150': 1 }))
  })

  test('a swap does not apply once its card has left the deck', () => {
    expect(applyCardSwaps([], [{ remove: 'A1-225', add: 'A2-150' }], catalogue)).toBeNull()
  })

  test('truncating a name does not split a surrogate pair', () => {
    expect(cleanDeckName('abc🔥', 4)).toBe('abc')
  })

  test('an unpaired surrogate is removed from a name', () => {
    expect(cleanDeckName('\udc00abc🔥')).toBe('abc🔥')
  })
})

describe('suggested energy', () => {
  test.each([
    ['a Dragon gets the types of its attack cost', { 'A1-183': 2, 'A1-185': 2 }, ['water', 'lightning']],
    ['a Pokémon played for its Ability adds no type', { 'A1-129': 2, 'A1-087': 2, 'A1-089': 2 }, ['psychic']],
    ['a Pokémon that charges itself adds no type', { 'A2b-035': 2, 'A2-110': 2 }, ['darkness']],
    [
      'an Evolution keeps the Energy that its earlier stage charged',
      { 'A2-051': 2, 'A1-098': 2, 'A2-053': 2, 'A2-111': 2 },
      ['metal'],
    ],
    ['a deck that only charges itself still gets its own type', { 'A2b-035': 2 }, ['psychic']],
    ['copies beyond the limit are ignored', { 'A2b-035': 1e9 }, ['psychic']],
    ['Colorless costs still get one type', { 'A1-211': 2 }, ['grass']],
  ])('%s', (_title, countsByCardId, expectedTypes) => {
    expect(suggestEnergyTypes(createEntries(countsByCardId), catalogue)).toEqual(expectedTypes)
  })
})
