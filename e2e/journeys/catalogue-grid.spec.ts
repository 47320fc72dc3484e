import catalogueData from '@deck/data/catalogue.json' with { type: 'json' }
import { createCatalogue, searchCards } from '@deck/domain/cards'
import { expect, test } from '@playwright/test'
import { getGridCard } from '../support/decks.ts'

const COLUMN_COUNT = 3
const ROW_HEIGHT = 168
const CHECKED_CARD_COUNT = 2 * COLUMN_COUNT

const catalogue = createCatalogue(catalogueData)

/** Runs in the page. Returns the labels of the cards in the viewport, in reading order. */
function listVisibleLabels(grid) {
  const viewport = grid.getBoundingClientRect()
  return [...grid.querySelectorAll('button[aria-label]')]
    .map((button) => ({ label: button.ariaLabel, box: button.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom > viewport.top && box.top < viewport.bottom)
    .sort((left, right) => left.box.top - right.box.top || left.box.left - right.box.left)
    .map(({ label }) => label)
}

async function expectRowAtTop(page, rowIndex, query = '') {
  const results = searchCards({ query }, catalogue).slice(rowIndex * COLUMN_COUNT)
  const expectedLabels = results
    .slice(0, CHECKED_CARD_COUNT)
    .map(({ printing }) => expect.stringContaining(printing.id))
  await expect
    .poll(async () =>
      (await page.getByTestId('catalogue-grid').evaluate(listVisibleLabels)).slice(0, CHECKED_CARD_COUNT),
    )
    .toEqual(expectedLabels)
}

test.beforeEach(async ({ page }) => {
  await page.goto('/decks/new')
  await getGridCard(page, 'A1-001').hover()
})

test('recycled cells show the cards of their new rows', async ({ page }) => {
  let rowIndex = 0
  for (const rowCount of [1, 2, 1, 3, 1, 300, -1, -2, -1]) {
    rowIndex += rowCount
    await page.mouse.wheel(0, rowCount * ROW_HEIGHT)
    await expectRowAtTop(page, rowIndex)
  }
})

test('a search from a scrolled grid shows its best matches', async ({ page }) => {
  await page.mouse.wheel(0, 300 * ROW_HEIGHT)
  await expectRowAtTop(page, 300)
  for (const query of ['ch', 'chari', 'zzzz', 'pika', '']) {
    await page.getByRole('searchbox').fill(query)
    await expectRowAtTop(page, 0, query)
  }
})
