import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { compileDeck } from '../src/index.ts'
import { catalogue, tournamentLists } from './support/catalogue.ts'
import { playRandomGame } from './support/random-games.ts'
import { createRandomList } from './support/random-lists.ts'

const playLists = (lists, seed) =>
  playRandomGame(
    lists.map((list) => compileDeck(list, catalogue)),
    seed,
  )

test('random games between tournament lists keep the invariants and end', () => {
  const lists = fc.constantFrom(...tournamentLists)
  const property = fc.property(lists, lists, fc.nat(), (first, second, seed) => {
    expect(() => playLists([first, second], seed)).not.toThrow()
  })
  fc.assert(property, { seed: 1, numRuns: 150, endOnFailure: true, unbiased: true })
})

test('random games over a list for every card keep the invariants and end', () => {
  const lists = catalogue.cards.map((card, seed) => createRandomList(seed, card))
  for (let index = 0; index < lists.length; index += 2) {
    expect(() => playLists([lists[index], lists.at(index - 1)], index)).not.toThrow()
  }
})
