import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'

const PIKACHU_DECK_CARD_IDS = [
  'A1-094',
  'A1-095',
  'A1-096',
  'A1-104',
  'A1-223',
  'A1-225',
  'P-A-001',
  'P-A-002',
  'P-A-005',
  'P-A-007',
]

export const LEGAL_DECK = {
  name: 'Sparks',
  cards: PIKACHU_DECK_CARD_IDS.map((cardId) => ({ cardId, count: 2 })),
  energyTypes: ['lightning'],
}

/** Saves a deck through the API and returns its id. `overrides` replaces fields of `LEGAL_DECK`. */
export async function uploadDeck(player, overrides = {}) {
  const deckId = randomUUID()
  await player.callApi('PUT', `/decks/${deckId}`, { ...LEGAL_DECK, ...overrides })
  return deckId
}

export function pollServerDecks(player) {
  return expect.poll(async () => (await player.callApi('GET', '/decks')).decks)
}

export function getDeckRow(page, name = LEGAL_DECK.name) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) })
}

/** Loads Deck Arena and opens the builder on the deck called `name`. */
export async function openDeck(page, name) {
  await page.goto('/decks')
  await getDeckRow(page, name).click()
}

export function getGridCard(page, cardId) {
  return page.getByTestId('catalogue-grid').getByRole('button', { name: cardId })
}

export function getTrayCard(page, cardId) {
  return page.getByTestId('deck-tray').getByRole('button', { name: cardId })
}
