import { expect, test } from '@jest/globals'
import { SCRIPTS } from '../src/cards/index.ts'
import { describeEffect } from '../src/wording/index.ts'
import { catalogue, findCard } from './support/catalogue.ts'

const listEffects = (card) =>
  [card.ability?.effect, card.effect, ...card.attacks.map(({ effect }) => effect)].filter(Boolean)
const describeScript = ({ script, parameters }) => describeEffect(SCRIPTS.get(script).createEffect(parameters))
const allEffects = catalogue.cards.flatMap(listEffects)

test.each([
  ['Electabuzz A1-101', 'Flip a coin. Heads: +40 damage. Tails: this Pokémon takes 20 damage.'],
  ['Pikachu ex A1-096', '30 damage per Lightning Pokémon on your Bench.'],
  ['Ludicolo B1-055', '+60 damage if you have exactly 1, 3 or 5 cards in hand.'],
  ['Roserade B2-005', 'Inflict Poison on the defender. Until your next turn, it cannot retreat.'],
  ['Banette A3-075', 'Until your next turn, the opposing Active Pokémon cannot get Energy from the Zone.'],
  ['Manaphy A2-050', '2 of your Benched Pokémon each get 1 Water Energy from the Zone.'],
  ['Dragonair B2b-052', 'This Pokémon gets 1 Water and 1 Lightning Energy from the Zone.'],
  ['Espeon ex A4-083', 'Once on your turn, if this Pokémon is Active: one of your Pokémon heals 30 HP.'],
  ['Sylveon ex A3b-034', 'When played from your hand to evolve (optional): draw 2 new cards.'],
  ['Rocky Helmet', 'When an opposing attack damages the holder, if it is Active: the attacker takes 20 damage.'],
  ['Hiking Trail', 'Works for both players. When your turn ends: draw up to a hand of 3.'],
])('%s reads "%s"', (card, expected) => {
  expect(describeScript(listEffects(findCard(card))[0])).toBe(expected)
})

test('every bundled description is the current wording of its script', () => {
  expect(allEffects.filter((effect) => effect.description !== describeScript(effect))).toEqual([])
})

test('no description has a gap or a value that was not worded', () => {
  const defect = /undefined|false|NaN|\[object|\(this attack\)| {2}| [.,]|\.\.|^[a-z]|[^.]$/
  expect(allEffects.map(describeScript).filter((description) => defect.test(description))).toEqual([])
})
