import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import { preparePairPredictor } from '../src/estimator/index.ts'
import { getGamesPerPair } from '../src/estimator/pair-predictor.ts'
import { createDeckCompleter, NO_EVIDENCE, NO_RESULTS } from '../src/evidence/index.ts'
import { catalogue, charizardDeck, REPEL, starterDeck, strandedDeck, swapCards, X_SPEED } from './support/fixtures.ts'
import { createFakePlayer, createResults, EIGHTH_DAY, LISTS } from './support/synthetic-results.ts'

const [charizard, hoopa, suicune] = LISTS
const wrongEnergyDeck = { ...charizardDeck, energyTypes: ['water'] }
/** Gives each pair an arbitrary rate that depends on which deck is first. */
const playUnevenly = createFakePlayer(({ seed }) => (seed % 101) / 100)

/** Each of the first three lists wins 75% against the next. */
const CYCLE = [
  { a: 0, b: 1, aWins: 225, bWins: 75 },
  { a: 1, b: 2, aWins: 225, bWins: 75 },
  { a: 2, b: 0, aWins: 225, bWins: 75 },
]
const REVERSED_CYCLE = CYCLE.map((total) => ({ ...total, a: total.b, b: total.a }))

async function predict(pairs, { current = NO_RESULTS, earlier = [], play = createFakePlayer() } = {}) {
  const evidence = { version: 'test', current, earlier }
  const predictPairs = await preparePairPredictor({ catalogue, evidence, play, calibrationGameCount: 100 })
  return (await predictPairs(pairs.map(([a, b]) => ({ a, b })))).map(({ value }) => value)
}

test.each([
  [1, 400],
  [1000, 400],
  [3000, 132],
  [5000, 80],
  [20_000, 80],
])('%d pairs get %d games each', (pairCount, expectedGameCount) => {
  expect(getGamesPerPair(pairCount)).toBe(expectedGameCount)
})

describe('predictions', () => {
  test('the two sides of a pair add up to 100%', async () => {
    const decks = fc.constantFrom(...LISTS, starterDeck, strandedDeck, wrongEnergyDeck)
    const property = fc.asyncProperty(decks, decks, async (a, b) => {
      const [forward, backward] = await predict(
        [
          [a, b],
          [b, a],
        ],
        { current: createResults([{ a: 0, b: 1, aWins: 9, bWins: 3 }]), play: playUnevenly },
      )
      expect(forward + backward).toBeCloseTo(1, 10)
    })
    await fc.assert(property, { seed: 1, numRuns: 20 })
  })

  test('a mirror match is even', async () => {
    expect(await predict([[hoopa, { ...hoopa }]], { play: playUnevenly })).toEqual([0.5])
  })

  test('a prediction does not depend on the other pairs', async () => {
    const [alone] = await predict([[charizard, hoopa]], { play: playUnevenly })
    const [, amongOthers] = await predict(
      [
        [suicune, hoopa],
        [charizard, hoopa],
      ],
      { play: playUnevenly },
    )
    expect(amongOthers).toBe(alone)
  })

  test('a prediction does not depend on the order of the cards', async () => {
    const reversed = { ...charizard, cards: charizard.cards.toReversed() }
    const [expected, actual] = await predict(
      [
        [charizard, hoopa],
        [reversed, hoopa],
      ],
      { play: playUnevenly },
    )
    expect(actual).toBe(expected)
  })

  test('a deck that cannot function gets 25% or less, whatever its cards have won', async () => {
    const play = createFakePlayer(({ decks }) => (decks[0].energyTypes[0] === 'water' ? 0.25 : 0.75))
    const [winRate] = await predict([[wrongEnergyDeck, hoopa]], { current: createResults(CYCLE), play })
    expect(winRate).toBeLessThanOrEqual(0.25)
  })
})

describe('evidence', () => {
  const cyclePairs = CYCLE.map(({ a, b }) => [LISTS[a], LISTS[b]])

  test('single matches teach matchups that no ranking can express', async () => {
    const winRates = await predict(cyclePairs, { current: createResults(CYCLE) })
    expect(Math.min(...winRates)).toBeGreaterThan(0.54)
  })

  test('an unplayed variant inherits the results of its archetype', async () => {
    const variant = swapCards(charizardDeck, [REPEL, X_SPEED])
    const [afterWins] = await predict([[variant, hoopa]], { current: createResults(CYCLE) })
    const [afterLosses] = await predict([[variant, hoopa]], { current: createResults(REVERSED_CYCLE) })
    expect(afterWins - afterLosses).toBeGreaterThan(0.1)
  })

  test("an earlier format's matchup totals move a prediction", async () => {
    const predictAfter = (matchups) =>
      predict([[charizard, hoopa]], { earlier: [{ ...NO_RESULTS, lists: LISTS, matchups }] })
    const [[afterWins], [afterLosses]] = [await predictAfter(CYCLE), await predictAfter(REVERSED_CYCLE)]
    expect(afterWins - afterLosses).toBeGreaterThan(0.05)
  })

  test('a record counts for more after the first week', async () => {
    const predictWithDate = (date) => {
      const current = createResults([
        { a: 0, b: 1, aWins: 1, bWins: 1 },
        { a: 0, b: 1, aWins: 350, bWins: 150, date },
      ])
      return predict([[charizard, hoopa]], { current })
    }
    const [[early], [settled]] = [await predictWithDate(undefined), await predictWithDate(EIGHTH_DAY)]
    expect(settled).toBeGreaterThan(early + 0.02)
  })

  test('a list without matches is not evidence', async () => {
    const withUnplayedList = createResults(CYCLE, [...LISTS, { archetype: 'starter', ...starterDeck }])
    const expected = await predict([[starterDeck, hoopa]], { current: createResults(CYCLE) })
    expect(await predict([[starterDeck, hoopa]], { current: withUnplayedList })).toEqual(expected)
  })

  test('a list with an unknown card is skipped', async () => {
    const unknownList = { archetype: 'unknown', cards: [{ cardId: 'Z9-001', count: 20 }], energyTypes: null }
    const current = createResults([...CYCLE, { a: 0, b: 4, aWins: 1, bWins: 0 }], [...LISTS, unknownList])
    const [expected] = await predict([[charizard, hoopa]], { current: createResults(CYCLE) })
    expect((await predict([[charizard, hoopa]], { current }))[0]).toBeCloseTo(expected, 2)
  })
})

describe('undeclared energy', () => {
  const lists = [{ ...charizard, energyTypes: ['fire', 'water'] }, hoopa]
  const inferTypes = (totals) =>
    createDeckCompleter(
      { ...NO_EVIDENCE, current: createResults(totals, lists) },
      catalogue,
    )({ ...charizard, energyTypes: null }).energyTypes

  test('comes from played lists with the same Pokémon', () => {
    expect(inferTypes([{ a: 0, b: 1, aWins: 1, bWins: 0 }])).toEqual(['fire', 'water'])
  })

  test('comes from attack costs when no such list has played', () => {
    expect(inferTypes([])).toEqual(['fire'])
  })
})
