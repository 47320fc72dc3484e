import { expect, test } from '@playwright/test'
import { getButton, getTab } from '../support/controls.ts'
import { getTrayCard, openDeck, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

test('check 1: a new account sees the empty Deck Arena with New deck and Import QR', async ({ page }) => {
  await signInPlayer(page)
  await page.goto('/')
  await getTab(page, 'Decks').click()

  await expect(page.getByRole('heading', { name: 'Deck Arena' })).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Build your first deck' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'New deck' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Import QR' })).toBeVisible()
})

test('check 2: a deck with 19 cards cannot be analysed and shows the rule', async ({ page }) => {
  await uploadDeck(await signInPlayer(page))
  await openDeck(page)
  const analyseButton = getButton(page, 'Analyse')
  await expect(analyseButton).toBeEnabled()

  await getTrayCard(page, 'A1-096').click()

  await expect(page.getByText('19 / 20')).toBeVisible()
  await expect(analyseButton).toBeDisabled()
  await expect(page.getByText('20 cards required')).toBeVisible()
})
