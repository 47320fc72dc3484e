import { expect, test } from '@jest/globals'
import { active, pokemon, scenario } from './support/scenario.ts'

test('a turn starts with one card and one Energy', () => {
  const game = scenario().endTurn().attach('Snorlax')
  expect(game.foe.hand).toHaveLength(1)
  expect(game.foe.active.energy).toEqual({ water: 1 })
  expect(game.canAttach).toBe(false)
})

test('unused Energy from the Zone is discarded', () => {
  expect(scenario().endTurn().me.discardedEnergy).toEqual({ water: 1 })
})

test('an empty deck skips the draw and is no loss', () => {
  const game = scenario({ foe: { deck: [] } }).endTurn()
  expect(game.foe.hand).toEqual([])
  expect(game.winner).toBeNull()
})

test('draws beyond ten cards stay in the deck', () => {
  const game = scenario({ me: { hand: ["Professor's Research", ...Array(9).fill('Potion')] } })
  game.play("Professor's Research")
  expect(game.me.hand).toHaveLength(10)
  expect(game.me.deck).toHaveLength(4)
})

test('the game is a tie after turn 30, whatever the points', () => {
  const game = scenario({ me: { points: 2 }, turn: 29 }).endTurn()
  expect(game.winner).toBeNull()
  expect(game.endTurn().winner).toBe('tie')
})

test('one Supporter may be played in a turn', () => {
  const game = scenario({ me: { hand: ['Giovanni', 'Giovanni', 'X Speed'] } }).play('Giovanni')
  expect(game.playableCards).toEqual(['X Speed'])
})

test('the Bench holds three Pokémon', () => {
  const game = scenario({
    me: { bench: ['Squirtle A1-053', 'Squirtle A1-053'], hand: ['Bulbasaur A1-001', 'Bulbasaur A1-001'] },
  })
  expect(game.play('Bulbasaur').playableCards).toEqual([])
})

test('evolving keeps damage, Energy and Tools, and ends Special Conditions', () => {
  const state = { damage: 30, grass: 1, tools: ['Giant Cape'], conditions: ['poisoned'] }
  const game = scenario({ me: { ...active('Bulbasaur A1-001', state), hand: ['Ivysaur A1-002'] } }).play('Ivysaur')
  expect(game.me.active).toMatchObject({
    name: 'Ivysaur',
    damage: 30,
    energy: { grass: 1 },
    tools: ['Giant Cape'],
    conditions: [],
  })
})

test.each([
  [1, []],
  [2, []],
  [3, ['Ivysaur']],
])('on turn %i the playable Evolutions are %j', (turn, expected) => {
  const game = scenario({ me: { ...active('Bulbasaur A1-001'), hand: ['Ivysaur A1-002'] }, turn })
  expect(game.playableCards).toEqual(expected)
})

test('a Pokémon cannot evolve in the turn that it entered play', () => {
  const game = scenario({ me: { hand: ['Bulbasaur A1-001', 'Ivysaur A1-002'] } }).play('Bulbasaur')
  expect(game.playableCards).toEqual([])
  expect(game.endTurn().endTurn().playableCards).toContain('Ivysaur')
})

test('a Pokémon cannot evolve twice in a turn', () => {
  const game = scenario({ me: { ...active('Bulbasaur A1-001'), hand: ['Ivysaur A1-002', 'Venusaur A1-003'] } })
  expect(game.play('Ivysaur').playableCards).toEqual([])
})

test('a retreat discards the Energy that the player picks', () => {
  const game = scenario({ me: { ...active('Bulbasaur A1-001', { grass: 1, water: 1 }), bench: ['Squirtle A1-053'] } })
  game.retreat('Squirtle').choose('water')
  expect(game.me.active.name).toBe('Squirtle')
  expect(game.me.bench[0].energy).toEqual({ grass: 1 })
  expect(game.me.discardedEnergy).toEqual({ water: 1 })
})

test('a player retreats once a turn', () => {
  const game = scenario({ me: { ...active('Chingling B1-109'), bench: [pokemon('Squirtle A1-053', { water: 1 })] } })
  expect(game.retreat('Squirtle').canRetreat).toBe(false)
})

test('a retreat needs its whole cost', () => {
  const game = scenario({ me: { ...active('Snorlax A1-211', { water: 3 }), bench: ['Squirtle A1-053'] } })
  expect(game.canRetreat).toBe(false)
  expect(game.attach('Snorlax').canRetreat).toBe(true)
})

test.each([
  [{ grass: 1, water: 1 }, ['Vine Whip']],
  [{ grass: 2 }, ['Vine Whip']],
  [{ water: 2 }, []],
  [{ grass: 1 }, []],
])('with %j Bulbasaur can use %j', (energy, expected) => {
  expect(scenario({ me: active('Bulbasaur A1-001', energy) }).attacks).toEqual(expected)
})
