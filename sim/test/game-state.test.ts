import { expect, test } from '@jest/globals'
import { createCardTable } from '../src/engine/state/card-table.ts'
import { Game } from '../src/engine/state/game.ts'
import { compileDeck } from '../src/index.ts'
import { catalogue, tournamentLists } from './support/catalogue.ts'

const table = createCardTable(tournamentLists.slice(0, 2).map((list) => compileDeck(list, catalogue)))

function createGameWithEveryFieldSet() {
  const game = new Game(table)
  Object.entries(game).forEach(([key, value], index) => {
    if (typeof value === 'number') game[key] = index + 1
    else if (ArrayBuffer.isView(value)) value.fill(index + 1)
  })
  return game
}

test('copyFrom copies every field', () => {
  const source = createGameWithEveryFieldSet()
  const copy = new Game(table)
  copy.copyFrom(source)
  expect(copy).toEqual(source)
})

test('clear resets every field', () => {
  const game = createGameWithEveryFieldSet()
  game.clear()
  expect(game).toEqual(new Game(table))
})
