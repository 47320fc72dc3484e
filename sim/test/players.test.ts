import { expect, test } from '@jest/globals'
import { countBits } from '../src/engine/bits.ts'
import { redealHiddenCards } from '../src/engine/redeal.ts'
import { Game } from '../src/engine/state/game.ts'
import { compileDeck, playGames } from '../src/index.ts'
import { createPlayer } from '../src/players/index.ts'
import { catalogue, tournamentLists } from './support/catalogue.ts'
import { playRandomGame } from './support/random-games.ts'
import { active, pokemon, scenario } from './support/scenario.ts'

const decks = tournamentLists.map((list) => compileDeck(list, catalogue))

/** Swaps an unrevealed card of the opponent's hand with a card of their deck, and replaces all luck to come. */
function reshuffleHiddenCards(game) {
  const copy = new Game(game.table)
  copy.copyFrom(game)
  copy.seedLuck(12345)
  const opponent = game.decidingPlayer ^ 1
  const hidden = game.getHand(opponent) & ~game.getRevealedHand(opponent)
  const deck = game.getDeck(opponent)
  const swapped = hidden && deck ? (hidden & -hidden) | (deck & -deck) : 0
  copy.setHand(opponent, game.getHand(opponent) ^ swapped)
  copy.setDeck(opponent, deck ^ swapped)
  return copy
}

test("standard's choices do not change when hidden cards are reshuffled", () => {
  for (let index = 0; index + 1 < decks.length; index += 2) {
    let player
    playRandomGame([decks[index], decks[index + 1]], index, (game, actions) => {
      if (actions.count < 2) return
      player ??= createPlayer('standard', game.table)
      const [original, reshuffled] = [game, reshuffleHiddenCards(game)].map((state) => {
        player.startGame(1)
        return player.chooseAction(state, actions)
      })
      expect(reshuffled).toBe(original)
    })
  }
})

test('a redeal keeps the revealed cards and the size of the hand', () => {
  const game = scenario({ me: active('Mega Absol ex B1-151', { darkness: 2 }), foe: { hand: ['Potion', 'X Speed'] } })
  game.attack('Darkness Claw').endTurn()
  redealHiddenCards(game.state, 0, 1)
  expect(game.foe.hand).toEqual(['Potion', 'Rattata', 'X Speed'])
  expect(countBits(game.state.getDeck(1))).toBe(4)
})

test('standard beats random in mirror matches', () => {
  const results = decks.map((deck) =>
    playGames({ decks: [deck, deck], players: ['standard', 'random'], seed: 1, gameCount: 6 }),
  )
  expect(results.reduce((total, { wins }) => total + wins, 0) / (6 * decks.length)).toBeGreaterThan(0.95)
})

test.each([
  [
    'Energy and Giovanni',
    { ...active('Squirtle A1-053'), hand: ['Giovanni', "Professor's Research"] },
    active('Snorlax A1-211', { damage: 120 }),
  ],
  [
    'Cyrus',
    { ...active('Squirtle A1-053', { water: 1 }), hand: ['Cyrus'], points: 2 },
    { bench: [pokemon('Bulbasaur A1-001', { damage: 50 })] },
  ],
  [
    'X Speed and a retreat',
    { ...active('Bulbasaur A1-001'), bench: ['Squirtle A1-053'], hand: ['X Speed'] },
    active('Snorlax A1-211', { damage: 130 }),
  ],
])('standard finds the win with %s', (_line, me, foe) => {
  expect(scenario({ me, foe }).playTurn('standard').winner).toBe('me')
})
