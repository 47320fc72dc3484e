import { expect, test } from '@jest/globals'
import { createCatalogue, searchCards } from '../../src/cards/index.ts'
import { catalogue } from '../support/catalogue.ts'

const searchNames = (search) => searchCards(search, catalogue).map(({ card }) => card.name)

test.each([
  ['poke ball', 'Poké Ball'],
  ['POKEBALL', 'Poké Ball'],
  ['flabebe', 'Flabébé'],
  ['farfetchd', "Farfetch'd"],
  ['professor’s re', "Professor's Research"],
  ['nidoran♂', 'Nidoran♂'],
  ['red', 'Red'],
  ['glurak', 'Charizard'],
  ['리자몽', 'Charizard'],
  ['crimson storm', 'Charizard ex'],
  ['rocket mewtwo', "Team Rocket's Mewtwo"],
])('%j ranks %s first', (query, expectedName) => {
  expect(searchNames({ query })[0]).toBe(expectedName)
})

test('effect descriptions are searched', () => {
  const effect = { script: null, parameters: {}, description: 'Heal 20 damage.' }
  const potionCatalogue = createCatalogue({ ...catalogue, cards: [{ ...catalogue.findCard('P-A-001'), effect }] })
  expect(searchCards({ query: 'heal 20' }, potionCatalogue)).toHaveLength(1)
})

test('an empty search lists each playable card once', () => {
  expect(searchCards({}, catalogue)).toHaveLength(catalogue.cards.length)
})

test('grouping by printing lists every printing', () => {
  expect(searchCards({ groupBy: 'printing' }, catalogue)).toHaveLength(catalogue.printings.length)
})

test('filters combine and return the printing that matches them', () => {
  const results = searchCards({ setCode: 'A1', type: 'fire', rarity: 'crown' }, catalogue)
  expect(results.map(({ printing }) => printing.id)).toEqual(['A1-284'])
})

test('the type filter matches the second type of a dual-type Pokémon', () => {
  const card = catalogue.cards.find(({ secondEnergyType }) => secondEnergyType)
  expect(searchCards({ type: card.secondEnergyType }, catalogue).map((result) => result.card.id)).toContain(card.id)
})
