import { expect, test } from '@jest/globals'
import {
  attackWith,
  BULBASAUR,
  collectOutcomes,
  DRAGONITE,
  flipCoins,
  listDamage,
  SQUIRTLE,
} from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const snorlaxSide = active('Snorlax A1-211', { water: 4 })

test('Mismagius does 90 when the next turn ends', () => {
  const game = attackWith('Mismagius A4a-033')
  expect([game.foe.active.damage, game.endTurn().foe.active.damage]).toEqual([0, 90])
})

test("a retreat ends Mismagius's delayed damage", () => {
  const game = attackWith('Mismagius A4a-033', { foe: { ...snorlaxSide, bench: [DRAGONITE] } })
  expect(listDamage(game.retreat('Dragonite').endTurn().foe)).toEqual([0, 0])
})

test.each([
  ['Snorlax', [70, 0]],
  ['Dragonite', [0, 70]],
])('Meowscarada ex hits the spot of %s after the two have switched', (name, expected) => {
  const game = attackWith('Meowscarada ex B2a-003', { foe: { ...snorlaxSide, bench: [DRAGONITE] } }).choose(name)
  expect(listDamage(game.retreat('Dragonite').endTurn().foe)).toEqual(expected)
})

test.each([
  ['a Stadium that heals afterwards', 1, { ...active(DRAGONITE, { water: 1 }), stadium: 'Soothing Shore' }],
  ['Clear Veil', 0, active(DRAGONITE, { tools: ['Clear Veil'] })],
])("Armaldo's delayed knock-out against %s scores %i", (_situation, expected, foe) => {
  expect(attackWith('Armaldo B4-082', { foe }).endTurn().me.points).toBe(expected)
})

test('Galarian Stunfisk hits the Pokémon that a retreat brings in', () => {
  const game = attackWith('Galarian Stunfisk B2-117', { foe: { ...snorlaxSide, bench: [DRAGONITE] } })
  expect(listDamage(game.retreat('Dragonite').foe)).toEqual([40, 40])
})

test('after Gothitelle, attaching Energy puts the defender to Sleep', () => {
  expect(attackWith('Gothitelle B1-114').attach('Dragonite').foe.active.conditions).toEqual(['asleep'])
})

test('Quagsire disables one of two attacks at random', () => {
  const foe = active('Venusaur ex A1-004', { grass: 4 })
  expect(collectOutcomes((seed) => attackWith('Quagsire B3b-037', { foe, seed }).attacks)).toEqual([
    ['Giant Bloom'],
    ['Razor Leaf'],
  ])
})

test('Frenzy Plant cannot be used for one turn', () => {
  const game = attackWith('Torterra A2-012').endTurn()
  expect([game.attacks, game.endTurn().endTurn().attacks]).toEqual([[], ['Frenzy Plant']])
})

test('Rolling Frenzy gains 30 with each use', () => {
  const game = attackWith('Miltank A4a-062').endTurn().attack('Rolling Frenzy').endTurn().attack('Rolling Frenzy')
  expect(game.foe.active.damage).toBe(10 + 40 + 70)
})

test("Wild Spin's bonus reaches the Bench and does not accumulate", () => {
  const game = attackWith('Archeops B1-134', { foe: { bench: [DRAGONITE] } })
    .endTurn()
    .attack('Wild Spin')
    .endTurn()
    .attack('Wild Spin')
  expect(listDamage(game.foe)).toEqual([100, 100])
})

test("Octillery's coin lasts, and two attacks impose only one", () => {
  const game = attackWith('Octillery A4-056', { foe: snorlaxSide }).endTurn()
  game.attack(game.attacks[0]).endTurn().endTurn()
  expect(game.attack('Rollout', flipCoins('H')).me.active.damage).toBe(70)
})

test("Budew removes the defender's Ability until it leaves the Active Spot", () => {
  const game = attackWith('Budew B3-013', { foe: { ...active('Greninja A1-089', { water: 1 }), bench: [SQUIRTLE] } })
  expect([game.usableAbilities, game.retreat('Squirtle').usableAbilities]).toEqual([[], ['Greninja']])
})

test.each([
  [active(BULBASAUR, { grass: 2 }), 'Vine Whip', 0],
  [snorlaxSide, 'Rollout', 70],
])('Silcoon prevents only damage of 40 or less (case %#)', (foe, attackName, expected) => {
  expect(attackWith('Silcoon B1-004', { foe }).attack(attackName).me.active.damage).toBe(expected)
})

test('Steelix has no Weakness for a turn', () => {
  const foe = active('Charizard ex A1-036', { fire: 3 })
  expect(attackWith('Steelix B1a-051', { foe }).attack('Slash').me.active.damage).toBe(60)
})

test('Dugtrio on heads prevents damage and effects', () => {
  const game = attackWith('Dugtrio A1-140', { foe: active('Venomoth A1-017', { grass: 1 }), coins: 'H' })
  expect(game.attack('Poison Powder').me.active).toMatchObject({ damage: 0, conditions: [] })
})

test.each([
  ['Psyduck A1-057', ['X Speed', 'Giant Cape', 'Mesagoza', 'Wartortle']],
  ['Flutter Mane ex B3a-026', ['Wartortle']],
  ['Malamar B3-112', ['Giovanni', 'X Speed', 'Giant Cape', 'Mesagoza']],
])('after %s the opponent can play %j', (card, expected) => {
  const foe = {
    bench: [SQUIRTLE],
    hand: ['Giovanni', 'X Speed', 'Giant Cape', 'Mesagoza', 'Wartortle A1-054'],
    deck: [],
  }
  expect(attackWith(card, { foe }).playableCards).toEqual(expected)
})

test("Oricorio's bonus belongs to the player, so it outlasts a retreat", () => {
  const game = attackWith('Oricorio B2-022', { me: { bench: [pokemon(SQUIRTLE, { water: 1 })] } }).endTurn()
  expect(game.retreat('Squirtle').attack('Water Gun').foe.active.damage).toBe(10 + 40)
})

test('Hala leaves Crabominable with 10 HP', () => {
  const game = scenario({ me: { ...active('Crabominable B1-140', { damage: 80 }), hand: ['Hala'] }, foe: snorlaxSide })
  expect(game.play('Hala').endTurn().attack('Rollout').me.active.remainingHp).toBe(10)
})

test("Iris adds a point to Haxorus's knock-out", () => {
  const game = scenario({
    me: { ...active('Haxorus B2b-056', { fighting: 2, metal: 2 }), hand: ['Iris'] },
    foe: active('Rattata A1-189'),
  }).play('Iris')
  expect(game.attack(game.attacks[0]).me.points).toBe(2)
})

test("Goo-zooka raises the Retreat Cost in this turn and the opponent's next", () => {
  const game = scenario({ me: { hand: ["Team Rocket's Goo-zooka"] } }).play("Team Rocket's Goo-zooka")
  expect([
    game.foe.active.retreatCost,
    game.endTurn().foe.active.retreatCost,
    game.endTurn().foe.active.retreatCost,
  ]).toEqual([5, 5, 4])
})
