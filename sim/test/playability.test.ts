import { expect, test } from '@jest/globals'
import { active, scenario } from './support/scenario.ts'

const claydol = { active: 'Claydol A3a-031' }
const HEALING_CARDS = ['Potion', 'Pokémon Center Lady', 'Whitney', 'Sweet Honey']

test('no healing card is playable for damage alone while Claydol forbids healing', () => {
  const me = { ...active('Miltank A4a-062', { damage: 30 }), hand: HEALING_CARDS }
  expect(scenario({ me, foe: claydol }).playableCards).toEqual([])
})

test('a healing card that also cures is playable for a Special Condition while Claydol forbids healing', () => {
  const me = { ...active('Miltank A4a-062', { damage: 30, conditions: ['confused'] }), hand: HEALING_CARDS }
  expect(scenario({ me, foe: claydol }).playableCards).toEqual(['Pokémon Center Lady', 'Whitney'])
})

test("Iono is playable for the opponent's hand alone", () => {
  expect(scenario({ me: { hand: ['Iono'], deck: [] }, foe: { hand: ['Potion'] } }).playableCards).toEqual(['Iono'])
})
