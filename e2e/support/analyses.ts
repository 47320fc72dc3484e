import { headlineSchema } from '@deck/contract/analyses'
import { getGrade } from '@deck/domain/analyses'
import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { fixedReport } from '../../server/test/analyses/fixed-report.ts'
import { runQuery } from './database.ts'
import { LEGAL_DECK } from './decks.ts'

/** Covers the engine's start-up and an analysis of another test that is ahead in the queue. */
const ANALYSIS_TIMEOUT_MS = 100_000

/** Analyses `LEGAL_DECK` through the API and returns the analysis once it is done. */
export async function runAnalysis(player, deckId = randomUUID()) {
  const { name: deckName, ...deck } = LEGAL_DECK
  const { id } = await player.callApi('POST', '/analyses', { id: randomUUID(), deckId, deckName, deck })
  const getAnalysis = () => player.callApi('GET', `/analyses/${id}`)
  await expect.poll(getAnalysis, { timeout: ANALYSIS_TIMEOUT_MS }).toMatchObject({ status: 'done' })
  return getAnalysis()
}

/** Stores a finished analysis of `LEGAL_DECK` without running the engine, and returns its id. */
export async function insertAnalysis(player, { score = fixedReport.score, deckId = randomUUID() } = {}) {
  const id = randomUUID()
  const { name, ...deck } = LEGAL_DECK
  const report = { ...fixedReport, score, grade: getGrade(score), featuredCardIds: ['A1-096', 'A1-104', 'A1-095'] }
  await runQuery(
    `INSERT INTO analyses
       (user_id, id, deck_id, deck_name, deck, headline, report, tier_at_run, status, usage_date, heartbeat_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'free', 'done', now(), now(), now())`,
    [player.id, id, deckId, name, deck, headlineSchema.parse(report), report],
  )
  return id
}

export async function getUsedCount(player) {
  return (await player.callApi('GET', '/analyses/overview')).quota.usedCount
}

export function waitForResult(page) {
  const winRate = page.getByTestId('analysis-win-rate').filter({ visible: true })
  return expect(winRate).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS })
}
