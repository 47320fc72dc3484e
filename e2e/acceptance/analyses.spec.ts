import meta from '@deck/data/meta.json' with { type: 'json' }
import { expect, test } from '@playwright/test'
import { runAnalysis, waitForResult } from '../support/analyses.ts'
import { pressButton } from '../support/controls.ts'
import { openDeck, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

test.use({ timezoneId: 'Asia/Tokyo' })

async function fetchShownResult(page, player) {
  return (await player.callApi('GET', new URL(page.url()).pathname)).result
}

test('check 3: a free user sees an ad, then a grade, score, win rate, 3 recommendations and 1/2', async ({ page }) => {
  const player = await signInPlayer(page)
  await uploadDeck(player)
  await openDeck(page)
  await pressButton(page, 'Analyse')

  await expect(page.getByLabel('Advertisement')).toBeVisible()
  await expect(page.getByText('Estimated win rate')).toHaveCount(0)
  await waitForResult(page)

  const { grade, score, winRate, gameCount } = await fetchShownResult(page, player)
  expect(gameCount).toBeGreaterThan(1000)
  await expect(page.getByRole('heading', { name: grade, exact: true })).toBeVisible()
  await expect(page.getByTestId('analysis-score')).toHaveText(String(score))
  await expect(page.getByTestId('analysis-win-rate')).toHaveText(`${winRate.toFixed(1)}%`)
  await expect(page.getByTestId('recommendation')).toHaveCount(3)
  await expect(page.getByText('1/2 used')).toBeVisible()
})

test('check 4: a used-up quota shows the reset time and a Pro prompt without a server call', async ({ page }) => {
  const player = await signInPlayer(page)
  await runAnalysis(player)
  await runAnalysis(player)
  await uploadDeck(player)
  await Promise.all([page.waitForResponse('**/analyses/overview'), openDeck(page)])
  await page.waitForLoadState('networkidle')
  const requestUrls = []
  page.on('request', (request) => requestUrls.push(request.url()))

  await pressButton(page, 'Analyse')

  await expect(page.getByText('You’ve used today’s 2 analyses')).toBeVisible()
  // Midnight UTC in Tokyo.
  await expect(page.getByText('Resets at 09:00')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Go Pro' })).toBeVisible()
  expect(requestUrls.filter((url) => url.includes('/api/'))).toEqual([])
})

test('check 5: a Pro user sees no ad, and win rates against the S-tier archetypes', async ({ page }) => {
  const player = await signInPlayer(page, { isPro: true })
  await uploadDeck(player)
  await openDeck(page)
  await page.evaluate(() => {
    globalThis.wasAdShown = false
    new MutationObserver(() => {
      globalThis.wasAdShown ||= document.querySelector('[aria-label=Advertisement]') !== null
    }).observe(document.body, { childList: true, subtree: true })
  })
  await pressButton(page, 'Analyse')
  await waitForResult(page)

  expect(await page.evaluate(() => globalThis.wasAdShown)).toBe(false)
  const { matchups } = await fetchShownResult(page, player)
  const sTierArchetypes = meta.archetypes.filter(({ tier }) => tier === 'S')
  expect(sTierArchetypes.length).toBeGreaterThan(0)
  for (const { id, name } of sTierArchetypes) {
    const { winRate } = matchups.find(({ archetypeId }) => archetypeId === id)
    await expect(page.getByRole('button', { name: `${name}: ${Math.round(winRate)}% win rate` })).toBeVisible()
  }
})
