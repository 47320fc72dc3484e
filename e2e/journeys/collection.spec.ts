import { expect, test } from '@playwright/test'
import { insertAnalysis, waitForResult } from '../support/analyses.ts'
import { getButton, getTab, pickFile, receiveSharedFile } from '../support/controls.ts'
import { getGridCard, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

const expectServerCopies = (player) => expect.poll(async () => (await player.callApi('GET', '/collection')).copies)

function chooseFile(page, content) {
  return pickFile(getButton(page, /^Choose/), {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  })
}

test('copies marked offline reach the server after reconnecting', async ({ page, context }) => {
  const player = await signInPlayer(page)
  await page.goto('/collection')
  await getGridCard(page, 'A1-001').click()
  await expectServerCopies(player).toEqual({ 'A1-001': 1 })

  await context.setOffline(true)
  await getGridCard(page, 'A1-002').dblclick()
  await expect(page.getByText('your changes will sync later')).toBeVisible()
  await context.setOffline(false)

  await expectServerCopies(player).toEqual({ 'A1-001': 1, 'A1-002': 2 })
})

test('an import previews its changes and bad rows before applying them', async ({ page }) => {
  const player = await signInPlayer(page)
  await player.callApi('PATCH', '/collection', { copies: { 'A1-001': 5 } })
  await page.goto('/collection')
  await page.getByRole('button', { name: 'Import CSV' }).click()

  await chooseFile(page, 'Id,CardName,NumberOwned\nA1-1,Bulbasaur,0\nA1-2,Ivysaur,3\nA1-3,Venusaur,two')
  await expect(page.getByText('5 → 0')).toBeVisible()
  await getTab(page, '1 row skipped').click()
  await expect(page.getByText('Line 4')).toBeVisible()
  await page.getByRole('button', { name: 'Apply 2 changes' }).click()

  await expect(getGridCard(page, 'A1-002, 3 copies')).toBeVisible()
  await expectServerCopies(player).toEqual({ 'A1-002': 3 })
})

test("importing the export of an expansion's commons changes nothing", async ({ page }) => {
  await signInPlayer(page)
  await page.goto('/collection')
  await page.getByRole('button', { name: 'Mark a set' }).click()
  await page.getByRole('checkbox', { name: 'Genetic Apex' }).click()
  await page.getByRole('button', { name: 'Mark 100 cards' }).click()

  const exportedText = String(await receiveSharedFile(getButton(page, 'Export CSV')))
  expect(exportedText).toContain('A1-1,Bulbasaur,2')
  await page.getByRole('button', { name: 'Import CSV' }).click()
  await chooseFile(page, exportedText)

  await expect(page.getByText('Nothing to change')).toBeVisible()
})

test('Radar asks a player who has marked nothing', async ({ page }) => {
  await uploadDeck(await signInPlayer(page))
  await page.goto('/trade?tab=radar')
  await expect(page.getByText('Which cards do you own?')).toBeVisible()
  await expect(page.getByTestId('missing-card')).toHaveCount(0)

  await page.getByRole('button', { name: 'Mark what I own' }).click()
  await page.getByRole('button', { name: 'I own them all' }).click()
  await page.getByRole('button', { name: 'Done' }).click()

  await expect(page.getByText('Nothing missing')).toBeVisible()
})

test('an analysis can be limited to owned cards', async ({ page }) => {
  const player = await signInPlayer(page, { isPro: true })
  const ownedIds = Array.from({ length: 226 }, (_, index) => `A1-${String(index + 1).padStart(3, '0')}`)
  await player.callApi('PATCH', '/collection', { copies: Object.fromEntries(ownedIds.map((id) => [id, 2])) })
  const analysisId = await insertAnalysis(player, { deckId: await uploadDeck(player) })
  await page.goto(`/analyses/${analysisId}`)

  await page.getByRole('button', { name: 'Suggest only cards I own' }).click()
  await expect(page).not.toHaveURL(new RegExp(analysisId))
  await waitForResult(page)

  await expect(page.getByText('only cards you owned')).toBeVisible()
  await expect(page.getByText(/^Missing/).filter({ visible: true })).toHaveCount(0)
  await expect(page.getByText('Owned', { exact: true }).filter({ visible: true }).first()).toBeVisible()
})
