import { expect, test } from '@jest/globals'
import { convertEvent } from '../../src/features/tournaments/convert-event.ts'
import { standingSchema } from '../../src/features/tournaments/tournament-api.ts'
import { createEvent } from './events.ts'

const { details, standings } = createEvent()
const parsedStandings = standingSchema.array().parse([{ player: 'noList' }, ...standings])

function convertPairing(pairing) {
  return convertEvent({ details, standings: parsedStandings, pairings: [{ phase: 1, round: 2, ...pairing }] }).matches
}

test.each([
  { winner: 'handle0', expected: 'a' },
  { winner: 'handle1', expected: 'b' },
  { winner: 0, expected: 'tie' },
])('winner $winner becomes "$expected"', ({ winner, expected }) => {
  const matches = convertPairing({ player1: 'handle0', player2: 'handle1', winner })
  expect(matches).toEqual([{ round: 2, a: 0, b: 1, winner: expected, bestOf: 3 }])
})

test.each([
  ['a double loss', { player1: 'handle0', player2: 'handle1', winner: -1 }],
  ['a bye for player1', { player1: 'handle0', winner: 'handle0' }],
  ['a bye for player2', { player2: 'handle0', winner: 'handle0' }],
  ['a loss without an opponent', { player1: 'handle0', winner: -1 }],
  ['an empty slot', { winner: -1 }],
  ['a player who is not in the standings', { player1: 'handle0', player2: 'absent', winner: 'handle0' }],
  ['a player without a list', { player1: 'handle0', player2: 'noList', winner: 'handle0' }],
])('omits %s', (_, pairing) => {
  expect(convertPairing(pairing)).toEqual([])
})

test('converts card lines to ids and drops a line with no copies', () => {
  const decklist = { pokemon: [{ count: 0, set: 'A1', number: '1' }], trainer: [{ count: 2, set: 'P-A', number: '7' }] }
  const { lists } = convertEvent({
    details,
    standings: [standingSchema.parse({ player: 'handle', decklist })],
    pairings: [],
  })
  expect(lists).toEqual([{ cards: [{ cardId: 'P-A-007', count: 2 }], energyTypes: null }])
})

test('keeps a repeated energy type once', () => {
  const decklist = { pokemon: [], trainer: [], energy: ['Fire', 'Fire'] }
  const event = { details, standings: [standingSchema.parse({ player: 'handle', decklist })], pairings: [] }
  expect(convertEvent(event).lists[0].energyTypes).toEqual(['fire'])
})
