import { expect, test } from '@playwright/test'
import { getTab, pressButton } from '../support/controls.ts'
import { getDeckRow, getGridCard, getTrayCard, pollServerDecks, uploadDeck } from '../support/decks.ts'
import { createPlayer, signInPlayer, storeSession } from '../support/players.ts'

async function saveNewDeck(page) {
  await pressButton(page, 'New deck')
  await getGridCard(page, 'A1-001').click()
  await pressButton(page, 'Save')
  await expect(page.getByText('Saved on this device')).toBeVisible()
  await pressButton(page, 'Back')
}

test('decks created, edited and deleted without a server survive a restart and sync later', async ({ page }) => {
  const player = await signInPlayer(page)
  await uploadDeck(player, { name: 'Edited' })
  await uploadDeck(player, { name: 'Obsolete' })
  await page.goto('/decks')
  await expect(getDeckRow(page, 'Obsolete')).toBeVisible()
  // Unlike `setOffline`, this still lets the browser reload the app.
  await page.route('**/api/**', (route) => route.abort())

  await pressButton(page, 'Delete Obsolete')
  await pressButton(page, 'Delete')
  await saveNewDeck(page)
  await getDeckRow(page, 'Edited').click()
  await getTrayCard(page, 'A1-096').click()
  await pressButton(page, 'Save')
  await expect(page.getByText('Saved on this device')).toBeVisible()

  await page.goto('/decks')
  await expect(getDeckRow(page, 'Edited')).toContainText('Draft · 19/20')
  await expect(page.getByText('Not synced')).toBeVisible()
  await page.unrouteAll()
  await pressButton(page, 'Retry')

  await pollServerDecks(player).toMatchObject([
    { name: 'Edited', cards: expect.arrayContaining([{ cardId: 'A1-096', count: 1 }]) },
    { name: 'My deck' },
  ])
})

test('a deck built after "Look around first" joins the account at sign-in', async ({ page }) => {
  const player = await createPlayer()
  await page.goto('/')
  await pressButton(page, 'Look around first')
  await getTab(page, 'Decks').click()
  await saveNewDeck(page)

  await storeSession(page, player)
  await page.goto('/decks')

  await pollServerDecks(player).toMatchObject([{ name: 'My deck' }])
})
