import { expect, jest, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { renderApp } from '../support/render-app.tsx'
import { createSignedInStorage, TEST_PROFILE } from '../support/test-account.ts'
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

test('a server failure is not reported as a missing connection', async () => {
  const refusal = JSON.stringify({ code: 'service_unavailable', message: 'The database is unavailable' })
  const replies = {
    'GET /matches': () => new Response(refusal, { status: 503, headers: { 'content-type': 'application/json' } }),
  }
  await renderApp({ initialUrl: '/trade', services: createSignedInStorage(), replies })
  expect(await screen.findByText(/^The service is unavailable/, {}, { timeout: 5000, interval: 500 })).toBeTruthy()
})

test('a proposal is accepted once the missing friend ID has been saved', async () => {
  const acceptProposal = jest.fn(() => PROPOSAL)
  await renderApp({
    initialUrl: `/trades/proposals/${PROPOSAL.id}`,
    services: createSignedInStorage({ friendId: null }),
    replies: {
      [`GET /proposals/${PROPOSAL.id}`]: { ...PROPOSAL, state: 'pending', actions: ['accept'] },
      [`PATCH /proposals/${PROPOSAL.id}`]: acceptProposal,
      'PATCH /me': TEST_PROFILE,
    },
  })
  fireEvent.press(await screen.findByText('Accept'))
  fireEvent.changeText(screen.getByLabelText('Friend ID'), '0012 3456 7890 1234')
  fireEvent.press(screen.getByText('Save and continue'))
  await waitFor(() => expect(acceptProposal).toHaveBeenCalledTimes(1))
})
