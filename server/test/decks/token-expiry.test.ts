import { loadSessionStore } from '@deck/app/services/session-store.ts'
import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals'
import { endSession, startSession } from '../../src/features/accounts/sessions.ts'
import { HOUR_MS, useTestServer } from '../support/test-server.ts'
import { createDraft } from './deck-fixtures.ts'
import { createMapStorage, loadDeckStore, startDevice } from './test-device.ts'

// These tests run the app's session store, HTTP client and deck store against the real server.
const server = useTestServer()

let apiUrl, player, tokens, deviceStorage, sessionStore

async function syncWithCurrentSession() {
  const { api, session } = sessionStore.state.getState()
  const deckStore = await loadDeckStore({ userId: session.userId, api, deviceStorage })
  await deckStore.syncData()
}

async function listServerDeckNames() {
  const { body } = await player.sendRequest('GET', '/decks')
  return body.decks.map(({ name }) => name)
}

const getSessionStatus = () => sessionStore.state.getState().session.status

beforeAll(async () => {
  apiUrl = await server.fastify.listen({ host: '127.0.0.1', port: 0 })
})

beforeEach(async function queueEditAndExpireAccessToken() {
  player = await server.createPlayer()
  const offlineDevice = await startDevice(player)
  await offlineDevice.store.createDeck(createDraft('Queued'))
  deviceStorage = createMapStorage(offlineDevice.items)
  sessionStore = await loadSessionStore({ apiUrl, deviceStorage, secureStorage: createMapStorage(new Map()) })
  tokens = await startSession(server.deps, player)
  await sessionStore.signIn(tokens)
  server.clock.advanceBy(HOUR_MS)
})

afterEach(() => jest.restoreAllMocks())

test('queued edits are sent after the access token is refreshed', async () => {
  await syncWithCurrentSession()
  expect(await listServerDeckNames()).toEqual(['Queued'])
})

test('a refresh that gets no reply does not sign the player out', async () => {
  const originalFetch = globalThis.fetch
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((request) =>
      request.url.endsWith('/auth/refresh')
        ? Promise.reject(new TypeError('Network request failed'))
        : originalFetch(request),
    )
  await syncWithCurrentSession()
  expect(await listServerDeckNames()).toEqual([])
  expect(getSessionStatus()).toBe('signedIn')
})

test('edits queued when the session ends are sent after the next sign-in', async () => {
  await endSession(server.deps, tokens.refreshToken)
  await syncWithCurrentSession()
  expect(getSessionStatus()).toBe('signedOut')

  await sessionStore.signIn(await startSession(server.deps, player))
  await syncWithCurrentSession()
  expect(await listServerDeckNames()).toEqual(['Queued'])
})
