import bundledMeta from '@deck/data/meta.json' with { type: 'json' }
import { expect, test } from '@playwright/test'
import { getTab } from '../support/controls.ts'
import { signInPlayer } from '../support/players.ts'

const [topArchetype] = bundledMeta.archetypes

test('a player reads an archetype and copies its list', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('/meta')
  await page.getByRole('button', { name: topArchetype.name }).click()
  await expect(page.getByText(topArchetype.strategy)).toBeVisible()

  await page.getByRole('button', { name: 'Copy to my decks' }).click()

  await expect(page).toHaveURL(/\/decks\/[\da-f-]{36}/)
  await expect.poll(async () => JSON.stringify(await player.callApi('GET', '/decks'))).toContain(topArchetype.name)
})

test('a downloaded tier list survives a restart without the server', async ({ page }) => {
  const json = { ...bundledMeta, version: 'downloaded', archetypes: [{ ...topArchetype, name: 'Sleep control' }] }
  await signInPlayer(page)
  await page.route('**/api/meta', (route) => route.fulfill({ json }))
  await page.goto('/meta')
  await expect(page.getByText('Sleep control')).toBeVisible()

  await page.route('**/api/**', (route) => route.abort())
  await page.reload()

  await expect(page.getByText(/Offline · last updated/)).toBeVisible()
  await expect(page.getByText('Sleep control')).toBeVisible()
})

test('an archetype with a card that is not in the catalogue still opens', async ({ page }) => {
  const decklist = topArchetype.decklist.with(0, { cardId: 'Z9-001', count: 1 })
  const archetypes = [{ ...topArchetype, decklist, keyCardIds: ['Z9-001'] }]
  await signInPlayer(page)
  await page.route('**/api/meta', (route) => route.fulfill({ json: { ...bundledMeta, version: 'newer', archetypes } }))

  await page.goto(`/archetypes/${topArchetype.id}`)

  await expect(page.getByRole('button', { name: 'Download new cards' })).toBeVisible()
})

test('a tier list with an unknown card triggers another catalogue check', async ({ page }) => {
  const archetypes = [{ ...topArchetype, decklist: topArchetype.decklist.with(0, { cardId: 'Z9-001', count: 1 }) }]
  await signInPlayer(page)
  const metaRoute = new Promise((resolve) => page.route('**/api/meta', resolve))
  const firstCheck = page.waitForResponse('**/api/catalogue')
  await page.goto(`/archetypes/${topArchetype.id}`)
  await firstCheck
  await expect(page.getByText(topArchetype.strategy)).toBeVisible()

  const secondCheck = page.waitForResponse('**/api/catalogue')
  await (await metaRoute).fulfill({ json: { ...bundledMeta, version: 'newer', archetypes } })

  expect((await secondCheck).status()).toBe(304)
})

test('old results are marked with their age', async ({ page }) => {
  await signInPlayer(page)
  await page.clock.install({ time: Date.parse(bundledMeta.lastResultDate) + 20 * 24 * 60 * 60 * 1000 })

  await page.goto('/meta')

  await expect(page.getByText('Results are 20 days old')).toBeVisible()
})

test('an early tier list says so, and shows trends and flexible cards', async ({ page }) => {
  const trend = { previousShare: 4, recentShare: 9 }
  const archetypes = [{ ...topArchetype, trend, flexibleCards: [{ cardId: 'P-A-001', share: 35 }] }]
  const json = { ...bundledMeta, version: 'early', isEarly: true, archetypes }
  await signInPlayer(page)
  await page.route('**/api/meta', (route) => route.fulfill({ json }))
  await page.goto('/meta')
  await expect(page.getByText('Early days')).toBeVisible()

  await page.getByRole('button', { name: topArchetype.name }).click()

  await expect(page.getByText('Rising: 9.0% of decks')).toBeVisible()
  await expect(page.getByText('35%', { exact: true })).toBeVisible()
})

test('For me lists the deck with the fewest missing cards first', async ({ page }) => {
  const { name, decklist } = bundledMeta.archetypes.find((archetype) => archetype.name === 'Lopunny / Raboot')
  const copies = Object.fromEntries(decklist.map(({ cardId, count }) => [cardId, count]))
  const player = await signInPlayer(page)
  await player.callApi('PATCH', '/collection', { copies: { ...copies, 'P-A-007': 1 } })
  await page.goto('/meta')

  await getTab(page, 'For me').click()

  await expect(page.getByRole('button', { name: new RegExp(`${name}.*1 card missing`) })).toBeInViewport()
})
