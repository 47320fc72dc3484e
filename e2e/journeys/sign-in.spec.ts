import { expect, test } from '@playwright/test'
import { getButton, getTab } from '../support/controls.ts'
import { createEmailAddress, createPlayer, listSignInMails, signInPlayer, storeSession } from '../support/players.ts'

async function requestMail(page, email) {
  await page.getByLabel('E-mail address').fill(email)
  await getButton(page, 'Send me a code').click()
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible()
  return (await listSignInMails(email))[0]
}

async function signInByCode(page, email) {
  const { code } = await requestMail(page, email)
  await page.getByLabel('Sign-in code').fill(code)
}

test('a new user types the code, sets up a profile and reaches Home', async ({ page }) => {
  await page.goto('/')
  await signInByCode(page, createEmailAddress())

  await page.getByLabel('Display name').fill('Mika')
  await page.getByLabel('Friend ID').fill('0012 3456-7890 1234')
  await page.getByRole('radio', { name: 'Moss' }).click()
  await page.getByRole('checkbox', { name: 'I am 13 or older' }).click()
  await getButton(page, 'Continue').click()
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true')

  await getTab(page, 'Profile').click()
  await expect(page.getByText('0012-3456-7890-1234')).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Moss' })).toBeChecked()
})

test('a magic link takes a returning player to Home', async ({ page }) => {
  const { email } = await createPlayer()
  await page.goto('/')
  const { link } = await requestMail(page, email)
  await page.goto(link)
  await expect(getTab(page, 'Home')).toBeVisible()
})

test('a used magic link says so and leads back to sign-in', async ({ page }) => {
  const { email } = await createPlayer()
  const [{ link }] = await listSignInMails(email)
  await page.goto(link)
  await expect(page.getByText('That code or link no longer works')).toBeVisible()
  await getButton(page, 'Back to sign-in').click()
  await expect(page.getByLabel('E-mail address')).toBeVisible()
})

test('a guest who signs in returns to the screen that asked', async ({ page }) => {
  const { email } = await createPlayer()
  await page.goto('/')
  await getButton(page, 'Look around first').click()
  await getTab(page, 'Profile').click()
  await getButton(page, 'Sign in').click()
  await signInByCode(page, email)
  await expect(getButton(page, 'Edit profile')).toBeVisible()
})

test('a second account signs in after a sign-out', async ({ page }) => {
  await signInPlayer(page)
  await page.goto('/profile')
  await getButton(page, 'Sign out').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await getButton(page, 'Continue with test user').click()
  await getTab(page, 'Profile').click()
  await expect(page.getByText('test-user@example.com')).toBeVisible()
})

test('an expired access token is refreshed without the player noticing', async ({ page }) => {
  const player = await createPlayer()
  await storeSession(page, { ...player, accessToken: 'expired' })
  await player.callApi('PATCH', '/me', { friendId: '9999999999999999' })
  await page.goto('/profile')
  await expect(page.getByText('9999-9999-9999-9999')).toBeVisible()
})

test('a revoked session returns the player to sign-in with the reason', async ({ page }) => {
  const player = await createPlayer()
  await storeSession(page, { ...player, accessToken: 'expired' })
  await player.callApi('POST', '/auth/sign-out', { refreshToken: player.refreshToken })
  await page.goto('/profile')
  await expect(page.getByText('You have been signed out')).toBeVisible()
})

test('a new user must confirm their age and accept the terms', async ({ page }) => {
  await page.goto('/')
  await signInByCode(page, createEmailAddress())
  await page.getByLabel('Display name').fill('Mika')
  await getButton(page, 'Continue').click()
  await expect(page.getByText('you must be 13 or older and accept the terms')).toBeVisible()
})

test('a new user who does not accept the terms can delete the account', async ({ page }) => {
  await page.goto('/')
  await signInByCode(page, createEmailAddress())
  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete for good').click()
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible()
})
