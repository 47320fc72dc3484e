import { expect, test } from '@jest/globals'
import { startGame } from '../src/engine/rules/set-up.ts'
import { SQUIRTLE } from './support/card-scenarios.ts'
import { scenario } from './support/scenario.ts'

/** Starts a game in which both decks are one Squirtle and 19 of `card`. */
function startWithDecksOf(card) {
  const side = { active: SQUIRTLE, deck: Array(19).fill(card) }
  const game = scenario({ me: side, foe: side })
  startGame(game.state, 1, 0)
  return game
}

test('a player must place an Active Pokémon', () => {
  expect(() => startWithDecksOf(SQUIRTLE).endTurn()).toThrow('is not among')
})

test('a player places at most three Benched Pokémon', () => {
  const game = startWithDecksOf(SQUIRTLE).play('Squirtle').play('Squirtle').play('Squirtle').play('Squirtle')
  expect([game.me.hand, game.playableCards]).toEqual([['Squirtle'], []])
})

test('a Fossil is not placed at set-up', () => {
  expect(startWithDecksOf('Helix Fossil').play('Squirtle').playableCards).toEqual([])
})

test('both players draw in their first turn, and only the second gets Energy', () => {
  const game = startWithDecksOf('Potion').play('Squirtle').endTurn().play('Squirtle').endTurn()
  expect([game.me.hand.length, game.canAttach]).toEqual([5, false])
  expect([game.endTurn().foe.hand.length, game.canAttach]).toEqual([5, true])
})
