import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { afterAll, beforeEach, describe, expect, test } from '@jest/globals'
import { Logger, runOnce } from 'graphile-worker'
import { jwtVerify } from 'jose'
import { sql } from 'kysely'
import { APPLE_ID_URL, createAppleSignIn } from '../../src/adapters/identity/apple-sign-in.ts'
import { createAppleRevocationJob } from '../../src/features/accounts/jobs.ts'
import { createTestClock, MINUTE_MS, useTestServer } from '../support/test-server.ts'
import { createIdentityServer, INVALID_TOKEN_CASES } from './identity-server.ts'

const CLIENT = { bundleId: 'com.example.decks', teamId: 'TEAM123456', keyId: 'KEY1234567' }

const clock = createTestClock()
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
const apple = createIdentityServer(clock, { iss: APPLE_ID_URL, aud: CLIENT.bundleId })
const revokedTokens = []
let isAppleAvailable

async function authenticateClient({ body }) {
  if (!isAppleAvailable) throw new Error('Outage')
  const expectedClaims = { issuer: CLIENT.teamId, subject: body.client_id, audience: APPLE_ID_URL }
  await jwtVerify(body.client_secret, clientKeys.publicKey, { ...expectedClaims, currentDate: clock.now() })
}

// In these tests an authorization code is the subject that it was issued for.
apple.fastify.post('/auth/token', { preHandler: authenticateClient }, async ({ body }) => ({
  refresh_token: `refresh-${body.code}`,
  id_token: await apple.signToken({ sub: body.code }),
}))
apple.fastify.post('/auth/revoke', { preHandler: authenticateClient }, ({ body }, reply) => {
  revokedTokens.push(body.token)
  return reply.send()
})

const server = useTestServer(async () => {
  const options = { ...CLIENT, baseUrl: await apple.listen(), privateKey: clientKeys.privateKey }
  return { clock, appleSignIn: createAppleSignIn({ ...options, clock, logger: { error() {} } }) }
})
afterAll(() => apple.fastify.close())
beforeEach(() => {
  isAppleAvailable = true
})

async function createCredential(claims = {}, signingKey = undefined) {
  const { nonce } = (await server.sendRequest('POST', '/auth/nonce')).body
  const sub = claims.sub ?? randomUUID()
  return { idToken: await apple.signToken({ sub, nonce, ...claims }, signingKey), authorizationCode: sub }
}

const sendCredential = async (credential) => (await server.sendRequest('POST', '/auth/apple', credential)).body

async function signIn(claims, signingKey) {
  const credential = await createCredential(claims, signingKey)
  return { sub: credential.authorizationCode, ...(await sendCredential(credential)) }
}

describe('sign-in', () => {
  test.each(INVALID_TOKEN_CASES)('a token %s is refused', async (_description, claims, signingKey) => {
    expect((await signIn(claims, signingKey)).code).toBe('identity_token_invalid')
  })

  test.each([undefined, 'abcdef'])('a token with nonce %j is refused', async (nonce) => {
    expect((await signIn({ nonce })).code).toBe('identity_token_invalid')
  })

  test('a token works once', async () => {
    const credential = await createCredential()
    expect(await sendCredential(credential)).toHaveProperty('accessToken')
    expect((await sendCredential(credential)).code).toBe('identity_token_invalid')
  })

  test.each([
    [true, true],
    ['true', true],
    [false, false],
    ['false', false],
  ])('email_verified = %j links to the existing account: %j', async (claim, isLinked) => {
    const player = await server.createPlayer()
    const { profile } = await signIn({ email: player.email, email_verified: claim })
    expect(profile.id === player.id).toBe(isLinked)
  })
})

describe('account deletion', () => {
  const sendDeletion = ({ accessToken }) =>
    server.sendRequest('DELETE', '/me', undefined, { authorization: `Bearer ${accessToken}` })

  async function runRevocationJobs() {
    await sql`SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())`.execute(
      server.db,
    )
    const { name, run } = createAppleRevocationJob(server.deps)
    const logger = new Logger(() => () => {})
    await runOnce({ connectionString: server.databaseUrl, taskList: { [name]: run }, noHandleSignals: true, logger })
  }

  test('revokes the refresh token', async () => {
    const session = await signIn()
    await sendDeletion(session)
    await runRevocationJobs()
    expect(revokedTokens).toContain(`refresh-${session.sub}`)
  })

  test('retries the revocation after an outage', async () => {
    const session = await signIn()
    isAppleAvailable = false
    await sendDeletion(session)
    await runRevocationJobs()
    isAppleAvailable = true
    await runRevocationJobs()
    expect(revokedTokens).toContain(`refresh-${session.sub}`)
  })

  test('succeeds when no refresh token is stored', async () => {
    isAppleAvailable = false
    const session = await signIn()
    await sendDeletion(session)
    expect(await server.deps.users.findUser(session.profile.id)).toBeUndefined()
  })

  test("does not revoke the token of another person's authorization code", async () => {
    await sendDeletion(await sendCredential({ ...(await createCredential()), authorizationCode: 'other-person' }))
    await runRevocationJobs()
    expect(revokedTokens).not.toContain('refresh-other-person')
  })
})

describe('notifications', () => {
  const createEvent = (type, { sub }) => ({ type, sub, event_time: clock.now().getTime() })
  const sendEvents = async (events, claims, signingKey) =>
    server.sendRequest('POST', '/auth/apple/notifications', {
      payload: await apple.signToken({ events, ...claims }, signingKey),
    })
  const sendEvent = (type, session) => sendEvents(JSON.stringify(createEvent(type, session)))
  const isSessionActive = async ({ refreshToken }) =>
    (await server.sendRequest('POST', '/auth/refresh', { refreshToken })).status === 200

  test('revoked consent ends the session', async () => {
    const session = await signIn()
    await sendEvent('consent-revoked', session)
    expect(await isSessionActive(session)).toBe(false)
  })

  test('an event as an object with its time in seconds is applied', async () => {
    const session = await signIn()
    await sendEvents({ ...createEvent('consent-revoked', session), event_time: clock.now().getTime() / 1000 })
    expect(await isSessionActive(session)).toBe(false)
  })

  test('a repeated revocation does not end a later session', async () => {
    const firstSession = await signIn()
    const event = createEvent('consent-revoked', firstSession)
    await sendEvents(event)
    clock.advanceBy(MINUTE_MS)
    const laterSession = await signIn({ sub: firstSession.sub })
    await sendEvents(event)
    expect(await isSessionActive(laterSession)).toBe(true)
  })

  test('a change of mail forwarding keeps the session', async () => {
    const session = await signIn()
    await sendEvent('email-disabled', session)
    expect(await isSessionActive(session)).toBe(true)
  })

  test.each([
    ['privaterelay.appleid.com', false],
    ['example.com', true],
  ])('after an Apple Account deletion, an account at %s remains: %j', async (domain, isKept) => {
    const session = await signIn({ email: `${randomUUID()}@${domain}`, email_verified: true })
    await sendEvent('account-deleted', session)
    expect((await server.deps.users.findUser(session.profile.id)) !== undefined).toBe(isKept)
  })

  test('a forged notification changes nothing', async () => {
    const session = await signIn()
    const [, claims, signingKey] = INVALID_TOKEN_CASES[0]
    expect((await sendEvents(createEvent('account-deleted', session), claims, signingKey)).status).toBe(400)
    expect(await isSessionActive(session)).toBe(true)
  })
})
