import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { compileDeck, createMatch } from '@deck/sim'
import { expect, test } from '@jest/globals'
import { createNarrator } from '../src/deck/narrator.ts'

const createDeck = (cardId, energyType) =>
  compileDeck({ cards: [{ cardId, count: 20 }], energyTypes: [energyType] }, bundledCatalogue)

/** A has only Squirtle. B has only Charmander, and no Energy that it can attack with. */
function narrateGame() {
  const lines = []
  const match = createMatch([createDeck('A1-053', 'water'), createDeck('A1-033', 'metal')], ['standard', 'random'])
  match.playGame(
    1,
    0,
    createNarrator((line) => lines.push(line.trim())),
  )
  return lines
}

test('a turn starts with the boards and the hands', () => {
  const lines = narrateGame()
  const start = lines.indexOf('Turn 1: A (points: A 0, B 0)')
  expect(lines.slice(start + 1, start + 4)).toEqual([
    '| A Active: Squirtle (60/60 HP)',
    expect.stringMatching(/^\| A Bench:/),
    expect.stringMatching(/^\| A hand: +Squirtle.* \(15 in the deck\)$/),
  ])
})

test('an attack is followed by its damage', () => {
  const lines = narrateGame()
  expect(lines[lines.indexOf("A's Squirtle attacks with Water Gun.") + 1]).toBe(
    "B's Charmander takes 40 damage (20 HP left).",
  )
})

test('the last line gives the result', () => {
  expect(narrateGame().at(-1)).toMatch(/^A wins on turn \d+ \(points: A [1-3], B 0\)$/)
})
