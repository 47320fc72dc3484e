import { expect, test } from '@playwright/test'
import { insertAnalysis } from '../support/analyses.ts'
import { pressButton } from '../support/controls.ts'
import { LEGAL_DECK, openDeck, pollServerDecks, uploadDeck } from '../support/decks.ts'
import { shareScoreCard } from '../support/exchange.ts'
import { launchWithFakeCamera } from '../support/fake-camera.ts'
import { getPngSize, readPixels } from '../support/images.ts'
import { openDevicePage, signInPlayer } from '../support/players.ts'

const SCORE_CARD_SIZE = { width: 1080, height: 1350 }
const GRADE_NAME_REGION = { left: 712, right: 1032, top: 365, bottom: 426 }
const DIAMOND_COLOR = 0xbfebff

function countPixelsOfColor(rgbaPixels, { left, right, top, bottom }, color) {
  let pixelCount = 0
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (rgbaPixels.readUIntBE(4 * (y * SCORE_CARD_SIZE.width + x), 3) === color) pixelCount++
    }
  }
  return pixelCount
}

test('check 6: sharing an analysis with score 92 opens the share sheet with a Diamond image', async ({ page }) => {
  const analysisId = await insertAnalysis(await signInPlayer(page), { score: 92 })
  await page.goto(`/analyses/${analysisId}`)

  const image = await shareScoreCard(page)

  const scoreCard = page.getByTestId('score-card')
  await expect(scoreCard.getByText('92', { exact: true })).toBeVisible()
  await expect(scoreCard.getByText('Diamond')).toBeVisible()
  expect(getPngSize(image)).toEqual(SCORE_CARD_SIZE)
  const pixels = await readPixels(page, image, SCORE_CARD_SIZE)
  expect(countPixelsOfColor(pixels, GRADE_NAME_REGION, DIAMOND_COLOR)).toBeGreaterThan(2000)
})

test('check 7: a deck shared as a QR code and scanned on a second account is saved identically', async ({ page }) => {
  // A1-285 is a rare printing of A1-096.
  const cards = LEGAL_DECK.cards.map((entry) => (entry.cardId === 'A1-096' ? { ...entry, cardId: 'A1-285' } : entry))
  const deck = { name: 'ピカチュウ Éclair', cards, energyTypes: ['water', 'lightning'] }
  await uploadDeck(await signInPlayer(page), deck)
  await openDeck(page, deck.name)
  await pressButton(page, 'Share QR')

  const secondBrowser = await launchWithFakeCamera(page.getByRole('img', { name: 'QR code of this deck' }))
  try {
    const secondPage = await openDevicePage(secondBrowser, { permissions: ['camera'] })
    const secondPlayer = await signInPlayer(secondPage)
    await secondPage.goto('/decks')
    await pressButton(secondPage, 'Import QR')
    await pressButton(secondPage, 'Save deck')

    await pollServerDecks(secondPlayer).toMatchObject([deck])
  } finally {
    await secondBrowser.close()
  }
})
