import { expect, test } from '@playwright/test'
import { pressButton } from '../support/controls.ts'
import { getDeckRow, getGridCard, getTrayCard, openDeck, pollServerDecks, uploadDeck } from '../support/decks.ts'
import { signInPlayer } from '../support/players.ts'

const LONG_PRESS_MS = 800

async function openDeckAndRemoveCard(page) {
  const player = await signInPlayer(page)
  await uploadDeck(player)
  await openDeck(page)
  await getTrayCard(page, 'A1-096').click()
  await expect(page.getByText('Unsaved changes')).toBeVisible()
  return player
}

test('a deck built by search and filters reaches the server', async ({ page }) => {
  const player = await signInPlayer(page)
  await page.goto('/decks')
  await pressButton(page, 'New deck')

  await page.getByRole('searchbox').fill('poke ball')
  await getGridCard(page, 'P-A-005').click()
  await pressButton(page, 'Type')
  await page.getByRole('radio', { name: 'Fire' }).click()
  await pressButton(page, 'Clear search')
  await getGridCard(page, 'A1-033').click()
  await page.getByRole('checkbox', { name: 'Fire' }).click()
  await page.getByRole('button', { name: 'My deck' }).click()
  await page.getByRole('textbox', { name: 'Deck name' }).fill('炎のデッキ')
  await pressButton(page, 'Done')
  await pressButton(page, 'Save')

  const cards = ['P-A-005', 'A1-033'].map((cardId) => ({ cardId, count: 1 }))
  await pollServerDecks(player).toMatchObject([{ name: '炎のデッキ', cards, energyTypes: ['fire'] }])
})

test('a third copy is refused with the rule', async ({ page }) => {
  await signInPlayer(page)
  await page.goto('/decks/new')
  await getGridCard(page, 'A1-001').click({ clickCount: 3 })
  await expect(page.getByText('At most 2 copies of Bulbasaur')).toBeVisible()
  await expect(page.getByText('2 / 20')).toBeVisible()
})

test('holding a card opens its detail', async ({ page }) => {
  await signInPlayer(page)
  await page.goto('/decks/new')
  await getGridCard(page, 'A1-004').click({ delay: LONG_PRESS_MS })
  await expect(page.getByRole('dialog').getByText('Giant Bloom')).toBeVisible()
})

test('leaving with unsaved changes offers to save them', async ({ page }) => {
  await openDeckAndRemoveCard(page)
  await pressButton(page, 'Back')
  await pressButton(page, 'Save and leave')
  await expect(getDeckRow(page)).toContainText('Draft · 19/20')
})

test('discarded changes do not return', async ({ page }) => {
  await openDeckAndRemoveCard(page)
  await pressButton(page, 'Back')
  await pressButton(page, 'Discard changes')
  await getDeckRow(page).click()
  await expect(page.getByText('20 / 20')).toBeVisible()
})

test('unsaved changes survive a restart', async ({ page }) => {
  await openDeckAndRemoveCard(page)
  await page.goto('/decks')
  await page.getByText('Continue editing Sparks').click()
  await expect(page.getByText('19 / 20')).toBeVisible()
})

test('a save during a database outage is kept and sent on Retry', async ({ page }) => {
  const player = await openDeckAndRemoveCard(page)
  const outageReply = { status: 503, json: { code: 'service_unavailable', message: 'Database is down' } }
  await page.route('**/api/decks/*', (route) => route.fulfill(outageReply))
  await pressButton(page, 'Save')
  await expect(page.getByText('Saved on this device')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()

  await page.unrouteAll()
  await pressButton(page, 'Retry')
  await pollServerDecks(player).toMatchObject([{ cards: expect.arrayContaining([{ cardId: 'A1-096', count: 1 }]) }])
})

test('a suggested swap opens applied, marked and unsaved', async ({ page }) => {
  const deckId = await uploadDeck(await signInPlayer(page))
  await page.goto(`/decks/${deckId}?remove=P-A-001,P-A-001&add=A2-150,A2-155`)
  await expect(page.getByText('2× Potion out → Cyrus and Mars in')).toBeVisible()
  await expect(getTrayCard(page, 'A2-150')).toBeInViewport()
  await expect(page.getByText('Unsaved changes')).toBeVisible()
})

test('a deck is deleted after confirmation', async ({ page }) => {
  const player = await signInPlayer(page)
  await uploadDeck(player)
  await page.goto('/decks')
  await pressButton(page, 'Delete Sparks')
  await pressButton(page, 'Delete')
  await expect(page.getByRole('heading', { name: 'Build your first deck' })).toBeVisible()
  await pollServerDecks(player).toEqual([])
})
