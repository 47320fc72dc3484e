import { expect, test } from '@playwright/test'
import { getButton, getTab, receiveSharedFile } from '../support/controls.ts'
import { uploadDeck } from '../support/decks.ts'
import { listSignInMails, openDevicePage, signInPlayer } from '../support/players.ts'

const DELETED_NOTICE = 'Your account and its data have been deleted.'

/** Lists the keys of the stored items whose key or value contains `text`. */
function listStorageKeys(page, text) {
  return page.evaluate(
    (needle) => Object.keys(localStorage).filter((key) => (key + localStorage[key]).includes(needle)),
    text,
  )
}

async function openProfileWithSyncedData(page) {
  const player = await signInPlayer(page)
  const deckId = await uploadDeck(player)
  await player.callApi('PATCH', '/collection', { copies: { 'A1-001': 2 } })
  await page.goto('/')
  await expect.poll(() => listStorageKeys(page, deckId)).toContain(`decks.${player.id}`)
  await expect.poll(() => listStorageKeys(page, 'A1-001')).toContain(`collection.${player.id}`)
  await getTab(page, 'Profile').click()
  return player
}

test('Export my data saves the profile and decks as JSON', async ({ page }) => {
  const { email } = await openProfileWithSyncedData(page)
  const exportedFile = await receiveSharedFile(getButton(page, 'Export my data'))
  expect(JSON.parse(exportedFile)).toMatchObject({ profile: { email }, decks: [{}] })
})

test('deleting the account erases it from the server and the device', async ({ page }) => {
  const player = await openProfileWithSyncedData(page)
  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete for good').click()
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible()
  expect(await listStorageKeys(page, player.id)).toEqual([])
  await expect(player.callApi('GET', '/me')).rejects.toThrow('401')
})

test('a deletion on the web page erases the device at its next start', async ({ page, browser }) => {
  const player = await openProfileWithSyncedData(page)
  const webPage = await openDevicePage(browser)
  await webPage.goto('/api/delete-account')
  await webPage.getByLabel('E-mail address').fill(player.email)
  await getButton(webPage, 'Send me a code').click()
  await expect(webPage.getByText('We sent a code')).toBeVisible()
  await webPage.getByLabel('Code from the mail').fill((await listSignInMails(player.email))[0].code)
  await getButton(webPage, 'Delete my account').click()
  await expect(webPage.getByRole('heading', { name: 'Account deleted' })).toBeVisible()
  await webPage.close()

  await page.reload()
  await expect(page.getByText(DELETED_NOTICE)).toBeVisible()
  expect(await listStorageKeys(page, player.id)).toEqual([])
})

test('a deletion that fails says so and keeps the data', async ({ page, context }) => {
  const player = await openProfileWithSyncedData(page)
  await context.setOffline(true)
  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete for good').click()
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  expect(await listStorageKeys(page, player.id)).toContain(`decks.${player.id}`)
})

test('an offline sign-out revokes the session when the connection returns', async ({ page, context }) => {
  const { refreshToken, callApi } = await openProfileWithSyncedData(page)
  await context.setOffline(true)
  await getButton(page, 'Sign out').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await expect(page.getByLabel('E-mail address')).toBeVisible()
  await Promise.all([page.waitForResponse('**/auth/sign-out'), context.setOffline(false)])
  await expect(callApi('POST', '/auth/refresh', { refreshToken })).rejects.toThrow('session_ended')
})
