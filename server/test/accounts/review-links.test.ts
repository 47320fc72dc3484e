import { expect, test } from '@jest/globals'
import { DAY_MS, useTestServer } from '../support/test-server.ts'

const server = useTestServer()

const createLinkToken = () => server.deps.reviewLinks.createLinkToken(new Date(server.clock.now().getTime() + DAY_MS))
const signIn = async (token) => (await server.sendRequest('POST', '/auth/email/link', { token })).body

test('a review link opens the same account each time', async () => {
  const token = await createLinkToken()
  expect((await signIn(token)).profile.id).toBe((await signIn(token)).profile.id)
})

test('a review link works after its account is deleted', async () => {
  const token = await createLinkToken()
  await server.deps.accountData.deleteAccount((await signIn(token)).profile.id)
  expect(await signIn(token)).toHaveProperty('accessToken')
})

test('a review link expires', async () => {
  const token = await createLinkToken()
  server.clock.advanceBy(DAY_MS)
  expect((await signIn(token)).code).toBe('sign_in_expired')
})

test('revocation invalidates a review link and its sessions', async () => {
  const token = await createLinkToken()
  const { refreshToken } = await signIn(token)
  await server.deps.reviewLinks.revokeLinks()
  expect((await signIn(token)).code).toBe('sign_in_expired')
  expect((await server.sendRequest('POST', '/auth/refresh', { refreshToken })).body.code).toBe('session_ended')
})
