import { describe, expect, test } from '@jest/globals'
import { mean } from 'es-toolkit'
import fc from 'fast-check'
import { createCases } from '../src/backtest/cases.ts'
import { fitBlend } from '../src/backtest/fit-blend.ts'
import { backtestFormat } from '../src/backtest/index.ts'
import { scoreFormat } from '../src/backtest/measures.ts'
import { toWinRate } from '../src/estimator/edge.ts'
import { STYLE_TERM_COUNT } from '../src/estimator/style.ts'
import { FITTED_WEIGHTS } from '../src/estimator/weights.ts'
import { catalogue, charizardDeck, REPEL, swapCards, X_SPEED } from './support/fixtures.ts'
import { createFakePlayer, createResults, EIGHTH_DAY, LISTS } from './support/synthetic-results.ts'

const variant = { ...LISTS[0], ...swapCards(charizardDeck, [REPEL, X_SPEED]) }
/** The first archetype wins 75% in the first week, and later 60%: 45% with list 0 and 80% with its variant. */
const results = createResults(
  [
    { a: 0, b: 1, aWins: 11, bWins: 4 },
    { a: 0, b: 1, aWins: 1, bWins: 0, date: '2026-11-07' },
    { a: 0, b: 1, aWins: 36, bWins: 44, date: EIGHTH_DAY },
    { a: 4, b: 1, aWins: 48, bWins: 12, date: EIGHTH_DAY },
  ],
  [...LISTS, variant],
)
const cases = createCases(results)

describe('cases', () => {
  test('the evidence is the first seven days', () => {
    expect([cases.evidence.matches.length, cases.matches.length]).toEqual([16, 140])
  })

  test('the evidence holds no list that appears only later', () => {
    expect(cases.evidence.lists).toEqual(LISTS.slice(0, 2))
  })

  test('an archetype is played by its list with the most later matches', () => {
    expect(cases.matchups).toMatchObject([{ a: LISTS[0], b: LISTS[1], aWins: 84, bWins: 56 }])
  })

  test('a swap pairs near lists whose win rates clearly differ', () => {
    expect(cases.swaps).toMatchObject([{ better: variant, worse: LISTS[0] }])
  })
})

describe('measures', () => {
  const runBacktest = () =>
    backtestFormat(
      { catalogue, play: createFakePlayer() },
      { name: 'test', results },
      { gamesPerPair: 10, gamesPerSampledMatch: 10 },
    )

  test.each([
    ['even', 0.1, 0],
    ['rawTable', 0.15, -0.05],
    ['smoothedTable', 0.025, 0.0375],
  ])('the %s baseline has error %d and skill %d', async (predictor, expectedError, expectedSkill) => {
    const { weekOneError, matchSkill } = (await runBacktest())[predictor]
    expect([mean(weekOneError), mean(matchSkill)]).toEqual([
      expect.closeTo(expectedError, 9),
      expect.closeTo(expectedSkill, 9),
    ])
  })

  test.each([
    [0.6, 1],
    [0.5, 0.5],
    [0.4, 0],
  ])('rating the better list of a swap at %d scores %d', async (variantRate, expectedScore) => {
    const weekOne = async (pairs) => pairs.map(({ a }) => ({ value: a.cards === variant.cards ? variantRate : 0.5 }))
    expect((await scoreFormat(cases, { weekOne })).swaps).toEqual([expectedScore])
  })

  test.each([
    [0.56, 1],
    [0.5, 0],
  ])('a narrow range around %d covers %d results, allowing for sampling noise', async (value, expectedScore) => {
    const weekOne = async (pairs) => pairs.map(() => ({ value, range: [value - 0.01, value + 0.01] }))
    expect((await scoreFormat(cases, { weekOne })).weekOneCoverage).toEqual([expectedScore])
  })
})

describe('fitting', () => {
  test('recovers the weights that generated the results', () => {
    const samples = fc.sample(fc.noBias(fc.tuple(fc.nat(1000), fc.nat(1000))), { seed: 1, numRuns: 2000 })
    const rows = samples.map((sample) => {
      const [term, simulatedEdge] = sample.map((value) => value / 1000 - 0.5)
      const deck = { matchCount: 0, defectSeverity: 0 }
      const record = { wins: 10_000 * toWinRate(simulatedEdge), losses: 10_000 * toWinRate(-simulatedEdge) }
      return {
        a: deck,
        b: deck,
        terms: { term },
        realEdge: 0.8 * term + 0.4 * simulatedEdge,
        matchCount: 1000,
        weight: 1,
        ...record,
      }
    })
    expect(fitBlend(rows, ['term'])).toMatchObject({
      real: { term: expect.closeTo(0.8, 1) },
      residualSlope: expect.closeTo(0.4, 1),
    })
  })

  test('the bundled weights cover every style term', () => {
    expect(FITTED_WEIGHTS.style).toHaveLength(STYLE_TERM_COUNT)
  })
})
