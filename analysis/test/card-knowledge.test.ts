import { listCardsNamed } from '@deck/domain/hints'
import { getArchetypeDeck } from '@deck/domain/meta'
import { expect, test } from '@jest/globals'
import { listRoles } from '../src/cards/card-roles.ts'
import { ratePokemon } from '../src/cards/pokemon-rating.ts'
import { findRuleDefect } from '../src/cards/rule-defects.ts'
import { listDeadDeckCopies } from '../src/swaps/edit-deck.ts'
import { catalogue, meta } from './support/fixtures.ts'

const getCardNamed = (name) => listCardsNamed(name, catalogue)[0]

function findDefect(name, otherNames) {
  const copies = [name, ...otherNames].map(getCardNamed)
  return findRuleDefect(copies[0], { copies, energyTypes: ['fire'] }, catalogue)
}

test.each([
  ["Professor's Research", ['draw']],
  ['Misty', ['energy']],
  ['Sabrina', ['gust']],
  ['Red Card', ['handDisruption']],
  ['Pokémon Center Lady', ['healing', 'cure']],
  ['Greninja', ['benchDamage']],
  ['Hand Scope', []],
])('the script of %s gives it the roles %j', (name, expectedRoles) => {
  expect(listRoles(getCardNamed(name))).toEqual(expectedRoles)
})

test.each([
  ['Blaine', 'missing_target', 'Magmar'],
  ['Leaf Cape', 'missing_target', 'Bulbasaur'],
  ['Rare Candy', 'missing_target', 'Charizard'],
  ['Training Area', 'missing_target', 'Charmeleon'],
  ['Will', 'missing_target', 'Moltres ex'],
  ['Helix Fossil', 'missing_evolution', 'Omanyte'],
  ['Raticate', 'missing_stage', 'Rattata'],
])('%s has the defect %s until the deck has %s', (name, expectedDefect, partnerName) => {
  expect([findDefect(name, ['Charmander']), findDefect(name, ['Charmander', partnerName])]).toEqual([
    expectedDefect,
    null,
  ])
})

test('a whole line of another type lacks energy', () => {
  expect(findDefect('Squirtle', ['Wartortle'])).toBe('missing_energy')
})

test('no tier list has a dead card', () => {
  expect(meta.archetypes.flatMap((archetype) => listDeadDeckCopies(getArchetypeDeck(archetype), catalogue))).toEqual([])
})

test('every Pokémon has a finite rating', () => {
  expect(catalogue.cards.filter((card) => !Number.isFinite(ratePokemon(card, ['fire'])))).toEqual([])
})
