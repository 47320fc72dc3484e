import { randomUUID } from 'node:crypto'
import { afterAll, expect, test } from '@jest/globals'
import { UnsecuredJWT } from 'jose'
import { createGoogleSignIn } from '../../src/adapters/identity/google-sign-in.ts'
import { createTestClock, useTestServer } from '../support/test-server.ts'
import { createIdentityServer, INVALID_TOKEN_CASES } from './identity-server.ts'

const CLAIMS = { iss: 'https://accounts.google.com', aud: 'web-client-id' }

const clock = createTestClock()
const google = createIdentityServer(clock, CLAIMS)
const createAdapter = (keySetUrl) => createGoogleSignIn({ keySetUrl, clientIds: [CLAIMS.aud], clock })
const server = useTestServer(async () => ({ clock, googleSignIn: createAdapter(`${await google.listen()}/auth/keys`) }))
afterAll(() => google.fastify.close())

const sendIdToken = (idToken) => server.sendRequest('POST', '/auth/google', { idToken })
const signIn = async (claims, signingKey) =>
  (await sendIdToken(await google.signToken({ sub: randomUUID(), ...claims }, signingKey))).body

test.each(INVALID_TOKEN_CASES)('a token %s is refused', async (_description, claims, signingKey) => {
  expect((await signIn(claims, signingKey)).code).toBe('identity_token_invalid')
})

test.each([
  ['an unsigned token', new UnsecuredJWT({ ...CLAIMS, sub: '1' }).setExpirationTime('100y').encode()],
  ['text that is no token', 'not-a-token'],
])('%s is refused', async (_description, idToken) => {
  expect((await sendIdToken(idToken)).body.code).toBe('identity_token_invalid')
})

test.each([
  ['Gmail', 'gmail.com', {}],
  ['Workspace', 'example.com', { hd: 'example.com' }],
])('a verified %s address links to its existing account', async (_description, domain, claims) => {
  const player = await server.createPlayer({ email: `${randomUUID()}@${domain}` })
  const { profile } = await signIn({ email: player.email.toUpperCase(), email_verified: true, ...claims })
  expect(profile.id).toBe(player.id)
})

test.each([
  ['an unverified address', 'gmail.com', false],
  ['an address at another mail host', 'example.com', true],
])('%s gets a separate account without it', async (_description, domain, isVerified) => {
  const player = await server.createPlayer({ email: `${randomUUID()}@${domain}` })
  const { profile } = await signIn({ email: player.email, email_verified: isVerified })
  expect(profile.id).not.toBe(player.id)
  expect(profile.email).toBeNull()
})

test('an identity keeps its account when its address changes', async () => {
  const claims = { sub: randomUUID(), email_verified: true }
  const { profile } = await signIn({ ...claims, email: 'old@gmail.com' })
  expect((await signIn({ ...claims, email: 'new@gmail.com' })).profile.id).toBe(profile.id)
})

test('simultaneous first sign-ins create one account', async () => {
  const sub = randomUUID()
  const replies = await Promise.all(Array.from({ length: 5 }, () => signIn({ sub })))
  expect(new Set(replies.map(({ profile }) => profile.id)).size).toBe(1)
})

test('a banned user cannot sign in', async () => {
  const { email } = await server.createPlayer({ email: 'banned@gmail.com', bannedAt: clock.now() })
  expect((await signIn({ email, email_verified: true })).code).toBe('account_banned')
})

test('an unavailable key set is reported as an outage', async () => {
  const adapter = createAdapter(`${google.fastify.listeningOrigin}/missing`)
  await expect(adapter.verifyIdToken(await google.signToken())).rejects.toMatchObject({ code: 'provider_unavailable' })
})

test('a provider without settings is refused', async () => {
  const { body } = await server.sendRequest('POST', '/auth/apple', { idToken: 'token', authorizationCode: 'code' })
  expect(body.code).toBe('provider_not_supported')
})
