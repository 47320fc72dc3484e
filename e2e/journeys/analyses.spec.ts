import { expect, test } from '@playwright/test'
import { getUsedCount, insertAnalysis, runAnalysis, waitForResult } from '../support/analyses.ts'
import { getButton, pressButton } from '../support/controls.ts'
import { getDeckRow, openDeck, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

async function signInWithAnalysedDeck(page) {
  const player = await signInPlayer(page)
  return { player, analysis: await runAnalysis(player, await uploadDeck(player)) }
}

test('an unchanged deck offers its stored result without using the quota', async ({ page }) => {
  const { player, analysis } = await signInWithAnalysedDeck(page)
  await page.goto('/')
  await pressButton(page, 'Analyse')
  await page.getByRole('button', { name: 'View saved result' }).click()

  await expect(page.getByTestId('analysis-score')).toHaveText(String(analysis.result.score))
  expect(await getUsedCount(player)).toBe(1)
})

test('saving an applied suggestion marks the grade as out of date', async ({ page }) => {
  const { analysis } = await signInWithAnalysedDeck(page)
  await page.goto(`/analyses/${analysis.id}`)
  await page.getByRole('button', { name: 'Apply suggestion' }).first().click()
  await pressButton(page, 'Save')
  await expect(page.getByText('Unsaved changes')).toBeHidden()

  await page.goto('/decks')
  await expect(getDeckRow(page)).toContainText('Out of date')
})

test("a deck's past analyses open their results", async ({ page }) => {
  const { analysis } = await signInWithAnalysedDeck(page)
  await openDeck(page)
  await page.getByRole('button', { name: 'Past analyses' }).click()
  await page.getByRole('button', { name: `${analysis.result.grade} · ${analysis.result.score}` }).click()
  await expect(page.getByTestId('analysis-score')).toHaveText(String(analysis.result.score))
})

test('retrying after a lost reply is charged once', async ({ page }) => {
  const player = await signInPlayer(page, { isPro: true })
  await uploadDeck(player)
  await openDeck(page)
  await page.route('**/api/analyses', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await pressButton(page, 'Analyse')
  await page.getByRole('button', { name: 'Retry' }).click()

  await waitForResult(page)
  expect(await getUsedCount(player)).toBe(1)
})

test('an analysis that was running when the app closed is on Home after a restart', async ({ page }) => {
  const player = await signInPlayer(page)
  // No other test analyses this list, so it is not cached.
  await uploadDeck(player, { energyTypes: ['lightning', 'metal'] })
  await openDeck(page)
  await pressButton(page, 'Analyse')
  await expect(page.getByLabel('Advertisement')).toBeVisible()

  await page.goto('/')
  await page.getByRole('button', { name: /Analysing Sparks|Last score/i }).click()
  await waitForResult(page)
  expect(await getUsedCount(player)).toBe(1)
})

test('a result that has been seen opens after a restart without a server', async ({ page }) => {
  const player = await signInPlayer(page)
  await insertAnalysis(player, { score: 77, deckId: await uploadDeck(player) })
  await page.goto('/')
  await pressButton(page, /Last score/i)
  await expect(page.getByTestId('analysis-score')).toHaveText('77')

  await page.route('**/api/**', (route) => route.abort())
  await page.goto('/')
  await pressButton(page, /Last score/i)

  await expect(page.getByTestId('analysis-score')).toHaveText('77')
  await pressButton(page, 'Past analyses')
  await expect(getButton(page, /^Platinum · 77/)).toBeVisible()
})
