import { expect, test } from '@jest/globals'
import { ActionList } from '../../src/engine/actions.ts'
import { applyAction } from '../../src/engine/apply-action.ts'
import { countBits, listBits } from '../../src/engine/bits.ts'
import { listActions } from '../../src/engine/list-actions.ts'
import { redealHiddenCards } from '../../src/engine/redeal.ts'
import { startGame } from '../../src/engine/rules/set-up.ts'
import { createCardTable } from '../../src/engine/state/card-table.ts'
import { Phase } from '../../src/engine/state/flags.ts'
import { Game } from '../../src/engine/state/game.ts'
import { compileDeck } from '../../src/index.ts'
import { createPlayer } from '../../src/players/index.ts'
import { catalogue, tournamentLists } from '../support/catalogue.ts'
import { active, scenario } from '../support/scenario.ts'

const decks = tournamentLists.map((list) => compileDeck(list, catalogue))

/** Swaps the unrevealed cards of the opponent's hand with cards of their deck, and replaces all luck to come. */
function reshuffleHiddenCards(game) {
  const copy = new Game(game.table)
  copy.copyFrom(game)
  copy.seedLuck(12345)
  const opponent = game.decidingPlayer ^ 1
  const handSlots = listBits(game.getHand(opponent) & ~game.getRevealedHand(opponent))
  const deckSlots = listBits(game.getDeck(opponent))
  const swappedSlots = [...handSlots.slice(0, deckSlots.length), ...deckSlots.slice(0, handSlots.length)]
  const swapped = swappedSlots.reduce((mask, slot) => mask | (1 << slot), 0)
  copy.setHand(opponent, game.getHand(opponent) ^ swapped)
  copy.setDeck(opponent, game.getDeck(opponent) ^ swapped)
  return copy
}

/** Plays a game while a second pair of players is shown a reshuffled copy at every decision. */
function collectChoices(playerName, pairIndex, decisionLimit) {
  const game = new Game(createCardTable([decks[2 * pairIndex], decks[2 * pairIndex + 1]]))
  const actions = new ActionList()
  const [players, shadowPlayers] = [0, 1].map(() => [0, 1].map(() => createPlayer(playerName, game.table)))
  for (const player of [...players, ...shadowPlayers]) player.startGame(1)
  const choices = { original: [], reshuffled: [] }
  startGame(game, pairIndex, pairIndex & 1)
  while (game.phase !== Phase.Over && choices.original.length < decisionLimit) {
    listActions(game, actions)
    if (actions.count > 1) {
      choices.reshuffled.push(shadowPlayers[game.decidingPlayer].chooseAction(reshuffleHiddenCards(game), actions))
      choices.original.push(players[game.decidingPlayer].chooseAction(game, actions))
    }
    applyAction(game, actions.count > 1 ? choices.original.at(-1) : actions.get(0))
  }
  return choices
}

test.each([
  ['standard', Math.floor(decks.length / 2), Infinity],
  ['deep', 1, 7],
])("%s's choices do not change when hidden cards are reshuffled", (playerName, pairCount, decisionLimit) => {
  for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
    const { original, reshuffled } = collectChoices(playerName, pairIndex, decisionLimit)
    expect(reshuffled).toEqual(original)
  }
})

test('a redeal keeps the revealed cards and the size of the hand', () => {
  const game = scenario({ me: active('Mega Absol ex B1-151', { darkness: 2 }), foe: { hand: ['Potion', 'X Speed'] } })
  game.attack('Darkness Claw').endTurn()
  redealHiddenCards(game.state, 0, 1)
  expect(game.foe.hand).toEqual(['Potion', 'Rattata', 'X Speed'])
  expect(countBits(game.state.getDeck(1))).toBe(4)
})
