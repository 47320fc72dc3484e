import { expect, test } from '@jest/globals'
import { attackWith, attackWithSquirtle, BULBASAUR, DRAGONITE, flipCoins, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'
import { findCard } from '../support/catalogue.ts'

test.each([
  ['two Melmetal, which do not stack', 20, { active: 'Melmetal C1-097', bench: ['Melmetal C1-097'] }],
  ['two GUARD Unown', 40, { active: DRAGONITE, bench: ['Unown A4-084', 'Unown A4-084'] }],
  [
    'two GUARD Unown and a POWER Unown',
    20,
    { active: DRAGONITE, bench: ['Unown A4-084', 'Unown A4-084', 'Unown A4-085'] },
  ],
  ['an undamaged Eiscue', 0, active('Eiscue B1-080')],
  [
    'an Eiscue that Alolan Muk leaves without its Ability',
    40,
    { active: 'Eiscue B1-080', bench: ['Alolan Muk B2-097'] },
  ],
])('Vine Whip against %s does %i', (_situation, expected, foe) => {
  expect(scenario({ me: active(BULBASAUR, { grass: 2 }), foe }).attack('Vine Whip').foe.active.damage).toBe(expected)
})

test('Basic Pokémon regain their Abilities when Alolan Muk loses its own', () => {
  const game = attackWith('Budew B3-013', { foe: { active: 'Alolan Muk B2-097', bench: ['Giratina ex A2b-035'] } })
  expect(game.usableAbilities).toEqual(['Giratina ex'])
})

test.each([
  ['Bastiodon A2-114', 'H', 0],
  ['Bastiodon A2-114', 'T', 20],
  ['Togekiss A4-080', 'H', 0],
  ['Togekiss A4-080', 'T', 20],
])('%s with the coin %s takes %i from Water Gun', (card, coins, expected) => {
  expect(attackWithSquirtle(active(card), { coins }).foe.active.damage).toBe(expected)
})

const createNearlyKnockedOut = (card, state) => ({
  ...active(card, { damage: findCard(card).hp - 10, ...state }),
  bench: [BULBASAUR],
  deck: [],
})

test('Conkeldurr on heads survives with 10 HP', () => {
  expect(attackWithSquirtle(createNearlyKnockedOut('Conkeldurr A3-096'), { coins: 'H' }).foe.active).toMatchObject({
    name: 'Conkeldurr',
    remainingHp: 10,
  })
})

test('Dusknoir on heads is Knocked Out for no points', () => {
  const game = attackWithSquirtle(createNearlyKnockedOut('Dusknoir B1-105'), { coins: 'H' })
  expect([game.foe.discard, game.me.points]).toEqual([['Dusknoir'], 0])
})

test('Galarian Cursola on heads Knocks Out its attacker', () => {
  expect(attackWithSquirtle(createNearlyKnockedOut('Galarian Cursola A4a-035'), { coins: 'H' }).foe.points).toBe(1)
})

test('Passimian ex passes on its Fighting Energy when it is Knocked Out', () => {
  expect(
    attackWithSquirtle(createNearlyKnockedOut('Passimian ex A3-104', { fighting: 2, water: 1 })).foe.active.energy,
  ).toEqual({ fighting: 2 })
})

test('Rescue Scarf returns its holder, and the point still counts', () => {
  const game = attackWithSquirtle(createNearlyKnockedOut(SQUIRTLE, { tools: ['Rescue Scarf'] }))
  expect([game.foe.hand, game.foe.discard, game.me.points]).toEqual([['Squirtle'], ['Rescue Scarf'], 1])
})

test('Lucky Mittens draws for each knock-out', () => {
  const foe = { ...active(SQUIRTLE, { damage: 50 }), bench: [pokemon(SQUIRTLE, { damage: 50 }), DRAGONITE] }
  expect(attackWith('Spiritomb A2-104', { state: { tools: ['Lucky Mittens'] }, foe }).me.hand).toHaveLength(2)
})

test('Poison Barb Poisons the attacker', () => {
  expect(attackWithSquirtle(active(DRAGONITE, { tools: ['Poison Barb'] })).me.active.conditions).toEqual(['poisoned'])
})

test('Lum Berry cures before Checkup and is discarded', () => {
  const game = scenario({ me: active(SQUIRTLE, { conditions: ['poisoned'], tools: ['Lum Berry'] }) })
  expect(game.endTurn().me.active).toMatchObject({ damage: 0, conditions: [], tools: [] })
})

test.each([
  [30, { damage: 30, tools: ['Sitrus Berry'] }],
  [40, { damage: 10, tools: [] }],
])('Sitrus Berry on 70 HP with %i damage leaves %j', (damage, expected) => {
  expect(scenario({ me: active(BULBASAUR, { damage, tools: ['Sitrus Berry'] }) }).endTurn().me.active).toMatchObject(
    expected,
  )
})

test('an Active Glaceon ex does 10 at every Checkup', () => {
  expect(
    scenario({ me: active('Glaceon ex A2a-022') })
      .endTurn()
      .endTurn().foe.active.damage,
  ).toBe(20)
})

test('Memory Light adds the attacks of earlier Stages', () => {
  expect(
    scenario({ me: active('Wartortle A1-054', { water: 1, under: [SQUIRTLE], tools: ['Memory Light'] }) }).attacks,
  ).toEqual(['Water Gun'])
})

test('Revavroom holds two Tools', () => {
  const game = scenario({ me: { active: 'Revavroom B4-115', hand: Array(3).fill('Giant Cape') } })
  expect(game.play('Giant Cape').play('Giant Cape').playableCards).toEqual([])
})

test.each([
  [{ active: 'Gengar ex A1-123' }, ['Mesagoza']],
  [{ active: 'Snorlax B3b-055' }, ['Giovanni']],
  [{ bench: ['Gengar ex A1-123', 'Snorlax B3b-055'] }, ['Giovanni', 'Mesagoza']],
])('against %j the playable cards are %j', (foe, expected) => {
  expect(scenario({ me: { hand: ['Giovanni', 'Mesagoza'] }, foe }).playableCards).toEqual(expected)
})

test.each([
  [1, true],
  [3, false],
])('on turn %i Wimpod retreats without Energy: %s', (turn, expected) => {
  expect(scenario({ me: { active: 'Wimpod A3-021', bench: [SQUIRTLE] }, turn }).canRetreat).toBe(expected)
})

test("two Victini let a Fire Pokémon flip an attack's coins again once", () => {
  const game = attackWith('Iron Moth B3a-005', { me: { bench: ['Victini B3-025', 'Victini B3-025'] }, coins: 'TTT' })
  expect([game.accept(flipCoins('HHT')).foe.active.damage, game.decider]).toEqual([60, 'foe'])
})

test('Gholdengo flips the coins of a Trainer again', () => {
  const game = scenario({ me: { active: SQUIRTLE, bench: ['Gholdengo B4a-051'], hand: ['Misty'] } })
  expect(game.play('Misty', flipCoins('T')).accept(flipCoins('HT')).me.active.energy).toEqual({ water: 1 })
})

test("Gholdengo does not flip again for the opponent's Stadium", () => {
  const game = scenario({ me: active('Gholdengo B4a-051'), foe: { stadium: 'Mesagoza' } })
  expect(game.useStadium(flipCoins('T')).options).toEqual([])
})

test('two Nihilego raise Poison to 30', () => {
  const game = scenario({
    me: { bench: ['Nihilego A3a-042', 'Nihilego A3a-042'] },
    foe: active(DRAGONITE, { conditions: ['poisoned'] }),
  })
  expect(game.endTurn().foe.active.damage).toBe(30)
})
