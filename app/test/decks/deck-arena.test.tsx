import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { fireEvent, screen } from 'expo-router/testing-library'
import { layOutLists, renderApp } from '../support/render-app.tsx'
import { createSignedInStorage } from '../support/test-account.ts'
import { DECKS_REPLY } from '../support/test-analyses.ts'

test('the empty prompt appears only after the first sync has found no decks', async () => {
  let resolveReply
  const reply = new Promise((resolve) => (resolveReply = resolve))
  await renderApp({ initialUrl: '/decks', services: createSignedInStorage(), replies: { 'GET /decks': () => reply } })
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  expect(screen.queryByText('Build your first deck')).toBeNull()

  resolveReply({ decks: [], deletedIds: [], revision: 0 })
  expect(await screen.findByText('Build your first deck')).toBeOnTheScreen()
})

test.each(['/decks', '/trade?tab=radar'])(
  '%s reports a failed first sync, not an empty account',
  async (initialUrl) => {
    await renderApp({ initialUrl, services: createSignedInStorage() })
    expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen()
  },
)

test('a search lists only the decks whose name matches', async () => {
  const names = ['Évoli', ...Array.from({ length: 7 }, (_, index) => `Deck ${index}`)]
  const decks = names.map((name) => ({ ...DECKS_REPLY.decks[0], id: randomUUID(), name }))
  await renderApp({
    initialUrl: '/decks',
    services: createSignedInStorage(),
    replies: { 'GET /decks': { ...DECKS_REPLY, decks } },
  })
  fireEvent.changeText(await screen.findByLabelText('Search your decks'), 'evoli')
  await layOutLists()
  expect(screen.getByLabelText(/^Delete /)).toHaveAccessibleName('Delete Évoli')
})
