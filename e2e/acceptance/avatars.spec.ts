import { expect, test } from '@playwright/test'
import { signInPlayer } from '../support/players.ts'

test('check 12: Pro avatars are locked for a free user, and tapping one opens the paywall', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('/profile')

  await expect(page.getByRole('radio', { name: 'locked, needs Pro' })).toHaveCount(4)
  await page.getByRole('radio', { name: 'Void, locked, needs Pro' }).click()

  await expect(page.getByRole('heading', { name: 'Know every matchup' })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeVisible()
  expect((await player.callApi('GET', '/me')).avatarId).toBe('novice')
})
