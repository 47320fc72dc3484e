import { compileDeck, playGames } from '@deck/sim'
import { afterAll, expect, test } from '@jest/globals'
import { createGamePool } from '../src/pool/index.ts'
import { catalogue, charizardDeck, starterDeck } from './support/fixtures.ts'

const pool = createGamePool({ threadCount: 2 })
afterAll(() => pool.close())

const mirrorSeries = { decks: [charizardDeck, charizardDeck], seed: 7, gameCount: 300 }

test('a series that is split over threads equals the same games played in one loop', async () => {
  const [result] = await pool.playSeries({ catalogue, series: [mirrorSeries] })
  const decks = mirrorSeries.decks.map((deck) => compileDeck(deck, catalogue))
  const { wins, losses, ties, decisions } = playGames({
    ...mirrorSeries,
    decks,
    firstGameIndex: 0,
    players: ['standard', 'standard'],
  })
  expect(result).toMatchObject({ wins, losses, ties, decisionCount: decisions })
})

test('results do not depend on the thread count', async () => {
  const request = { catalogue, series: [{ ...mirrorSeries, isRecorded: true }] }
  const singleThreadPool = createGamePool({ threadCount: 1 })
  const expected = await singleThreadPool.playSeries(request).finally(() => singleThreadPool.close())
  expect(await pool.playSeries(request)).toEqual(expected)
})

test('recording does not change the games', async () => {
  const [plain, recorded] = await pool.playSeries({
    catalogue,
    series: [mirrorSeries, { ...mirrorSeries, isRecorded: true }],
  })
  expect(recorded.outcomes).toEqual(plain.outcomes)
})

test('results are returned in series order, empty series included', async () => {
  const series = [3, 0, 130, 1].map((gameCount) => ({ ...mirrorSeries, gameCount }))
  const results = await pool.playSeries({ catalogue, series })
  expect(results.map(({ outcomes }) => outcomes.length)).toEqual([3, 0, 130, 1])
})

test('an abort rejects the request and leaves the pool usable', async () => {
  const controller = new AbortController()
  const request = { catalogue, series: [{ decks: [charizardDeck, starterDeck], seed: 1, gameCount: 2000 }] }
  const aborted = pool.playSeries({ ...request, signal: controller.signal, onGamesPlayed: () => controller.abort() })
  await expect(aborted).rejects.toMatchObject({ name: 'AbortError' })

  const [result] = await pool.playSeries({ catalogue, series: [{ ...mirrorSeries, gameCount: 2 }] })
  expect(result.outcomes).toHaveLength(2)
})
