import { expect, test } from '@jest/globals'
import { attackWith, BULBASAUR, collectOutcomes, DRAGONITE, listDamage, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, scenario } from '../support/scenario.ts'

test.each([
  [['Dratini A1-183', 'Dragonair A1-184'], 'Dragonair'],
  [['Dratini A1-183'], 'Dratini'],
])('Celebi devolves a Dragonite on %j to %s', (under, name) => {
  const game = attackWith('Celebi A4a-006', { foe: { ...active(DRAGONITE, { under }), deck: [] } })
  expect(game.foe).toMatchObject({ active: { name, damage: 40 }, hand: ['Dragonite'] })
})

test('a devolved Pokémon is Knocked Out by the damage that it keeps', () => {
  expect(
    attackWith('Celebi A4a-006', { foe: active(DRAGONITE, { under: ['Dratini A1-183'], damage: 30 }) }).me.points,
  ).toBe(1)
})

test.each([
  ['Guzzlord B2-109', 'discard'],
  ['Fan Rotom A2-142', 'hand'],
  ['Aerodactyl A1-210', 'deck'],
])('%s sends the defender to the %s for no points', (card, zone) => {
  const game = attackWith(card, { foe: { bench: [SQUIRTLE, BULBASAUR], deck: [] }, coins: 'H' })
  expect([game.foe[zone], game.me.points]).toEqual([['Dragonite'], 0])
})

test('Bewear Knocks Out on two heads', () => {
  expect(attackWith('Bewear A3a-058', { coins: 'HH' }).me.points).toBe(1)
})

test('Starly discards a Rocky Helmet before it can react', () => {
  const game = attackWith('Starly A2-132', { foe: active(DRAGONITE, { tools: ['Rocky Helmet'] }) })
  expect([game.me.active.damage, game.foe.discard]).toEqual([0, ['Rocky Helmet']])
})

test("Elesa returns each Tool to its owner's hand", () => {
  const game = scenario({
    me: { ...active(SQUIRTLE, { tools: ['Giant Cape'] }), hand: ['Elesa'] },
    foe: active(SQUIRTLE, { tools: ['Rocky Helmet'] }),
  }).play('Elesa')
  expect([game.me.hand, game.foe.hand]).toEqual([['Giant Cape'], ['Rocky Helmet']])
})

test.each([
  ['me', 'Mesagoza'],
  ['foe', null],
])('Palkia leaves a Stadium played by %s as %s', (side, expected) => {
  expect(attackWith('Palkia C1-038', { [side]: { stadium: 'Mesagoza' } }).stadium).toBe(expected)
})

test.each([
  [[BULBASAUR], [50, 0]],
  [[], [0]],
])('Sandy Shocks against the Bench %j does %j', (bench, expected) => {
  expect(listDamage(attackWith('Sandy Shocks B3a-035', { foe: { bench } }).foe)).toEqual(expected)
})

test.each([
  [60, [20, 40]],
  [30, [0, 30]],
])('Acerola splits %i damage into %j', (damage, expected) => {
  const game = scenario({ me: { ...active('Mimikyu A3-083', { damage }), hand: ['Acerola'] } }).play('Acerola')
  expect([game.me.active.damage, game.foe.active.damage]).toEqual(expected)
})

test('Claydol stops healing, and not moving damage', () => {
  const game = scenario({
    me: { ...active(SQUIRTLE, { damage: 50 }), bench: ['Dusknoir A2-072'], hand: ['Potion'] },
    foe: active('Claydol A3a-031'),
  })
  expect(game.playableCards).toEqual([])
  expect(listDamage(game.useAbility('Dusknoir').me)).toEqual([0, 50])
})

test('two Dusknoir cannot pass damage back and forth forever', () => {
  const game = scenario({ me: { ...active('Dusknoir A2-072', { damage: 10 }), bench: ['Dusknoir A2-072'] } })
  for (let useCount = 0; useCount < 40; useCount++) game.useAbility('Dusknoir')
  expect(game.usableAbilities).toEqual([])
})

test.each([
  [['Rapid Strike Urshifu B3-051'], ['Rising Star']],
  [[SQUIRTLE], []],
])('with Snorlax and %j in play, the playable cards are %j', (bench, expected) => {
  expect(scenario({ me: { bench, hand: ['Rising Star'] } }).playableCards).toEqual(expected)
})

test("Dustox's attack inflicts the condition that the player picks", () => {
  expect(attackWith('Dustox B1-007').choose(1).foe.active.conditions).toEqual(['confused'])
})

test("Dustox's Ability inflicts a condition that the target lacks", () => {
  const setup = { me: active('Dustox B4-005'), foe: active(DRAGONITE, { conditions: ['poisoned'] }) }
  expect(collectOutcomes((seed) => scenario({ ...setup, seed }).useAbility('Dustox').foe.active.conditions)).toEqual([
    ['poisoned', 'burned'],
    ['poisoned', 'confused'],
  ])
})

test('Big Malasada cures one random condition of an undamaged Pokémon', () => {
  const me = { ...active(SQUIRTLE, { conditions: ['poisoned', 'confused'] }), hand: ['Big Malasada'] }
  expect(collectOutcomes((seed) => scenario({ me, seed }).play('Big Malasada').me.active.conditions)).toEqual([
    ['confused'],
    ['poisoned'],
  ])
})

test.each([
  ['HT', ['asleep']],
  ['TH', ['asleep']],
  ['HH', []],
])("Jigglypuff's Sleep after the coins %s leaves %j", (coins, expected) => {
  expect(attackWith('Jigglypuff C1-051', { coins }).foe.active.conditions).toEqual(expected)
})
