import { expect, test } from '@jest/globals'
import {
  attackWith,
  attackWithSquirtle,
  BULBASAUR,
  collectOutcomes,
  DRAGONITE,
  flipCoins,
  listEnergy,
  SQUIRTLE,
} from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const bench = [SQUIRTLE, BULBASAUR]
const EVERY_TYPE = ['darkness', 'fighting', 'fire', 'grass', 'lightning', 'metal', 'psychic', 'water'].map((type) => ({
  [type]: 1,
}))

test('Misty attaches one Water Energy for each heads, whatever the deck selected', () => {
  const game = scenario({ me: { active: SQUIRTLE, hand: ['Misty'], energyTypes: ['fire'] } })
  expect(game.play('Misty', flipCoins('HHT')).me.active.energy).toEqual({ water: 2 })
})

test("Giratina ex's Ability ends the turn", () => {
  const game = scenario({ me: active('Giratina ex A2b-035') }).useAbility('Giratina ex')
  expect([game.me.active.energy, game.decider]).toEqual([{ psychic: 1 }, 'foe'])
})

test('Ho-Oh ex picks a Pokémon for each of its three Energy', () => {
  const game = attackWith('Ho-Oh ex A4-034', { me: { bench } })
    .choose('Bulbasaur')
    .choose('Squirtle')
    .choose('Bulbasaur')
  expect(listEnergy(game.me).slice(1)).toEqual([{ water: 1 }, { fire: 1, lightning: 1 }])
})

test('Sableye attaches any of the eight types', () => {
  expect(
    collectOutcomes((seed) => attackWith('Sableye B3a-040', { me: { bench: [SQUIRTLE] }, seed }).me.bench[0].energy),
  ).toEqual(EVERY_TYPE)
})

test("Smeargle changes the defender's Energy to any of the eight types", () => {
  const foe = active(DRAGONITE, { water: 1 })
  expect(collectOutcomes((seed) => attackWith('Smeargle A4-148', { foe, seed }).foe.active.energy)).toEqual(EVERY_TYPE)
})

test("Porygon-Z changes the opponent's next Energy to any of the eight types", () => {
  expect(
    collectOutcomes((seed) => attackWith('Porygon-Z A2-129', { seed }).attach('Dragonite').foe.active.energy),
  ).toEqual(EVERY_TYPE)
})

test("Gyarados ex sends an Energy of either side to its owner's discard pile", () => {
  const foe = { bench: [pokemon(SQUIRTLE, { fire: 4 })] }
  expect(collectOutcomes((seed) => attackWith('Gyarados ex A1a-018', { foe, seed }).foe.discardedEnergy)).toEqual([
    { fire: 1 },
    {},
  ])
})

test('Camerupt discards a Fire Energy and gains 30 for each heads', () => {
  const game = attackWith('Camerupt B3-022', { coins: 'HTH' })
  expect([game.foe.active.damage, game.me.active.energy.fire]).toEqual([120, 1])
})

test('Delcatty moves Energy until the player stops', () => {
  const game = attackWith('Delcatty B4-135', { me: { bench: [pokemon(SQUIRTLE, { water: 1 }), BULBASAUR] } })
  expect(game.accept().choose('Squirtle').options).toEqual(['Delcatty', 'Bulbasaur'])
  expect(listEnergy(game.choose('Bulbasaur').decline().me)).toEqual([{ colorless: 2 }, {}, { water: 1 }])
})

test('Swanna keeps its Energy when the Bench is empty', () => {
  expect(attackWith('Swanna A4-063', { state: { water: 3, colorless: 0 } }).me.active.energy).toEqual({ water: 3 })
})

test('Electrical Cord gives one Energy each to two Benched Pokémon', () => {
  const game = attackWithSquirtle({
    ...active('Electabuzz A1-101', { damage: 60, lightning: 3, tools: ['Electrical Cord'] }),
    bench,
  })
  expect(game.choose('Bulbasaur').foe.bench.map(({ energy }) => energy)).toEqual([{ lightning: 1 }, { lightning: 1 }])
})

test("Team Rocket's Raticate ex takes an Energy from the opponent", () => {
  const game = scenario({
    me: { active: "Team Rocket's Rattata B4a-058", hand: ["Team Rocket's Raticate ex B4a-059"] },
    foe: active(SQUIRTLE, { water: 1 }),
  })
  game.play("Team Rocket's Raticate ex").accept()
  expect([game.me.active.energy, game.foe.active.energy]).toEqual([{ water: 1 }, {}])
})

test.each([
  ["the turn's attachment", 20, (game) => game.attach('Squirtle')],
  ['two Energy from Misty', 20, (game) => game.play('Misty', flipCoins('HHT'))],
  ['Energy that Dawn moves', 0, (game) => game.play('Dawn')],
])('Jolteon ex answers %s with %i damage', (_cause, expected, act) => {
  const game = scenario({
    me: { active: SQUIRTLE, bench: [pokemon(BULBASAUR, { grass: 1 })], hand: ['Misty', 'Dawn'] },
    foe: active('Jolteon ex B1-081'),
  })
  expect(act(game).me.active.damage).toBe(expected)
})

test('Barry takes two Colorless Energy off the cost', () => {
  expect(
    scenario({ me: { ...active('Snorlax A1-211', { water: 2 }), hand: ['Barry'] } }).play('Barry').attacks,
  ).toEqual(['Rollout'])
})

test('an Active Stoutland adds one Colorless Energy to the cost', () => {
  const game = scenario({ me: active(SQUIRTLE, { water: 1 }), foe: active('Stoutland A3a-056') })
  expect(game.attacks).toEqual([])
  expect(game.attach('Squirtle').attacks).toEqual(['Water Gun'])
})

test("Banette keeps the Zone's Energy from the Active Pokémon", () => {
  expect(attackWith('Banette A3-075').canAttach).toBe(false)
})
