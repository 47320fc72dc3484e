import { expect, test } from '@jest/globals'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { DeviceEventEmitter } from 'react-native'
import { layOutLists, renderApp } from './support/render-app.tsx'
import { createSignedInStorage } from './support/test-account.ts'

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
const pressControl = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })))

test('the back button returns from another tab to Home', async () => {
  await renderApp({ services: createSignedInStorage() })
  await pressControl('tab', 'Decks')
  await pressBackButton()
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
})

test('the back button asks before it leaves an unsaved deck', async () => {
  await renderApp({ initialUrl: '/decks', services: createSignedInStorage() })
  await layOutLists()
  await pressControl('button', 'New deck')
  await pressControl('checkbox', 'Fire')
  await pressBackButton()
  expect(screen.getByText('Save your changes?')).toBeOnTheScreen()
})

test('the back button asks before it discards a typed deck list', async () => {
  await renderApp({ initialUrl: '/decks', services: createSignedInStorage() })
  await layOutLists()
  await pressControl('button', 'Import QR')
  fireEvent.changeText(await screen.findByLabelText('Deck list or code'), '2 Potion')
  await pressBackButton()
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})
