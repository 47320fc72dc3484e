import { getProfile, refreshSession, revokeSession } from '@deck/contract/accounts'
import { beforeEach, expect, jest, test } from '@jest/globals'
import { ApiError } from '../src/services/api-error.ts'
import { sendRequest } from '../src/services/send-request.ts'
import { loadSessionStore } from '../src/services/session-store.ts'
import { TEST_PROFILE } from './support/test-account.ts'
import { createTestServices } from './support/test-services.ts'

jest.mock('../src/services/send-request.ts', () => ({ sendRequest: jest.fn() }))

// The query cache's garbage collection timer would keep the process alive.
jest.useFakeTimers()

const ANA_ID = '00000000-0000-4000-8000-00000000000a'
const BO_ID = '00000000-0000-4000-8000-00000000000b'
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' }

const rejectWith = (status, code) => Promise.reject(new ApiError(status, { code, message: code }))
const listCalls = (endpoint) => sendRequest.mock.calls.filter((call) => call[1] === endpoint)

function createSignInReply(id) {
  const profile = { ...TEST_PROFILE, id, isPro: true }
  return { accessToken: `expired-${id}`, refreshToken: `refresh-${id}`, profile }
}

/** Simulates a server that accepts only the access token of NEW_TOKENS. */
function mockServer(handleRefresh = async () => NEW_TOKENS) {
  sendRequest.mockImplementation(async ({ accessToken }, endpoint) => {
    if (endpoint === refreshSession) return handleRefresh()
    const isAuthorized = endpoint.access === 'public' || accessToken === NEW_TOKENS.accessToken
    return isAuthorized ? {} : rejectWith(401, 'unauthorized')
  })
}

let services
let store
const callApi = () => store.state.getState().api.call(getProfile, {})
const getStateAfterRestart = async () => (await loadSessionStore(services)).state.getState()

beforeEach(async () => {
  sendRequest.mockReset()
  mockServer()
  services = createTestServices()
  store = await loadSessionStore(services)
  await store.signIn(createSignInReply(ANA_ID))
})

test('a restart restores the session and profile without a request', async () => {
  expect(await getStateAfterRestart()).toMatchObject({ session: { userId: ANA_ID }, profile: { isPro: true } })
  expect(sendRequest).not.toHaveBeenCalled()
})

test('simultaneous calls with an expired token share one refresh', async () => {
  await Promise.all([callApi(), callApi(), callApi()])
  expect(listCalls(refreshSession)).toHaveLength(1)
})

test('refreshed tokens survive a restart', async () => {
  await callApi()
  const { api } = await getStateAfterRestart()
  await api.call(getProfile, {})
  expect(listCalls(refreshSession)).toHaveLength(1)
})

test.each([
  [0, 'unreachable'],
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
])('a refresh that fails with %i %s keeps the session', async (status, code) => {
  mockServer(() => rejectWith(status, code))
  await expect(callApi()).rejects.toMatchObject({ code })
  expect((await getStateAfterRestart()).session.status).toBe('signedIn')
})

test.each([
  [401, 'session_ended'],
  [403, 'account_banned'],
])('a refresh that fails with %i %s signs the player out', async (status, code) => {
  mockServer(() => rejectWith(status, code))
  await expect(callApi()).rejects.toMatchObject({ code })
  expect(store.state.getState()).toMatchObject({ session: { status: 'signedOut' }, profile: null, endReason: code })
})

test("a late call of the previous account does not affect the next account's session", async () => {
  const previousApi = store.state.getState().api
  await store.signOut()
  await store.signIn(createSignInReply(BO_ID))
  await previousApi.call(getProfile, {})
  expect(JSON.stringify(sendRequest.mock.calls.map(([target, , input]) => [target, input]))).not.toContain(BO_ID)
  expect((await getStateAfterRestart()).session.userId).toBe(BO_ID)
})

test('the next account starts with an empty query cache', async () => {
  store.state.getState().queryClient.setQueryData(['decks'], ['private deck'])
  await store.signOut()
  await store.signIn(createSignInReply(BO_ID))
  expect(store.state.getState().queryClient.getQueryData(['decks'])).toBeUndefined()
})

test('sign-out revokes the refresh token', async () => {
  await store.signOut()
  expect(listCalls(revokeSession)[0][2]).toEqual({ body: { refreshToken: `refresh-${ANA_ID}` } })
})

test('sign-out works offline', async () => {
  sendRequest.mockImplementation(() => rejectWith(0, 'unreachable'))
  await store.signOut()
  expect((await getStateAfterRestart()).session.status).toBe('signedOut')
})

test('the token of an offline sign-out is revoked once, after a restart', async () => {
  sendRequest.mockImplementation(() => rejectWith(0, 'unreachable'))
  await store.signOut()
  sendRequest.mockReset()
  const restartedStore = await loadSessionStore(services)
  await restartedStore.revokeEndedSessions()
  await restartedStore.revokeEndedSessions()
  expect(listCalls(revokeSession).map((call) => call[2].body.refreshToken)).toEqual([`refresh-${ANA_ID}`])
})

test.each([
  ['account_deleted', 1],
  ['session_ended', 0],
])('a refresh that fails with %s calls the deletion listener %i times', async (code, callCount) => {
  const listener = jest.fn(async () => {})
  store.addDeletionListener(listener)
  mockServer(() => rejectWith(401, code))
  await expect(callApi()).rejects.toMatchObject({ code })
  expect(listener).toHaveBeenCalledTimes(callCount)
})
