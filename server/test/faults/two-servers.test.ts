import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals'
import { range } from 'es-toolkit'
import { SIGN_INS_PER_IP_ADDRESS } from '../../src/features/accounts/routes.ts'
import { REQUESTS_PER_IP_ADDRESS, REQUESTS_PER_PLAYER } from '../../src/http/request-limits.ts'
import {
  getAnalysis,
  getChargedCount,
  postAnalysis,
  runQueuedAnalyses,
  useAnalysisServer,
} from '../analyses/analysis-server.ts'
import { legalDeck } from '../analyses/fixed-report.ts'
import { buildTestServer } from '../support/test-server.ts'

const PROXY_ADDRESS = '192.0.2.1'

const firstServer = useAnalysisServer(() => ({ trustProxy: PROXY_ADDRESS }))
let secondServer

describe('two servers on one database', () => {
  beforeAll(async () => {
    secondServer = await buildTestServer(firstServer.databaseUrl, { trustProxy: PROXY_ADDRESS })
  })
  afterAll(() => secondServer.close())

  /** Resolves to one player as a client of each server. */
  async function createPlayerClients() {
    const player = await firstServer.createPlayer()
    return [player, secondServer.connectPlayer(player)]
  }

  const exhaustLimit = (limit, key) =>
    Promise.all(range(limit.maxCount).map(() => firstServer.deps.rateLimiter.consume(limit, key)))

  function sendForwardedRequest({ remoteAddress = PROXY_ADDRESS, forwardedFor, method = 'POST', url = '/auth/nonce' }) {
    return secondServer.fastify.inject({ method, url, remoteAddress, headers: { 'x-forwarded-for': forwardedFor } })
  }

  test('admit no more than the daily quota', async () => {
    const clients = await createPlayerClients()
    const replies = await Promise.all(range(10).map((index) => postAnalysis(clients[index % 2])))
    expect(replies.filter(({ status }) => status === 202)).toHaveLength(2)
  })

  test('charge once for an analysis that is sent to both', async () => {
    const clients = await createPlayerClients()
    const id = randomUUID()
    await Promise.all(clients.map((client) => postAnalysis(client, { id })))
    await Promise.all([runQueuedAnalyses(firstServer), runQueuedAnalyses(secondServer)])
    expect((await getAnalysis(clients[1], id)).status).toBe('done')
    expect(await getChargedCount(firstServer, clients[0])).toBe(1)
  })

  test('accept one of two concurrent edits of a deck', async () => {
    const clients = await createPlayerClients()
    const url = `/decks/${randomUUID()}`
    const replies = await Promise.all(
      clients.map((client, index) => client.sendRequest('PUT', url, { name: `Edit ${index}`, ...legalDeck })),
    )
    expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 409])
  })

  test("share a player's request limit to within one batch", async () => {
    const [player, secondClient] = await createPlayerClients()
    await exhaustLimit(REQUESTS_PER_PLAYER, player.id)
    await Promise.all(range(REQUESTS_PER_PLAYER.batchSize).map(() => secondClient.sendRequest('GET', '/me')))
    const refusal = { status: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } }
    expect(await player.sendRequest('GET', '/me')).toMatchObject(refusal)
    expect(await secondClient.sendRequest('GET', '/me')).toMatchObject(refusal)
  })

  test("share an IP address's request limit to within one batch", async () => {
    const request = { forwardedFor: '198.51.100.1', method: 'GET', url: '/terms' }
    await exhaustLimit(REQUESTS_PER_IP_ADDRESS, request.forwardedFor)
    await Promise.all(range(REQUESTS_PER_IP_ADDRESS.batchSize).map(() => sendForwardedRequest(request)))
    expect((await sendForwardedRequest(request)).statusCode).toBe(429)
  })

  test('answer the health route for an IP address that has reached its limit', async () => {
    await exhaustLimit(REQUESTS_PER_IP_ADDRESS, PROXY_ADDRESS)
    expect((await firstServer.fastify.inject({ url: '/health', remoteAddress: PROXY_ADDRESS })).statusCode).toBe(200)
  })

  describe('after one IP address has reached its sign-in limit', () => {
    beforeAll(() => exhaustLimit(SIGN_INS_PER_IP_ADDRESS, '198.51.100.2'))

    test.each([
      ['refuse that address behind the proxy', { forwardedFor: '198.51.100.2' }, 429],
      ['accept another address behind the proxy', { forwardedFor: '198.51.100.3' }, 200],
      ['ignore an address that the client prepended', { forwardedFor: '198.51.100.3, 198.51.100.2' }, 429],
      [
        'ignore the header of an untrusted sender',
        { remoteAddress: '198.51.100.2', forwardedFor: '198.51.100.3' },
        429,
      ],
    ])('%s', async (_behaviour, request, expectedStatus) => {
      expect((await sendForwardedRequest(request)).statusCode).toBe(expectedStatus)
    })
  })
})
