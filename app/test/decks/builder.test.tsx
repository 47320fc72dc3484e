import { beforeEach, expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { DeviceEventEmitter } from 'react-native'
import * as cardArtwork from '../../src/ui/art/card-artwork.ts'
import { layOutLists, renderApp } from '../support/render-app.tsx'
import { createMemoryStorage } from '../support/test-services.ts'

const getGrid = () => within(screen.getByTestId('catalogue-grid'))
const pressGridCard = (name) => act(async () => fireEvent.press(getGrid().getByRole('button', { name })))
const searchCatalogue = (query) => act(async () => fireEvent.changeText(screen.getByRole('searchbox'), query))

beforeEach(async () => {
  const deviceStorage = createMemoryStorage({ 'is-guest': JSON.stringify({ version: 1, value: true }) })
  await renderApp({ initialUrl: '/decks/new', services: { deviceStorage } })
  await layOutLists()
})

test('adding a card renders no face of any other card', async () => {
  const getCardArtwork = jest.spyOn(cardArtwork, 'getCardArtwork')
  await pressGridCard(/^Ivysaur/)
  expect(new Set(getCardArtwork.mock.calls.map(([card]) => card.name))).toEqual(new Set(['Ivysaur']))
})

test('narrowing a search renders no face that is already shown', async () => {
  await searchCatalogue('saur')
  expect(getGrid().getByRole('button', { name: /A1-002/ })).toBeOnTheScreen()
  const getCardArtwork = jest.spyOn(cardArtwork, 'getCardArtwork').mockClear()
  await searchCatalogue('ivysaur')
  expect(getGrid().queryByRole('button', { name: /^Bulbasaur/ })).toBeNull()
  expect(getCardArtwork.mock.calls.map(([card]) => card.id)).not.toContain('A1-002')
})

test('a fourth energy type is refused', async () => {
  for (const name of ['Grass', 'Fire', 'Water', 'Metal']) {
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })))
  }
  expect(screen.getByRole('checkbox', { name: 'Metal' })).not.toBeChecked()
  expect(screen.getByText('At most 3 energy types')).toBeOnTheScreen()
})

test('the tray shrinks to its counter while the keyboard is open', async () => {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 }
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }))
  expect(screen.getByText('0 / 20')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Analyse' })).toBeNull()
})

test('Share QR is disabled while the deck breaks a rule', () => {
  expect(screen.getByRole('button', { name: 'Share QR' })).toBeDisabled()
})
