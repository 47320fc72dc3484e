import { expect, test } from '@jest/globals'
import { screen } from 'expo-router/testing-library'
import { renderApp } from '../support/render-app.tsx'
import { createSignedInStorage } from '../support/test-account.ts'
import { PROPOSAL } from '../support/test-trades.ts'

test('a notification that launches the app opens its proposal', async () => {
  const push = {
    subscribeToTaps(listener) {
      listener({ screen: 'proposal', proposalId: PROPOSAL.id })
      return () => {}
    },
  }
  await renderApp({
    services: { ...createSignedInStorage(), push },
    replies: { [`GET /proposals/${PROPOSAL.id}`]: PROPOSAL },
  })
  expect(await screen.findByText('0011-2222-3333-4444')).toBeTruthy()
})

test('without a connection, the Trade tab shows a retry banner', async () => {
  await renderApp({ initialUrl: '/trade', services: createSignedInStorage() })
  expect(await screen.findByText('Trading needs a connection', {}, { timeout: 5000, interval: 500 })).toBeTruthy()
})

test('a trading link asks a visitor to sign in', async () => {
  await renderApp({ initialUrl: '/trades/proposals' })
  expect(screen.getByText(/^Sign in to offer/)).toBeTruthy()
})
