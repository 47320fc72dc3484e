import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import meta from '@deck/data/meta.json' with { type: 'json' }
import { createCatalogue } from '@deck/domain/cards'
import { encodeGameCode } from '@deck/domain/exchange'
import { expect, test } from '@playwright/test'
import { insertAnalysis } from '../support/analyses.ts'
import { getTab, pressButton, receiveSharedFile } from '../support/controls.ts'
import { LEGAL_DECK, openDeck, pollServerDecks, uploadDeck } from '../support/decks.ts'
import { drawDottedCode } from '../support/dotted-code.ts'
import { importPicture, shareScoreCard } from '../support/exchange.ts'
import { recompressImage } from '../support/images.ts'
import { signInPlayer } from '../support/players.ts'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

async function saveAndExpectLegalDeck(page, player) {
  await pressButton(page, 'Save deck')
  const { cards, energyTypes } = LEGAL_DECK
  await pollServerDecks(player).toMatchObject([{ cards: expect.arrayContaining(cards), energyTypes }])
}

async function openShareSheet(page) {
  await uploadDeck(await signInPlayer(page))
  await openDeck(page)
  await pressButton(page, 'Share QR')
}

test('a typed list is saved as a draft with the chosen card and suggested energy', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('/import')
  await page.getByRole('textbox', { name: 'Deck list' }).fill('2x Charmander\n2 Missingno')
  await expect(page.getByText('“Missingno”: no card has this name.')).toBeVisible()
  await page.getByRole('button', { name: 'Which Charmander?' }).click()
  await page.getByRole('radio', { name: 'Genetic Apex' }).click()
  await pressButton(page, 'Save as draft')

  await pollServerDecks(player).toMatchObject([{ cards: [{ cardId: 'A1-033', count: 2 }], energyTypes: ['fire'] }])
})

test('a score card imports after JPEG recompression at half its size', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto(`/analyses/${await insertAnalysis(player, { score: 80 })}`)
  const jpeg = await recompressImage(page, await shareScoreCard(page), { scale: 0.5, quality: 0.5 })

  await importPicture(page, jpeg, 'image/jpeg')
  await saveAndExpectLegalDeck(page, player)
})

test('a screenshot of a dotted game code with a centre icon imports', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('about:blank')
  await page.setContent(drawDottedCode(encodeGameCode(LEGAL_DECK, createCatalogue(catalogueData)), 360))

  await importPicture(page, await page.screenshot())
  await saveAndExpectLegalDeck(page, player)
})

test('the shared image of a game code imports', async ({ page }) => {
  await openShareSheet(page)
  await getTab(page, 'For the game').click()
  const image = await receiveSharedFile(page.getByRole('button', { name: 'Share image' }))

  const recipient = await signInPlayer(page)
  await importPicture(page, image)
  await expect(page.getByText('From a game code')).toBeVisible()
  await saveAndExpectLegalDeck(page, recipient)
})

test('a copied link opens the preview', async ({ page }) => {
  await openShareSheet(page)
  await pressButton(page, 'Copy link')
  await expect(page.getByText('Link copied')).toBeVisible()
  const link = await page.evaluate(() => navigator.clipboard.readText())

  const recipient = await signInPlayer(page)
  await page.goto(link.replace('carddeckanalysis://', '/'))
  await saveAndExpectLegalDeck(page, recipient)
})

test("an archetype's list is copied as text and pasted back", async ({ page }) => {
  await signInPlayer(page)
  await page.goto(`/archetypes/${meta.archetypes[0].id}`)
  await pressButton(page, 'Share QR')
  await pressButton(page, 'Copy as text')
  await expect(page.getByText('Deck list copied')).toBeVisible()

  await page.goto('/import')
  await pressButton(page, 'Paste')
  await expect(page.getByText('20 of 20 cards')).toBeVisible()
})

test('sharing offline shows the retry banner', async ({ page, context }) => {
  await openShareSheet(page)
  await context.setOffline(true)
  await expect(page.getByText('sharing needs a connection')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Share image' })).toBeDisabled()
})
