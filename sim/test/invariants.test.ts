import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { compileDeck } from '../src/index.ts'
import { catalogue, tournamentLists } from './support/catalogue.ts'
import { createRandomList, playRandomGame } from './support/random-games.ts'

test.each([
  ['tournament lists', fc.constantFrom(...tournamentLists), 150],
  ['lists from the whole catalogue', fc.nat().map(createRandomList), 450],
])('random games between %s keep the invariants and end', (_name, lists, numRuns) => {
  const property = fc.property(lists, lists, fc.nat(), (first, second, seed) => {
    expect(() => playRandomGame([compileDeck(first, catalogue), compileDeck(second, catalogue)], seed)).not.toThrow()
  })
  fc.assert(property, { seed: 1, numRuns, endOnFailure: true, unbiased: true })
})
