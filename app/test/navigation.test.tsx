import { expect, test } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'
import { renderApp } from './support/render-app.tsx'

async function renderAsGuest() {
  await renderApp()
  fireEvent.press(await screen.findByRole('button', { name: 'Look around first' }))
}

test('Home shows a guest the top archetypes without a connection', async () => {
  await renderAsGuest()
  expect(await screen.findByText('Top of the meta')).toBeTruthy()
})

test('pressing a tab selects it', async () => {
  await renderAsGuest()
  fireEvent.press(await screen.findByRole('tab', { name: 'Meta' }))
  expect(await screen.findByRole('tab', { name: 'Meta', selected: true })).toBeTruthy()
})

test('an unknown link offers a way to Home', async () => {
  await renderApp({ initialUrl: '/no-such-screen' })
  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeTruthy()
})
