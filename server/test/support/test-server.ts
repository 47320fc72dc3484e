import { randomUUID } from 'node:crypto'
import { createTemporaryDatabase, dropDatabase } from '@deck/dev/database'
import { afterAll, beforeAll } from '@jest/globals'
import { pino } from 'pino'
import { connectDatabase } from '../../src/adapters/database/connect.ts'
import { buildServer } from '../../src/build-server.ts'
import { createDependencies } from '../../src/create-dependencies.ts'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export function createTestClock() {
  let timeMs = Date.parse('2027-01-08T12:00:00Z')
  return {
    now: () => new Date(timeMs),
    advanceBy(durationMs) {
      timeMs += durationMs
    },
  }
}

/** Builds the whole server on `databaseUrl`. `overrides` replaces external services. */
export async function buildTestServer(databaseUrl, { trustProxy, ...overrides } = {}) {
  const services = {
    db: overrides.db ?? connectDatabase(databaseUrl),
    clock: createTestClock(),
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    signingKey: 'test-signing-key-with-at-least-32-characters',
    publicUrl: 'https://api.example.com',
    mailer: { sendMail: async () => {} },
    site: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportEmail: 'support@example.com',
    },
    purchaseVerifiers: [],
    ...overrides,
  }
  const { db, clock, logger } = services
  const deps = createDependencies(services)
  const fastify = await buildServer(deps, { loggerInstance: logger, trustProxy })

  async function sendRequest(method, url, body, headers = {}) {
    const response = await fastify.inject({ method, url, body, headers })
    const isJson = response.headers['content-type']?.startsWith('application/json')
    return { status: response.statusCode, headers: response.headers, body: isJson ? response.json() : response.body }
  }

  /** Inserts a user with a complete profile. `columns` overrides columns of `users`. */
  async function createPlayer(columns = {}) {
    const user = await db
      .insertInto('users')
      .values({
        email: `${randomUUID()}@example.com`,
        displayName: 'Test player',
        friendId: '0012345678901234',
        lastActiveAt: clock.now(),
        createdAt: clock.now(),
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow()
    return connectPlayer(user)
  }

  /** Returns `user` with a `sendRequest` that is authenticated to this server. */
  function connectPlayer(user) {
    return {
      ...user,
      sendRequest: async (method, url, body) =>
        sendRequest(method, url, body, { authorization: `Bearer ${await deps.accessTokens.issueToken(user.id)}` }),
    }
  }

  async function close() {
    await fastify.close()
    await db.destroy()
  }

  return { ...services, databaseUrl, deps, fastify, sendRequest, createPlayer, connectPlayer, close }
}

/** Gives the enclosing suite a server on its own clone of the template database. */
export function useTestServer(createOverrides = () => ({})) {
  const server = {}
  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL)
    Object.assign(server, await buildTestServer(databaseUrl, await createOverrides()))
  })
  afterAll(async () => {
    await server.close()
    await dropDatabase(server.databaseUrl)
  })
  return server
}
