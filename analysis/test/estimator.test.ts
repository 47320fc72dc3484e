import { getAdjustedWinRate, getArchetypeDeck } from '@deck/domain/meta'
import { Outcome } from '@deck/sim'
import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { createArchetypeEstimator } from '../src/estimator/index.ts'
import { createField } from '../src/field.ts'
import {
  catalogue,
  charizardArchetype,
  charizardDeck,
  meta,
  REPEL,
  starterDeck,
  swapCards,
  X_SPEED,
} from './support/fixtures.ts'

/** A field in which every archetype simulates at 50%. */
const field = createField({ catalogue, meta }).map((opponent) => ({ ...opponent, simulatedStrength: 0 }))
const estimator = createArchetypeEstimator(field, catalogue)
const variantDeck = swapCards(charizardDeck, [REPEL, X_SPEED])

/** `deck` wins `winCount` of 100 games against every opponent. */
function createGames(deck, winCount) {
  const outcomes = Array(100).fill(Outcome.SecondDeckWins).fill(Outcome.FirstDeckWins, 0, winCount)
  return { deck, opponents: field.map((opponent) => ({ ...opponent, outcomes, records: [] })) }
}

const estimateDeck = (deck, winCount) => estimator.estimateDeck(createGames(deck, winCount))
const getWidth = ({ range: [low, high] }) => high - low

test('a tier list is rated by its tournament record', () => {
  const { winRate } = estimateDeck(charizardDeck, 50)
  expect(100 * winRate.value).toBeCloseTo(getAdjustedWinRate(charizardArchetype), 0)
})

test.each([20, 80])('tier lists that the simulator rates at %d%% stay between 38 and 62%%', (winCount) => {
  const simulatedStrength = Math.log(winCount / (100 - winCount))
  const biased = createArchetypeEstimator(
    field.map((opponent) => ({ ...opponent, simulatedStrength })),
    catalogue,
  )
  const winRates = meta.archetypes.map(
    (archetype) => biased.estimateDeck(createGames(getArchetypeDeck(archetype), winCount)).winRate.value,
  )
  expect(Math.min(...winRates)).toBeGreaterThan(0.38)
  expect(Math.max(...winRates)).toBeLessThan(0.62)
})

test('the simulated edge of an untested list is shrunk', () => {
  expect(estimateDeck(starterDeck, 75).winRate.value).toBeLessThan(0.56)
})

test('a low simulated win rate is not raised', () => {
  expect(estimateDeck(starterDeck, 10).winRate.value).toBeCloseTo(0.1)
})

test('a tier list with the wrong energy gets no credit for its record', () => {
  expect(estimateDeck({ ...charizardDeck, energyTypes: ['water'] }, 10).evidence).toBeNull()
})

test('a variant names the archetype that its estimate rests on', () => {
  expect(estimateDeck(variantDeck, 50).evidence).toMatchObject({ archetype: charizardArchetype, sharedCardCount: 19 })
})

test('an untested list has a wider range than a tier list', () => {
  expect(getWidth(estimateDeck(starterDeck, 50).winRate)).toBeGreaterThan(
    getWidth(estimateDeck(charizardDeck, 50).winRate),
  )
})

test('more simulated wins never lower the estimate', () => {
  const decks = fc.constantFrom(charizardDeck, variantDeck, starterDeck)
  const isMonotonic = (deck, winCount) =>
    estimateDeck(deck, winCount).winRate.value <= estimateDeck(deck, winCount + 1).winRate.value
  fc.assert(fc.property(decks, fc.nat(99), isMonotonic), { seed: 1, numRuns: 40 })
})

test('reversing an edit negates its gain', () => {
  const [before, after] = [createGames(charizardDeck, 50), createGames(variantDeck, 55)]
  expect(estimator.estimateGain(after, before).value).toBe(-estimator.estimateGain(before, after).value)
})
