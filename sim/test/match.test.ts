import { expect, test } from '@jest/globals'
import { compileDeck, createMatch, getCardOwner, playGames } from '../src/index.ts'
import { catalogue, findCard, tournamentLists } from './support/catalogue.ts'

const decks = tournamentLists.slice(0, 2).map((list) => compileDeck(list, catalogue))

function createDeck(...entries) {
  const cards = entries.map(([reference, count]) => ({ cardId: findCard(reference).id, count }))
  return compileDeck({ cards, energyTypes: ['water'] }, catalogue)
}

function recordGame(match, seed, gameIndex) {
  const events = []
  const observer = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...values) =>
          name !== 'onGameStart' && events.push([name, ...values]),
    },
  )
  match.playGame(seed, gameIndex, observer)
  return events
}

test('a game depends on its seed and index, and not on the games before it', () => {
  const usedMatch = createMatch(decks, ['standard', 'random'])
  const otherGame = recordGame(usedMatch, 7, 1)
  const game = recordGame(usedMatch, 7, 3)
  expect(game).toEqual(recordGame(createMatch(decks, ['standard', 'random']), 7, 3))
  expect(game).not.toEqual(otherGame)
})

test('an observer does not change the results', () => {
  const series = { decks, players: ['standard', 'standard'], seed: 1, gameCount: 10 }
  expect(playGames({ ...series, observer: { onDraw() {} } })).toEqual(playGames(series))
})

test('the decks take turns going first', () => {
  const firstPlayers = []
  playGames({
    decks,
    players: ['random', 'random'],
    seed: 1,
    gameCount: 4,
    observer: { onGameStart: (view) => firstPlayers.push(view.firstPlayer) },
  })
  expect(firstPlayers).toEqual([0, 1, 0, 1])
})

test('no Energy comes from the Zone on turn 1', () => {
  const deck = createDeck(['Snorlax A1-211', 20])
  let view
  const turns = new Set()
  const observer = { onGameStart: (gameView) => (view = gameView), onEnergyChange: () => turns.add(view.turn) }
  playGames({ decks: [deck, deck], players: ['random', 'random'], seed: 1, gameCount: 30, observer })
  expect(Math.min(...turns)).toBe(2)
})

test('lists that differ in one slot draw their slots in the same order', () => {
  const listDraws = (lastCard) => {
    const deck = createDeck(['Snorlax A1-211', 6], ['Rare Candy', 13], [lastCard, 1])
    const events = recordGame(createMatch([deck, createDeck(['Bulbasaur A1-001', 20])], ['random', 'random']), 1, 0)
    return events.filter(([name, card]) => name === 'onDraw' && getCardOwner(card) === 0).slice(0, 5)
  }
  expect(listDraws('Giovanni')).toHaveLength(5)
  expect(listDraws('Giovanni')).toEqual(listDraws('Ivysaur A1-002'))
})

test('a deck with two Basics always opens with one, and with both 1 time in 19', () => {
  const deck = createDeck(['Chingling B1-109', 2], ['Rare Candy', 18])
  const handCounts = [0, 0, 0, 0]
  const observer = { onOpeningHand: (_player, hand) => handCounts[hand & 0b11]++ }
  playGames({ decks: [deck, deck], players: ['random', 'random'], seed: 1, gameCount: 3000, observer })
  expect(handCounts[0]).toBe(0)
  expect(Math.abs(handCounts[3] / 6000 - 1 / 19)).toBeLessThan(0.009)
})

test('every card of the tournament and benchmark lists is simulated', () => {
  expect(tournamentLists.flatMap((list) => compileDeck(list, catalogue).unsimulatedCardIds)).toEqual([])
})

test.each([
  [[['Snorlax A1-211', 19]], 'list has 19 cards'],
  [[['Potion', 20]], 'no Basic Pokémon'],
])('compileDeck refuses %j', (entries, message) => {
  expect(() => createDeck(...entries)).toThrow(message)
})
