import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { LEGAL_DECK } from './decks.ts'

/** Covers two attempts and an analysis of another test that is ahead in the queue. */
const ANALYSIS_TIMEOUT_MS = 100_000

/** Analyses `LEGAL_DECK` through the API and returns the analysis once it is done. */
export async function runAnalysis(player, deckId = randomUUID()) {
  const { name: deckName, ...deck } = LEGAL_DECK
  const { id } = await player.callApi('POST', '/analyses', { id: randomUUID(), deckId, deckName, deck })
  const getAnalysis = () => player.callApi('GET', `/analyses/${id}`)
  await expect.poll(getAnalysis, { timeout: ANALYSIS_TIMEOUT_MS }).toMatchObject({ status: 'done' })
  return getAnalysis()
}

export async function getUsedCount(player) {
  return (await player.callApi('GET', '/analyses/overview')).quota.usedCount
}

export function pressAnalyse(page) {
  return page.getByRole('button', { name: 'Analyse', exact: true }).click()
}

export function waitForResult(page) {
  const winRate = page.getByTestId('analysis-win-rate').filter({ visible: true })
  return expect(winRate).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS })
}
