import { execFile } from 'node:child_process'
import { mkdir, writeFile } from 'node:fs/promises'
import { promisify } from 'node:util'
import { test as baseTest, expect } from '@playwright/test'
import pg from 'pg'
import { createPrinting } from '../../server/test/content/expansion-fixtures.ts'
import { waitForResult } from '../support/analyses.ts'
import { getTab, pressButton } from '../support/controls.ts'
import { getDeckRow, getGridCard, LEGAL_DECK, uploadDeck } from '../support/decks.ts'
import startStack from '../support/global-setup.ts'
import { signInPlayer } from '../support/players.ts'

const EXPANSION = { code: 'Z1', name: 'Invented Frontier', releasedAt: '2026-12-17', cardCount: 40 }
const attacks = [{ name: 'Test Bolt', cost: ['lightning'], damage: 40, text: 'Swap seats with your opponent.' }]
const PRINTINGS = Array.from({ length: EXPANSION.cardCount }, (_, index) => createPrinting(index + 1, { attacks }))
const PRINTING = PRINTINGS.at(-1)

// These tests change the catalogue, so they have their own database. The shared stack still serves the app's files.
const sharedEnvironment = { ...process.env }
const test = baseTest.extend({ baseURL: ({ browserName: _ }, use) => use(process.env.E2E_APP_URL) })
let stopStack

test.beforeAll(async () => {
  process.env.E2E_BUNDLER_URL = process.env.E2E_APP_URL
  stopStack = await startStack()
})

test.afterAll(async () => {
  await stopStack()
  Object.assign(process.env, sharedEnvironment)
})

async function importExpansion(directory) {
  await mkdir(`${directory}/sets`, { recursive: true })
  await writeFile(`${directory}/expansions.json`, JSON.stringify([EXPANSION]))
  await writeFile(`${directory}/sets/Z1.json`, JSON.stringify(PRINTINGS))
  await promisify(execFile)('npm', ['run', 'operator', '--', 'import-expansion', `${directory}/sets/Z1.json`], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL },
  })
}

async function executeSql(statement) {
  const pool = new pg.Pool({ connectionString: process.env.E2E_DATABASE_URL })
  await pool.query(statement).finally(() => pool.end())
}

test('a player builds and analyses a deck with an expansion that was imported while the app was open', async ({
  page,
}, testInfo) => {
  test.slow()
  const player = await signInPlayer(page)
  await uploadDeck(player, { cards: LEGAL_DECK.cards.filter(({ cardId }) => cardId !== 'A1-104') })
  await page.goto('/decks')
  await expect(getDeckRow(page)).toBeVisible()

  await importExpansion(testInfo.outputPath())
  await getTab(page, 'Meta').click()
  await expect(page.getByText(`before ${EXPANSION.name} came out`)).toBeVisible()

  await getTab(page, 'Decks').click()
  await getDeckRow(page).click()
  await page.getByRole('searchbox').fill(PRINTING.name)
  await getGridCard(page, PRINTING.id).click()
  await getGridCard(page, PRINTING.id).click()
  await page.getByRole('searchbox').blur()
  await pressButton(page, 'Analyse')
  await waitForResult(page)

  await expect(page.getByText(`Not simulated: ${PRINTING.name}.`)).toBeVisible()
})

test("card faces load artwork from the operator's URL template", async ({ page }) => {
  await page.route('https://artwork.invalid/**', (route) => route.fulfill({ status: 404 }))
  await executeSql(
    "UPDATE catalogue_settings SET image_url_template = 'https://artwork.invalid/{set}/{paddedNumber}.webp'",
  )
  const artworkRequest = page.waitForRequest(/^https:\/\/artwork\.invalid\/[\w-]+\/\d{3}\.webp$/)
  await signInPlayer(page)

  await page.goto('/meta')

  expect((await artworkRequest).resourceType()).toBe('image')
})
