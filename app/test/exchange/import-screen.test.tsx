import catalogueData from '@deck/data/catalogue.json'
import { encodeAppCode } from '@deck/domain/exchange'
import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { renderApp } from '../support/render-app.tsx'

const SETTLE_DURATION_MS = 100

const createCode = (cardId) => encodeAppCode({ name: 'Shared', cards: [{ cardId, count: 2 }], energyTypes: ['fire'] })
const createLink = (text) => `/import?deck=${encodeURIComponent(text)}`
const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS))

async function openImport(options) {
  await renderApp({ initialUrl: '/import', ...options })
  await advanceTimers()
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTimers()
}

async function choosePictureWithCodes(texts) {
  const pictures = { pickPicture: async () => 'file:///picture.png', scanQrCodes: async () => texts }
  await openImport({ services: { pictures } })
  await pressControl('Choose picture')
}

test('a denied camera shows a message and a Settings button', async () => {
  const openSystemSettings = jest.fn()
  await openImport({ services: { openSystemSettings } })
  await pressControl('Scan with camera')
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen()
  await pressControl('Settings')
  expect(openSystemSettings).toHaveBeenCalled()
})

test('the deck code is selected among the QR codes of a picture', async () => {
  await choosePictureWithCodes(['https://example.com', createCode('A1-033')])
  expect(screen.getByDisplayValue('Shared')).toBeOnTheScreen()
})

test.each([
  [/No QR code found/, []],
  [/isn’t a deck code/, ['https://example.com']],
  [/several deck codes/, [createCode('A1-033'), createCode('A1-001')]],
])('a picture without exactly one deck code shows %s', async (expectedMessage, texts) => {
  await choosePictureWithCodes(texts)
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test('pasted text over 64 KB is refused', async () => {
  await openImport({ services: { clipboard: { readText: async () => '2 Sabrina\n'.repeat(7000) } } })
  await pressControl('Paste')
  expect(screen.getByText(/over 64 KB/)).toBeOnTheScreen()
})

test('a misspelt card joins the deck only when its suggestion is selected', async () => {
  await openImport({ initialUrl: createLink('2 Cyrus, 2 Giovani') })
  expect(screen.getByText('2 of 20 cards')).toBeOnTheScreen()
  await pressControl('Giovanni', 'checkbox')
  expect(screen.getByText('4 of 20 cards')).toBeOnTheScreen()
})

test('a code with an unknown card is rejected with the expansion to update', async () => {
  await openImport({ initialUrl: createLink(createCode('F7-043')) })
  expect(screen.getByText(/update expansion F7/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save deck' })).toBeDisabled()
})

test('an unknown card downloads the newer catalogue and is then read', async () => {
  const replies = {}
  await openImport({ replies })
  const newPrinting = { ...catalogueData.printings[0], id: 'A1-999', number: 999 }
  replies['GET /catalogue'] = {
    ...catalogueData,
    version: 'newer',
    printings: [...catalogueData.printings, newPrinting],
  }

  fireEvent.changeText(screen.getByLabelText('Deck list or code'), createCode('A1-999'))
  expect(await screen.findByText('2 of 20 cards')).toBeOnTheScreen()
})
