import { expect, test } from '@jest/globals'
import { active, pokemon, scenario } from '../support/scenario.ts'

test('Triple Slap does 20 for each heads', () => {
  const game = scenario({ me: active('Shuckle ex A4-021', { grass: 1 }) })
  expect(game.attack('Triple Slap', { coins: ['heads', 'tails', 'heads'] }).foe.active.damage).toBe(40)
})

test.each([
  [{ fire: 3 }, 60],
  [{ fire: 3, water: 1 }, 60],
  [{ fire: 4 }, 120],
])('Blazing Beatdown with %j does %i', (energy, expected) => {
  expect(scenario({ me: active('Entei ex A4a-010', energy) }).attack('Blazing Beatdown').foe.active.damage).toBe(
    expected,
  )
})

test('Mega Burst counts only the Fire and Lightning Energy that it discards', () => {
  const game = scenario({
    me: active('Mega Rayquaza ex B4-120', { fire: 2, lightning: 1, grass: 1 }),
    foe: active('Venusaur A1-003'),
  })
  game.attack('Mega Burst')
  expect([game.foe.active.damage, game.me.active.energy]).toEqual([150, { grass: 1 }])
})

test('Glittering Gift charges two different Benched Pokémon', () => {
  const bench = ['Squirtle A1-053', 'Bulbasaur A1-001', 'Charmander A1-033']
  const game = scenario({ me: { ...active('Carbink B3b-031', { psychic: 1 }), bench } })
  expect(game.attack('Glittering Gift').choose('Squirtle').options).toEqual(['Bulbasaur', 'Charmander'])
  expect(game.choose('Charmander').me.bench.map(({ energy }) => energy)).toEqual([{ psychic: 1 }, {}, { psychic: 1 }])
})

test('Secret Guidance distributes one Energy for each heads', () => {
  const game = scenario({
    me: { ...active('Mew ex C1-057', { psychic: 1 }), bench: ['Ralts B2-063', 'Mewtwo ex A1-129'] },
  })
  game
    .attack('Secret Guidance', { coins: ['heads', 'heads', 'heads'] })
    .choose('Ralts')
    .choose('Mewtwo ex')
    .choose('Mewtwo ex')
  expect(game.me.bench.map(({ energy }) => energy)).toEqual([{ psychic: 1 }, { psychic: 2 }])
})

test.each([
  ['accept', 140, []],
  ['decline', 70, ['Bulbasaur']],
])('Chase Order when the player chooses to %s', (answer, damage, bench) => {
  const game = scenario({ me: { ...active('Vespiquen ex B4-011', { grass: 2 }), bench: ['Bulbasaur A1-001'] } })
  game.attack('Chase Order')[answer]()
  expect([game.foe.active.damage, game.me.bench.map(({ name }) => name), game.foe.points]).toEqual([damage, bench, 0])
})

test('Corner blocks retreat for one turn', () => {
  const game = scenario({
    me: active('Arbok A1-165', { darkness: 2 }),
    foe: { ...active('Snorlax A1-211', { water: 4 }), bench: ['Squirtle A1-053'] },
  })
  expect(game.attack('Corner').canRetreat).toBe(false)
  expect(game.endTurn().endTurn().canRetreat).toBe(true)
})

test('evolving ends the effect of Corner', () => {
  const foe = { ...active('Bulbasaur A1-001', { grass: 2 }), bench: ['Squirtle A1-053'], hand: ['Ivysaur A1-002'] }
  expect(
    scenario({ me: active('Arbok A1-165', { darkness: 2 }), foe })
      .attack('Corner')
      .play('Ivysaur').canRetreat,
  ).toBe(true)
})

test('Jingly Noise locks Items and Fossils, and not Tools', () => {
  const game = scenario({
    me: active('Chingling B1-109'),
    foe: { hand: ['X Speed', 'Helix Fossil', 'Giant Cape'], deck: [] },
  })
  expect(game.attack('Jingly Noise').playableCards).toEqual(['Giant Cape'])
})

test("after Mirror Shot, tails cancels the defender's attack", () => {
  const game = scenario({
    me: active('Magnezone B1a-026', { lightning: 3 }),
    foe: active('Snorlax A1-211', { water: 4 }),
  })
  expect(game.attack('Mirror Shot').attack('Rollout', { coins: ['tails'] }).me.active.damage).toBe(0)
})

test('Darkness Claw discards the Supporter that the attacker picks', () => {
  const game = scenario({
    me: active('Mega Absol ex B1-151', { darkness: 2 }),
    foe: { hand: ['Sabrina', 'Cyrus', 'Potion'] },
  })
  expect(game.attack('Darkness Claw').options).toEqual(['Sabrina', 'Cyrus'])
  expect(game.choose('Cyrus').foe.discard).toEqual(['Cyrus'])
})

test("Shaking Stomp gives away a point for the attacker's own Benched Pokémon", () => {
  const game = scenario({
    me: { ...active('Great Tusk B3a-034', { fighting: 2 }), bench: [pokemon('Squirtle A1-053', { damage: 40 })] },
  })
  expect(game.attack('Shaking Stomp').foe.points).toBe(1)
})
