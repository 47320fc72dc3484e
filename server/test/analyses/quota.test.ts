import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { DAY_MS } from '../support/test-server.ts'
import {
  analyseDeck,
  createProPlayer,
  getChargedCount,
  getOverview,
  postAnalysis,
  runQueuedAnalyses,
  useAnalysisServer,
} from './analysis-server.ts'

const MAX_QUEUED_COUNT = 5
const server = useAnalysisServer(() => ({ analysisLimits: { maxQueuedCount: MAX_QUEUED_COUNT } }))

async function postConcurrently(player, fields) {
  const replies = await Promise.all(Array.from({ length: 20 }, () => postAnalysis(player, fields)))
  return replies.map(({ status }) => status).sort()
}

test('20 simultaneous requests from a free player yield exactly 2 analyses', async () => {
  const player = await server.createPlayer()
  expect(await postConcurrently(player)).toEqual([202, 202, ...Array(18).fill(429)])
  await runQueuedAnalyses(server)
  expect(await getChargedCount(server, player)).toBe(2)
})

test('20 simultaneous requests for a cached deck are charged exactly 2 times', async () => {
  await analyseDeck(server, await server.createPlayer())
  const player = await server.createPlayer()
  expect(await postConcurrently(player)).toEqual([202, 202, ...Array(18).fill(429)])
  expect(await getChargedCount(server, player)).toBe(2)
})

test('a Pro player gets 4 analyses a day', async () => {
  const statuses = await postConcurrently(await createProPlayer(server))
  expect(statuses).toEqual([...Array(4).fill(202), ...Array(16).fill(429)])
})

test('simultaneous requests with one id are charged once', async () => {
  const player = await server.createPlayer()
  expect(await postConcurrently(player, { id: randomUUID() })).toEqual(Array(20).fill(202))
  await runQueuedAnalyses(server)
  expect(await getChargedCount(server, player)).toBe(1)
})

test('repeating the request that used up the quota returns its result', async () => {
  const player = await server.createPlayer()
  await analyseDeck(server, player)
  const analysis = await analyseDeck(server, player)
  expect((await postAnalysis(player, { id: analysis.id })).body).toEqual(analysis)
})

test('a pending analysis counts as used but is not charged', async () => {
  const player = await server.createPlayer()
  await postAnalysis(player)
  expect((await getOverview(player)).quota).toMatchObject({ limit: 2, usedCount: 1 })
  expect(await getChargedCount(server, player)).toBe(0)
})

test('the quota refusal gives the next UTC midnight', async () => {
  const player = await server.createPlayer()
  await postConcurrently(player)
  const { body, headers } = await postAnalysis(player)
  expect(body).toMatchObject({
    code: 'quota_exceeded',
    details: { resetsAt: expect.stringMatching(/T00:00:00.000Z$/) },
  })
  expect(headers['retry-after']).toBe(String(12 * 60 * 60))
})

test('an analysis that finishes after midnight is charged to the day of its request', async () => {
  const player = await server.createPlayer()
  await postAnalysis(player)
  server.clock.advanceBy(DAY_MS)
  await runQueuedAnalyses(server)
  expect((await getOverview(player)).quota.usedCount).toBe(0)
  expect(await getChargedCount(server, player)).toBe(1)
})

test('the quota resets on the next UTC day', async () => {
  const player = await server.createPlayer()
  await postConcurrently(player)
  await runQueuedAnalyses(server)
  server.clock.advanceBy(DAY_MS)
  expect((await postAnalysis(player)).status).toBe(202)
})

test('a full queue refuses with a time to retry and uses no quota', async () => {
  for (let index = 0; index < MAX_QUEUED_COUNT; index++) await postAnalysis(await server.createPlayer())
  const player = await server.createPlayer()
  expect(await postAnalysis(player)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '30' },
    body: { code: 'analysis_queue_full' },
  })
  expect((await getOverview(player)).quota.usedCount).toBe(0)
})
