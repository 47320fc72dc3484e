import { expect, test } from '@playwright/test'
import { signInPlayer } from '../support/players.ts'

async function editDisplayName(page, displayName) {
  await signInPlayer(page)
  await page.goto('/profile')
  await page.getByRole('button', { name: 'Edit profile' }).click()
  await page.getByLabel('Display name').fill(displayName)
}

test('the Profile tab shows a saved edit', async ({ page }) => {
  await editDisplayName(page, 'Noor')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page).toHaveURL('/profile')
  await expect(page.getByText('Noor')).toBeVisible()
})

test('a refused display name is explained and can be corrected', async ({ page }) => {
  await editDisplayName(page, 'Admin')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Choose another display name')).toBeVisible()
  await page.getByLabel('Display name').fill('Noor')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page).toHaveURL('/profile')
})

test('leaving with an unsaved edit asks first', async ({ page }) => {
  await editDisplayName(page, 'Noor')
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByText('Robin')).toBeVisible()
})

test('subscribing unlocks the Pro avatars', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('/profile')
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click()
  await page.getByRole('button', { name: 'Subscribe · $3.99 a month' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByRole('radio', { name: 'Void', exact: true }).click()
  await expect.poll(() => player.callApi('GET', '/me')).toMatchObject({ isPro: true, avatarId: 'void' })
})

test('the avatar falls back to the default when Pro ends', async ({ page }) => {
  await signInPlayer(page, { isPro: true, avatarId: 'void' })
  await page.goto('/profile')
  await page.getByRole('button', { name: 'Manage subscription' }).click()
  await expect(page.getByRole('radio', { name: 'Novice' })).toBeChecked()
})
