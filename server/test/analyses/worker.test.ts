import { expect, jest, test } from '@jest/globals'
import { sql } from 'kysely'
import { createBackgroundJobs } from '../../src/features/jobs.ts'
import { startWorker } from '../../src/jobs/start-worker.ts'
import { MINUTE_MS } from '../support/test-server.ts'
import {
  analyseDeck,
  createProPlayer,
  fixedEngine,
  getAnalysis,
  getChargedCount,
  getOverview,
  postAnalysis,
  runQueuedAnalyses,
  useAnalysisServer,
  waitForAnalysis,
} from './analysis-server.ts'
import { fixedReport, legalDeck } from './fixed-report.ts'

const server = useAnalysisServer()

/** Submits an analysis and leaves it as a killed worker does: claimed, with its job locked. */
async function createOrphanedAttempt(player) {
  const { id } = (await postAnalysis(player)).body
  const { rowId } = await server.db.selectFrom('analyses').select('rowId').executeTakeFirstOrThrow()
  await sql`UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed'`.execute(server.db)
  return { id, attempt: await server.deps.analysisQueue.claimAttempt(rowId, server.clock.now()) }
}

async function runRecoveryAfter(durationMs) {
  server.clock.advanceBy(durationMs)
  await createBackgroundJobs(server.deps)
    .find(({ name }) => name === 'recover_analyses')
    .run()
}

async function runWorkerUntilDone(player, id) {
  const worker = await startWorker(server.databaseUrl, { ...server.deps, analysisEngine: fixedEngine })
  try {
    return await waitForAnalysis(player, id, ({ status }) => status === 'done')
  } finally {
    await worker.stop()
  }
}

test('a worker runs a queued analysis', async () => {
  const player = await server.createPlayer()
  const { body } = await postAnalysis(player)
  expect(body).toMatchObject({ status: 'queued', result: null })
  expect((await runWorkerUntilDone(player, body.id)).result.score).toBe(84)
})

test("a running analysis reports the engine's progress", async () => {
  const player = await server.createPlayer()
  const { id } = (await postAnalysis(player)).body
  const progress = { stage: 'swaps', fraction: 0.5, gameCount: 4500 }
  let polledAnalysis
  await runQueuedAnalyses(server, {
    async analyse({ onProgress }) {
      onProgress(progress)
      polledAnalysis = await waitForAnalysis(player, id, (analysis) => analysis.progress)
      return fixedReport
    },
  })
  expect(polledAnalysis).toMatchObject({ status: 'running', progress })
})

test('an analysis whose first attempt fails is retried and charged once', async () => {
  const player = await server.createPlayer()
  const analyse = jest.fn(fixedEngine.analyse).mockRejectedValueOnce(new Error('Engine failure'))
  expect((await analyseDeck(server, player, { engine: { analyse } })).status).toBe('done')
  expect(await getChargedCount(server, player)).toBe(1)
})

test.each([
  ['throws', () => Promise.reject(new Error('Engine failure'))],
  ['exceeds the timeout', () => new Promise(() => {})],
  ['returns an invalid report', async () => ({ ...fixedReport, score: 101 })],
])('an engine that %s is called twice and the quota is not used', async (_behaviour, implementation) => {
  const player = await server.createPlayer()
  const analyse = jest.fn(implementation)
  const { id } = (await postAnalysis(player)).body
  await runQueuedAnalyses(server, { analyse }, { analysisLimits: { timeoutMs: 50 } })
  expect(analyse).toHaveBeenCalledTimes(2)
  expect(await getAnalysis(player, id)).toMatchObject({ status: 'failed', result: null })
  expect((await getOverview(player)).quota.usedCount).toBe(0)
})

test('a recommendation that names an unknown card is dropped', async () => {
  const [first, ...rest] = fixedReport.recommendations
  const recommendations = [{ ...first, changes: [{ ...first.changes[0], add: 'Z9-001' }] }, ...rest]
  const engine = { analyse: async () => ({ ...fixedReport, recommendations }) }
  const { result } = await analyseDeck(server, await createProPlayer(server), { engine })
  expect(result.recommendations).toMatchObject(rest)
})

test("a killed worker's analysis is finished by another worker and charged once", async () => {
  const player = await server.createPlayer()
  const { id } = await createOrphanedAttempt(player)
  await runRecoveryAfter(MINUTE_MS)
  await runWorkerUntilDone(player, id)
  expect(await getChargedCount(server, player)).toBe(1)
})

test('a stalled worker that finishes after its replacement does not charge again', async () => {
  const player = await server.createPlayer()
  const { attempt } = await createOrphanedAttempt(player)
  await runRecoveryAfter(MINUTE_MS)
  await runQueuedAnalyses(server)
  await server.deps.analysisQueue.completeAttempt(attempt, fixedReport)
  expect(await getChargedCount(server, player)).toBe(1)
})

test('an analysis whose worker is killed twice fails', async () => {
  const player = await server.createPlayer()
  const { id, attempt } = await createOrphanedAttempt(player)
  await runRecoveryAfter(MINUTE_MS)
  await server.deps.analysisQueue.claimAttempt(attempt.rowId, server.clock.now())
  await runRecoveryAfter(MINUTE_MS)
  expect((await getAnalysis(player, id)).status).toBe('failed')
})

test('recovery leaves an attempt with a recent heartbeat running', async () => {
  const player = await server.createPlayer()
  const { id } = await createOrphanedAttempt(player)
  await runRecoveryAfter(1000)
  expect((await getAnalysis(player, id)).status).toBe('running')
})

test('a deck with the same cards in another order is answered from the cache', async () => {
  await analyseDeck(server, await server.createPlayer())
  const deck = { ...legalDeck, cards: legalDeck.cards.toReversed() }
  const { body } = await postAnalysis(await server.createPlayer(), { deck })
  expect(body).toMatchObject({ status: 'done', result: { score: 84 } })
})

test('a new data version bypasses the cached report', async () => {
  const player = await server.createPlayer()
  const previousMeta = { ...(await server.deps.getMeta()), version: 'previous' }
  await postAnalysis(player)
  await runQueuedAnalyses(server, fixedEngine, { getMeta: async () => previousMeta })
  expect((await postAnalysis(player)).body.status).toBe('queued')
})

test("a fallback engine's report is not cached for the current data version", async () => {
  const player = await server.createPlayer()
  const findFallbackEngine = (data) => ({ data: { ...data, evidence: { version: 'previous' } }, engine: fixedEngine })
  await postAnalysis(player)
  await runQueuedAnalyses(server, fixedEngine, { findFallbackEngine })
  expect((await postAnalysis(player)).body.status).toBe('queued')
})
