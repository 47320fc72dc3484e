import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { beforeEach } from '@jest/globals'
import { runAnalysis } from '../../src/features/analyses/run-analysis.ts'
import { DAY_MS, useTestServer } from '../support/test-server.ts'
import { fixedReport, legalDeck } from './fixed-report.ts'

export const fixedEngine = { analyse: async () => fixedReport }

/** A test server whose analyses and report cache are empty at the start of each test. */
export function useAnalysisServer(createOverrides) {
  const server = useTestServer(createOverrides)
  beforeEach(async () => {
    await server.db.deleteFrom('analyses').execute()
    await server.db.deleteFrom('cachedReports').execute()
  })
  return server
}

export function createProPlayer(server) {
  return server.createPlayer({ proExpiresAt: new Date(server.clock.now().getTime() + DAY_MS) })
}

export function postAnalysis(player, fields = {}) {
  const body = { id: randomUUID(), deckId: randomUUID(), deckName: 'Test deck', deck: legalDeck, ...fields }
  return player.sendRequest('POST', '/analyses', body)
}

export async function getAnalysis(player, id) {
  return (await player.sendRequest('GET', `/analyses/${id}`)).body
}

export async function getOverview(player) {
  return (await player.sendRequest('GET', '/analyses/overview')).body
}

export async function getChargedCount({ db }, player) {
  const days = await db.selectFrom('usageDays').select('count').where('userId', '=', player.id).execute()
  return days.reduce((total, { count }) => total + count, 0)
}

/** Runs the job of each queued analysis in this process. `overrides` replaces dependencies of the job. */
export async function runQueuedAnalyses({ db, deps }, analysisEngine = fixedEngine, overrides = {}) {
  const queued = await db.selectFrom('analyses').select('rowId').where('status', '=', 'queued').execute()
  for (const { rowId } of queued) await runAnalysis({ ...deps, analysisEngine, ...overrides }, rowId)
}

/** Submits an analysis, runs it and returns it. */
export async function analyseDeck(server, player, { engine, ...fields } = {}) {
  const { body } = await postAnalysis(player, fields)
  await runQueuedAnalyses(server, engine)
  return getAnalysis(player, body.id)
}

/** Polls the analysis with `id` until `predicate` holds. The test timeout bounds the wait. */
export async function waitForAnalysis(player, id, predicate) {
  let analysis = await getAnalysis(player, id)
  while (!predicate(analysis)) {
    await sleep(25)
    analysis = await getAnalysis(player, id)
  }
  return analysis
}
