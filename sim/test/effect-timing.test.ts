import { expect, test } from '@jest/globals'
import { attackWith, BULBASAUR, DRAGONITE, flipCoins, SQUIRTLE } from './support/card-scenarios.ts'
import { findCard } from './support/catalogue.ts'
import { active, pokemon, scenario } from './support/scenario.ts'

test('Quick-Grow Extract cannot evolve a Pokémon that evolved this turn', () => {
  const me = { active: BULBASAUR, hand: ['Ivysaur A1-002', 'Quick-Grow Extract'], deck: ['Venusaur ex A1-004'] }
  expect(scenario({ me }).play('Ivysaur').playableCards).toEqual([])
})

test('Quick-Grow Extract evolves a Pokémon that evolved in an earlier turn', () => {
  const me = {
    ...active('Ivysaur A1-002', { under: [BULBASAUR] }),
    hand: ['Quick-Grow Extract'],
    deck: ['Venusaur ex A1-004'],
  }
  expect(scenario({ me }).play('Quick-Grow Extract').me.active.name).toBe('Venusaur ex')
})

test("Budew removes Druddigon's Ability before it can react", () => {
  expect(attackWith('Budew B3-013', { foe: { active: 'Druddigon A1a-056' } }).me.active.damage).toBe(0)
})

test('Budew does not stop the reaction of Rocky Helmet', () => {
  const foe = active('Druddigon A1a-056', { tools: ['Rocky Helmet'] })
  expect(attackWith('Budew B3-013', { foe }).me.active.damage).toBe(20)
})

test("Budew's own damage is still reduced by the Ability that it removes", () => {
  expect(attackWith('Budew B3-013', { foe: { active: 'Armarouge ex B2a-020' } }).foe.active.damage).toBe(0)
})

test('a Poliwrath that Celebi returns to the hand does not react', () => {
  const foe = active('Poliwrath A1-061', { under: ['Poliwag A1-059', 'Poliwhirl A1-060'] })
  expect(attackWith('Celebi A4a-006', { foe }).me.active.damage).toBe(0)
})

test('a Pyukumuku that Grapploct switches out is not Knocked Out in the Active Spot', () => {
  const game = attackWith('Grapploct A1-163', { foe: { active: 'Pyukumuku A3-054', bench: [SQUIRTLE] } })
  expect([game.me.points, game.me.active.damage]).toEqual([1, 0])
})

test('return damage that an attack set up ends when Grapploct switches its holder out', () => {
  const game = attackWith('Alolan Sandslash A3-039', {
    me: { bench: [SQUIRTLE] },
    foe: active('Grapploct A1-163', { fighting: 3 }),
  })
  expect(game.attack('Knock Back').foe.active.damage).toBe(20)
})

test("Soothing Shore heals before the opponent's delayed damage", () => {
  const foe = { ...active(BULBASAUR, { water: 1 }), bench: [SQUIRTLE], stadium: 'Soothing Shore' }
  expect(attackWith('Meowscarada ex B2a-003', { foe }).choose('Bulbasaur').endTurn().me.points).toBe(1)
})

test("Will decides the coin that Magnezone's attack imposes", () => {
  const foe = { ...active('Snorlax A1-211', { water: 4 }), hand: ['Will'] }
  expect(attackWith('Magnezone B1a-026', { foe }).play('Will').attack('Rollout').me.active.damage).toBe(70)
})

test("Will decides the coin of an Ability that reacts to its owner's attack", () => {
  const me = { ...active('Zapdos A1-103', { lightning: 3 }), bench: ['Togekiss A4-080'], hand: ['Will'] }
  expect(scenario({ me }).play('Will').attack('Raging Thunder').me.bench[0].damage).toBe(0)
})

test('Will does not decide the coin of an Ability at Checkup', () => {
  const me = {
    ...active('Dusknoir B1-105', { damage: findCard('Dusknoir B1-105').hp - 10, conditions: ['poisoned'] }),
    bench: [SQUIRTLE],
    hand: ['Will'],
  }
  expect(scenario({ me }).play('Will').endTurn(flipCoins('T')).foe.points).toBe(1)
})

test("Heavy Helmet reduces Galarian Stunfisk's damage on a retreat", () => {
  const foe = { ...active('Snorlax A1-211', { water: 4 }), bench: [pokemon(DRAGONITE, { tools: ['Heavy Helmet'] })] }
  expect(attackWith('Galarian Stunfisk B2-117', { foe }).retreat('Dragonite').foe.active.damage).toBe(20)
})

test('Garchomp cannot discard to draw from an empty deck', () => {
  expect(scenario({ me: { active: 'Garchomp A2-123', hand: ['Potion'], deck: [] } }).usableAbilities).toEqual([])
})
