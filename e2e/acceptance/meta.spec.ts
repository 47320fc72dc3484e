import { expect, test } from '@playwright/test'
import { getTab } from '../support/controls.ts'
import { signInPlayer } from '../support/players.ts'

test('check 11: offline, Meta shows the cached tiers with a last-updated time', async ({ page, context }) => {
  await signInPlayer(page)
  const metaResponse = page.waitForResponse('**/api/meta')
  await page.goto('/')
  await metaResponse
  const metaTab = getTab(page, 'Meta')
  await expect(metaTab).toBeVisible()

  await context.setOffline(true)
  await metaTab.click()

  await expect(page.getByText(/Offline · last updated \d\d:\d\d/)).toBeVisible()
  for (const tier of ['S', 'A', 'B']) {
    await getTab(page, `${tier} tier`).click()
    await expect(page.getByText(`${tier}1`, { exact: true })).toBeVisible()
  }
})
