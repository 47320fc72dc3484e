import { expect, test } from '@jest/globals'
import { active, scenario } from './support/scenario.ts'

const createSquirtle = (...conditions) => ({
  ...active('Squirtle A1-053', { water: 1, conditions }),
  bench: ['Bulbasaur A1-001'],
})

test('Poison does 10 at the Checkup of both turns', () => {
  expect(
    scenario({ me: createSquirtle('poisoned') })
      .endTurn()
      .endTurn().me.active.damage,
  ).toBe(20)
})

test('Burn does 20 before its coin, and ends on heads', () => {
  const game = scenario({ me: createSquirtle('burned') })
  expect(game.endTurn({ coins: ['tails'] }).me.active).toMatchObject({ damage: 20, conditions: ['burned'] })
  expect(game.endTurn({ coins: ['heads'] }).me.active).toMatchObject({ damage: 40, conditions: [] })
})

test.each(['asleep', 'paralyzed'])('a Pokémon that is %s can neither attack nor retreat', (condition) => {
  const game = scenario({ me: createSquirtle(condition) })
  expect([game.attacks, game.canRetreat]).toEqual([[], false])
})

test.each([
  ['heads', []],
  ['tails', ['asleep']],
])('the Sleep coin on %s leaves %j', (coin, expected) => {
  const game = scenario({ me: active('Igglybuff A4a-059') }).attack('Sleepy Lullaby', { coins: [coin] })
  expect(game.foe.active.conditions).toEqual(expected)
})

test("Paralysis lasts through its owner's next turn", () => {
  const game = scenario({ me: active('Helioptile B1a-028', { lightning: 1 }) })
  expect(game.attack('Thunder Shock', { coins: ['heads'] }).foe.active.conditions).toEqual(['paralyzed'])
  expect(game.endTurn().foe.active.conditions).toEqual([])
})

test('Confusion on tails ends the turn without any damage', () => {
  const game = scenario({ me: createSquirtle('confused') }).attack('Water Gun', { coins: ['tails'] })
  expect([game.me.active.damage, game.foe.active.damage, game.decider]).toEqual([0, 0, 'foe'])
})

test('Confusion replaces Sleep and stacks with Poison', () => {
  const game = scenario({ me: active('Ralts B2-063', { psychic: 1 }), foe: createSquirtle('asleep', 'poisoned') })
  expect(game.attack('Confuse Ray').foe.active.conditions).toEqual(['poisoned', 'confused'])
})

test('moving to the Bench ends Special Conditions', () => {
  expect(scenario({ me: createSquirtle('poisoned', 'confused') }).retreat('Bulbasaur').me.bench[0].conditions).toEqual(
    [],
  )
})

test('Teal Mask Ogerpon ex cures a Pokémon as soon as it has Energy', () => {
  const game = scenario({
    me: { ...active('Snorlax A1-211', { conditions: ['asleep'] }), bench: ['Teal Mask Ogerpon ex B2-017'] },
  })
  expect(game.attach('Snorlax').me.active.conditions).toEqual([])
})

test("Darkrai's end-of-turn damage comes before the Sleep coin", () => {
  const game = scenario({ me: { ...active('Igglybuff A4a-059'), bench: ['Darkrai B2b-040'] } })
  expect(game.attack('Sleepy Lullaby', { coins: ['heads'] }).foe.active.damage).toBe(10 + 20)
})
