import { expect, test } from '@playwright/test'
import { getUsedCount } from '../support/analyses.ts'
import { getTrayCard, openDeck, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

const PIKACHU = 'A1-094'

test('hints follow each edit and use no quota', async ({ page }) => {
  const player = await signInPlayer(page)
  await uploadDeck(player)
  await openDeck(page)
  const hintButton = page.getByTestId('deck-tray').getByRole('button', { name: /^\d+ hints?/ })
  await expect(hintButton).toContainText('52% of hands open with a lone Basic')

  await getTrayCard(page, PIKACHU).click()
  await getTrayCard(page, PIKACHU).click()
  await expect(hintButton).toContainText('Raichu never reaches play')

  await page.getByRole('checkbox', { name: 'Water' }).click()
  await page.getByRole('checkbox', { name: 'Lightning' }).click()
  await hintButton.click()
  await expect(page.getByRole('dialog')).toContainText(
    'Zapdos ex needs Lightning Energy, but the deck makes only Water.',
  )
  expect(await getUsedCount(player)).toBe(0)
})
