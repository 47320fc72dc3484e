import { expect, test } from '@jest/globals'
import { active, scenario } from './support/scenario.ts'

const mewtwo = active('Mewtwo ex A1-129', { psychic: 4 })
const twoBenched = ['Squirtle A1-053', 'Bulbasaur A1-001']

function knockOutBothActive(me, foe) {
  return scenario({
    me: { ...active('Squirtle A1-053', { water: 1, damage: 50 }), ...me },
    foe: { ...active('Charmander A1-033', { damage: 50, tools: ['Rocky Helmet'] }), ...foe },
  }).attack('Water Gun')
}

test.each([
  ['Snorlax A1-211', 1],
  ['Entei ex A4a-010', 2],
  ['Mega Absol ex B1-151', 3],
])('%s is worth %i', (card, points) => {
  const game = scenario({ me: mewtwo, foe: { ...active(card, { damage: 50 }), bench: twoBenched } })
  expect(game.attack('Psydrive').me.points).toBe(points)
})

test('a Knocked Out Pokémon is discarded with everything on it', () => {
  const state = { grass: 2, tools: ['Giant Cape'], under: ['Bulbasaur A1-001'] }
  const game = scenario({ me: mewtwo, foe: { ...active('Ivysaur A1-002', state), bench: twoBenched } }).attack(
    'Psydrive',
  )
  expect(game.foe).toMatchObject({ discard: ['Bulbasaur', 'Giant Cape', 'Ivysaur'], discardedEnergy: { grass: 2 } })
})

test('a knock-out by an Ability counts at once, the owner promotes, and the turn goes on', () => {
  const game = scenario({
    me: active('Greninja A1-089'),
    foe: { ...active('Charmander A1-033', { damage: 40 }), bench: twoBenched },
  })
  game.useAbility('Greninja').choose('Charmander')
  expect([game.me.points, game.decider]).toEqual([1, 'foe'])
  game.choose('Bulbasaur')
  expect([game.foe.active.name, game.decider]).toEqual(['Bulbasaur', 'me'])
})

test('losing an HP bonus can knock a Pokémon out', () => {
  const game = scenario({
    me: { hand: ['Field Blower'] },
    foe: active('Squirtle A1-053', { damage: 60, tools: ['Giant Cape'] }),
  })
  expect(game.play('Field Blower').me.points).toBe(1)
})

test('a player without Pokémon loses', () => {
  expect(scenario({ me: mewtwo }).attack('Psydrive').winner).toBe('me')
})

test('after a double knock-out the attacker promotes first', () => {
  const game = knockOutBothActive({ bench: twoBenched }, { bench: twoBenched })
  expect(game.decider).toBe('me')
  expect(game.choose('Bulbasaur').decider).toBe('foe')
})

test.each([
  ['I reach 3 with no Pokémon left', { points: 2 }, { bench: twoBenched }, 'tie'],
  ['both reach 3 with Pokémon left', { points: 2, bench: twoBenched }, { points: 2, bench: twoBenched }, 'tie'],
  ['both reach 3 and only the opponent has Pokémon', { points: 2 }, { points: 2, bench: twoBenched }, 'foe'],
  ['both boards are empty below 3', {}, {}, 'tie'],
  ['both boards are empty and only I reach 3', { points: 2 }, {}, 'me'],
])('the result when %s', (_situation, me, foe, expected) => {
  expect(knockOutBothActive(me, foe).winner).toBe(expected)
})
