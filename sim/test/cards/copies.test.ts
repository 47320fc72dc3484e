import { expect, test } from '@jest/globals'
import { attackWith, BULBASAUR, collectOutcomes, flipCoins, SQUIRTLE } from '../support/card-scenarios.ts'
import { active, scenario } from '../support/scenario.ts'

test('Mew ex picks one of two attacks, and pays only its own cost', () => {
  const game = attackWith('Mew ex A1a-032', { foe: { active: 'Venusaur ex A1-004' } })
  expect(game.options).toEqual([0, 1])
  expect(game.choose(0).foe.active.damage).toBe(60)
})

test('in a copied attack, "this Pokémon" is the copier', () => {
  const game = attackWith('Mew ex A1a-032', { state: { damage: 50 }, foe: { active: 'Venusaur ex A1-004' } }).choose(1)
  expect([game.me.active.damage, game.foe.active.damage]).toEqual([20, 100])
})

test('a copying attack cannot be copied', () => {
  const game = attackWith('Mew ex A1a-032', { foe: { active: 'Mew ex A1a-032' } })
  expect([game.foe.active.damage, game.decider]).toEqual([20, 'foe'])
})

test.each([
  [{}, 0],
  [{ water: 1 }, 20],
])("Ditto with the extra Energy %j does %i with a Benched Squirtle's attack", (state, expected) => {
  expect(attackWith('Ditto A1-205', { state, foe: { bench: [SQUIRTLE] } }).foe.active.damage).toBe(expected)
})

test("Mew copies at random from the opponent's hand and deck", () => {
  const foe = { hand: [SQUIRTLE], deck: [BULBASAUR, 'Potion'], discard: ['Snorlax A1-211'] }
  expect(collectOutcomes((seed) => attackWith('Mew B2b-030', { foe, seed }).foe.active.damage)).toEqual([20, 40])
})

test("Penny uses a Supporter that stays in the opponent's deck", () => {
  const deck = ['Penny', "Professor's Research"]
  const game = scenario({ me: { hand: ['Penny'] }, foe: { deck } }).play('Penny')
  expect([game.me.hand, game.foe.deck]).toEqual([['Rattata', 'Rattata'], deck])
})

test('Penny does nothing with a Supporter whose requirement is not met', () => {
  const game = scenario({ me: { hand: ['Penny'] }, foe: { ...active(SQUIRTLE, { water: 2 }), deck: ['Piers'] } })
  expect(game.play('Penny').foe.active.energy).toEqual({ water: 2 })
})

test("Smeargle's copy of Copycat counts Copycat in the opponent's hand", () => {
  const game = scenario({ me: active('Smeargle B2-130'), foe: { hand: ['Copycat', 'Potion'] } })
  expect(game.useAbility('Smeargle').me.hand).toHaveLength(2)
})

test("Smeargle's copy leaves the turn's Supporter unused", () => {
  const game = scenario({ me: { ...active('Smeargle B2-130'), hand: ['Giovanni'] }, foe: { hand: ['Giovanni'] } })
  expect(game.useAbility('Smeargle').playableCards).toEqual(['Giovanni'])
})

test('a rented Sweet Honey is played and discarded like any Item', () => {
  const game = scenario({ me: active('Ribombee C1-015', { damage: 50 }) }).useAbility('Ribombee')
  expect(game.play('Sweet Honey', flipCoins('HHT')).me).toMatchObject({
    active: { damage: 10 },
    discard: ['Sweet Honey'],
  })
})

test('Ribombee rents nothing to a full hand', () => {
  expect(scenario({ me: { ...active('Ribombee C1-015'), hand: Array(10).fill('Potion') } }).usableAbilities).toEqual([])
})

test('Ribombee can rent a card in every turn of a game', () => {
  const game = scenario({ me: { ...active('Ribombee C1-015', { damage: 10 }), deck: [] }, turn: 1 })
  for (let round = 1; round < 15; round++)
    game.useAbility('Ribombee').play('Sweet Honey', flipCoins('T')).endTurn().endTurn()
  expect(game.useAbility('Ribombee').me.hand).toEqual(['Sweet Honey'])
})

const MACHINE = "Team Rocket's Thieving Machine"

test("a stolen Item leaves the opponent's discard pile and can be played", () => {
  const game = scenario({
    me: { ...active(SQUIRTLE, { damage: 30 }), hand: [MACHINE] },
    foe: { discard: ['Potion', 'Sabrina', MACHINE] },
  })
  game.play(MACHINE).play('Potion')
  expect([game.me.active.damage, game.foe.discard]).toEqual([10, ['Sabrina', MACHINE]])
})

test('a stolen Item can be stolen back', () => {
  const game = scenario({ me: { hand: [MACHINE] }, foe: { hand: [MACHINE], deck: [], discard: ['X Speed'] } })
  expect(game.play(MACHINE).play('X Speed').endTurn().play(MACHINE).foe.hand).toEqual(['X Speed'])
})
