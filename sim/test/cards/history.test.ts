import { expect, test } from '@jest/globals'
import { attackWith, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const squirtleSide = active(SQUIRTLE, { water: 1 })
const damagedRattata = active('Rattata A1-189', { damage: 30 })

function loseRattataAndPromote(card, state) {
  return scenario({
    me: { ...damagedRattata, bench: [pokemon(card, state)] },
    foe: active('Snorlax A1-211', { water: 4, tools: ['Giant Cape'] }),
  })
    .endTurn()
    .attack('Rollout')
}

const attackWithOnlyOption = (game) => game.attack(game.attacks[0])

test.each([
  ['Marshadow A1a-047', { fighting: 2 }, 120],
  ['Kingambit B3a-043', { darkness: 3 }, 100],
  ['Hisuian Basculegion B4a-018', { water: 3 }, 100],
  ['Zarude B3-114', { darkness: 3 }, 40],
])('after Rattata is Knocked Out, %s with %j does %i to Snorlax', (card, energy, expected) => {
  expect(attackWithOnlyOption(loseRattataAndPromote(card, energy)).foe.active.damage).toBe(expected)
})

test.each([
  ['Marshadow A1a-047', { fighting: 2 }, 60],
  ['Kingambit B3a-043', { darkness: 3 }, 100],
  ['Hisuian Basculegion B4a-018', { water: 3 }, 50],
])('a round after Rattata is Knocked Out, %s with %j does %i to Snorlax', (card, energy, expected) => {
  const game = loseRattataAndPromote(card, energy).endTurn().endTurn()
  expect(attackWithOnlyOption(game).foe.active.damage).toBe(expected)
})

test('a knock-out by Poison does not count for Marshadow', () => {
  const me = {
    ...active('Rattata A1-189', { damage: 20, conditions: ['poisoned'] }),
    bench: [pokemon('Marshadow A1a-047', { fighting: 2 })],
  }
  expect(attackWithOnlyOption(scenario({ me }).endTurn().endTurn()).foe.active.damage).toBe(60)
})

test('Sweets Relay gains 30 in the turn after it was used', () => {
  expect(attackWith('Appletun A3b-007').endTurn().attack('Sweets Relay').foe.active.damage).toBe(40 + 70)
})

test('Sweets Relay gains nothing after a turn without it', () => {
  expect(attackWith('Appletun A3b-007').endTurn().endTurn().endTurn().attack('Sweets Relay').foe.active.damage).toBe(
    40 + 40,
  )
})

test('Alcremie counts every Sweets Relay of the game', () => {
  const game = attackWith('Milcery A3b-036', { state: { psychic: 2 }, me: { hand: ['Alcremie A3b-037'] }, turn: 7 })
  game.endTurn().attack('Sweets Relay').endTurn().play('Alcremie')
  expect(attackWithOnlyOption(game).foe.active.damage).toBe(10 + 30 + 80)
})

test.each([
  ['Poliwhirl A1-060', 'Politoed', 100],
  ['Poliwag A1-059', 'Rare Candy', 50],
])('Politoed that evolved from %s by playing %s does %i', (card, playedCard, expected) => {
  const game = scenario({ me: { ...active(card, { water: 3 }), hand: ['Politoed B3-035', 'Rare Candy'] } })
  expect(attackWithOnlyOption(game.play(playedCard)).foe.active.damage).toBe(expected)
})

test('Golisopod gains 60 after moving to the Active Spot', () => {
  const game = scenario({ me: { ...squirtleSide, bench: [pokemon('Golisopod A3-022', { grass: 3 })] } })
  expect(attackWithOnlyOption(game.retreat('Golisopod')).foe.active.damage).toBe(120)
})

test('Golisopod gains nothing if it evolved after moving', () => {
  const game = scenario({
    me: { ...squirtleSide, bench: [pokemon('Wimpod A3-021', { grass: 3 })], hand: ['Golisopod A3-022'] },
  })
  expect(attackWithOnlyOption(game.retreat('Wimpod').play('Golisopod')).foe.active.damage).toBe(60)
})

test("Golisopod gains nothing from a promotion in the opponent's turn", () => {
  expect(attackWithOnlyOption(loseRattataAndPromote('Golisopod A3-022', { grass: 3 })).foe.active.damage).toBe(60)
})

test('Wobbuffet gains 50 after taking attack damage', () => {
  const game = scenario({ me: active('Wobbuffet A4-086', { psychic: 3 }), foe: active('Snorlax A1-211', { water: 4 }) })
  expect(attackWithOnlyOption(game.endTurn().attack('Rollout')).foe.active.damage).toBe(80)
})

test("only Iron Bundle ex's first attack gains 20 and Paralyzes", () => {
  const game = attackWith('Iron Bundle ex B3a-013')
  expect(game.foe.active).toMatchObject({ damage: 80, conditions: ['paralyzed'] })
  expect(attackWithOnlyOption(game.endTurn()).foe.active).toMatchObject({ damage: 140, conditions: [] })
})

test('Silvally gains 50 after a Supporter', () => {
  const game = scenario({ me: { ...active('Silvally A3a-061', { water: 2 }), hand: ["Professor's Research"] } })
  expect(attackWithOnlyOption(game.play("Professor's Research")).foe.active.damage).toBe(100)
})
