import { expect, test } from '@jest/globals'
import { createAccessTokens } from '../../src/adapters/accounts/tokens.ts'
import { createAccountCleanupJob } from '../../src/features/accounts/jobs.ts'
import { startSession } from '../../src/features/accounts/sessions.ts'
import { DAY_MS, MINUTE_MS, useTestServer } from '../support/test-server.ts'

const server = useTestServer()

const signIn = async (user) => startSession(server.deps, user ?? (await server.createPlayer()))
const refreshTokens = ({ refreshToken }) => server.sendRequest('POST', '/auth/refresh', { refreshToken })
const getProfile = (token) => server.sendRequest('GET', '/me', undefined, { authorization: `Bearer ${token}` })

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await signIn()
  server.clock.advanceBy(15 * MINUTE_MS)
  expect((await getProfile(accessToken)).status).toBe(401)
})

test('an access token that is cached as verified still expires', async () => {
  const { accessToken } = await signIn()
  expect((await getProfile(accessToken)).status).toBe(200)
  server.clock.advanceBy(15 * MINUTE_MS)
  expect((await getProfile(accessToken)).status).toBe(401)
})

test('a refresh returns a working access token and a different refresh token', async () => {
  const session = await signIn()
  const { body } = await refreshTokens(session)
  expect(body.refreshToken).not.toBe(session.refreshToken)
  expect((await getProfile(body.accessToken)).body.id).toBe(session.profile.id)
})

test('simultaneous refreshes all return a usable token', async () => {
  const session = await signIn()
  const replies = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(session)))
  for (const { body } of replies) expect((await refreshTokens(body)).status).toBe(200)
})

test('a refresh whose reply was lost can be repeated days later', async () => {
  const session = await signIn()
  await refreshTokens(session)
  server.clock.advanceBy(3 * DAY_MS)
  expect((await refreshTokens(session)).status).toBe(200)
})

test('reusing a refresh token after its successor ends the session', async () => {
  const firstTokens = await signIn()
  const { body: secondTokens } = await refreshTokens(firstTokens)
  const { body: thirdTokens } = await refreshTokens(secondTokens)
  expect((await refreshTokens(firstTokens)).body.code).toBe('session_ended')
  expect((await refreshTokens(thirdTokens)).body.code).toBe('session_ended')
})

test('sign-out revokes only its own session', async () => {
  const user = await server.createPlayer()
  const [phone, tablet] = [await signIn(user), await signIn(user)]
  await server.sendRequest('POST', '/auth/sign-out', { refreshToken: phone.refreshToken })
  expect([(await refreshTokens(phone)).status, (await refreshTokens(tablet)).status]).toEqual([401, 200])
})

test('a session ends after 90 idle days', async () => {
  const session = await signIn()
  server.clock.advanceBy(90 * DAY_MS)
  expect((await refreshTokens(session)).status).toBe(401)
})

test('the cleanup job deletes only expired sessions', async () => {
  await signIn()
  server.clock.advanceBy(90 * DAY_MS)
  const { profile } = await signIn()
  await createAccountCleanupJob(server.deps).run()
  expect(await server.db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: profile.id }])
})

test('access and refresh tokens are not interchangeable', async () => {
  const { accessToken, refreshToken } = await signIn()
  expect((await getProfile(refreshToken)).status).toBe(401)
  expect((await refreshTokens({ refreshToken: accessToken })).status).toBe(401)
})

test('a token signed with another key is refused', async () => {
  const { id } = await server.createPlayer()
  const token = await createAccessTokens('another-signing-key-with-32-characters', server.clock).issueToken(id)
  expect((await getProfile(token)).status).toBe(401)
})

test("a deleted user's tokens get 401", async () => {
  const session = await signIn()
  await server.db.deleteFrom('users').where('id', '=', session.profile.id).execute()
  expect([(await getProfile(session.accessToken)).status, (await refreshTokens(session)).status]).toEqual([401, 401])
})

test("a banned user's tokens get 403", async () => {
  const session = await signIn()
  await server.db
    .updateTable('users')
    .set({ bannedAt: server.clock.now() })
    .where('id', '=', session.profile.id)
    .execute()
  expect([(await getProfile(session.accessToken)).status, (await refreshTokens(session)).status]).toEqual([403, 403])
})

test.each([
  [4, 0],
  [5, 5],
])('a request after %i minutes advances lastActiveAt by %i minutes', async (elapsedMinutes, expectedMinutes) => {
  const player = await server.createPlayer()
  server.clock.advanceBy(elapsedMinutes * MINUTE_MS)
  await player.sendRequest('GET', '/me')
  const { lastActiveAt } = await server.deps.users.findUser(player.id)
  expect(lastActiveAt - player.lastActiveAt).toBe(expectedMinutes * MINUTE_MS)
})
