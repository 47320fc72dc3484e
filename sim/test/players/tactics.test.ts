import { describe, expect, test } from '@jest/globals'
import { compileDeck, playGames } from '../../src/index.ts'
import { catalogue, tournamentLists } from '../support/catalogue.ts'
import { active, pokemon, scenario } from '../support/scenario.ts'

const SQUIRTLE = 'Squirtle A1-053'
const BULBASAUR = 'Bulbasaur A1-001'

describe.each(['standard', 'deep'])('%s', (playerName) => {
  test.each([
    [
      'Energy and Giovanni',
      { ...active(SQUIRTLE), hand: ['Giovanni', "Professor's Research"] },
      active('Snorlax A1-211', { damage: 120 }),
    ],
    [
      'Cyrus',
      { ...active(SQUIRTLE, { water: 1 }), hand: ['Cyrus'], points: 2 },
      { bench: [pokemon(BULBASAUR, { damage: 50 })] },
    ],
    [
      'X Speed and a retreat',
      { ...active(BULBASAUR), bench: [SQUIRTLE], hand: ['X Speed'] },
      active('Snorlax A1-211', { damage: 130 }),
    ],
    [
      'X Speed, a retreat and Cyrus',
      { ...active(BULBASAUR), bench: [SQUIRTLE], hand: ['X Speed', 'Cyrus'], points: 2 },
      { bench: [pokemon(BULBASAUR, { damage: 50 })] },
    ],
    [
      'Water Shuriken on the Bench and Cyrus',
      { ...active('Greninja A1-089', { water: 2 }), hand: ['Cyrus'], points: 2 },
      { bench: [BULBASAUR] },
    ],
    [
      'Will',
      { ...active('Exeggutor ex A1-023', { grass: 1 }), hand: ['Will'] },
      active('Snorlax A1-211', { damage: 70, water: 4 }),
    ],
  ])('finds the win with %s', (_line, me, foe) => {
    const game = scenario({ me, foe }).playTurn(playerName)
    expect(game.winner).toBe('me')
    expect(game.me.discard).toContain(me.hand[0])
  })
})

test('standard keeps Sabrina when a switch gains nothing', () => {
  const me = { ...active(SQUIRTLE, { water: 1 }), hand: ['Sabrina'] }
  expect(scenario({ me, foe: { bench: ['Snorlax A1-211'] } }).playTurn('standard').me.hand).toContain('Sabrina')
})

test('standard powers up the Bench when the Active Pokémon needs no more Energy', () => {
  const me = { ...active(SQUIRTLE, { water: 1 }), bench: ['Articuno ex A1-084'] }
  expect(scenario({ me }).playTurn('standard').me.bench[0].energy).toEqual({ water: 1 })
})

test('standard powers up an attacker whose other Energy type comes from an attack', () => {
  const me = { ...active('Pichu A4-066'), bench: [pokemon('Dragonite A1-185', { lightning: 1 })] }
  expect(scenario({ me }).playTurn('standard').me.bench[0].energy).toMatchObject({ water: 1 })
})

test('standard does not power up an attack whose Energy type the deck cannot supply', () => {
  const me = {
    ...active("Farfetch'd A1-198", { water: 1 }),
    bench: [pokemon('Druddigon A1a-056', { water: 1 }), SQUIRTLE],
    deck: ['Misty'],
  }
  expect(scenario({ me }).playTurn('standard').me.bench[1].energy).toEqual({ water: 1 })
})

test('standard retreats a Pokémon whose knock-out would lose the game', () => {
  const me = { ...active('Starmie ex A1-076', { water: 2, damage: 100 }), bench: ['Lapras A1-079'] }
  const foe = { ...active('Snorlax A1-211', { water: 4 }), points: 1 }
  expect(scenario({ me, foe }).playTurn('standard').me.active.name).toBe('Lapras')
})

test('standard trades an unplayable Pokémon for the Evolution that it needs', () => {
  const me = {
    ...active('Staryu A1-074', { water: 1 }),
    hand: ['Pokémon Communication', 'Ivysaur A1-002'],
    deck: ['Starmie ex A1-076', 'Potion'],
  }
  expect(scenario({ me }).playTurn('standard').me.active.name).toBe('Starmie ex')
})

test('standard beats random in mirror matches', () => {
  const decks = tournamentLists.map((list) => compileDeck(list, catalogue))
  const results = decks.map((deck, seed) =>
    playGames({ decks: [deck, deck], players: ['standard', 'random'], seed, gameCount: 4 }),
  )
  expect(results.reduce((total, { wins }) => total + wins, 0) / (4 * decks.length)).toBeGreaterThan(0.95)
})
