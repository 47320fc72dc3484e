import { randomUUID } from 'node:crypto'
import { DEFAULT_BODY_LIMIT_BYTES } from '@deck/contract/endpoint'
import { beforeAll, describe, expect, test } from '@jest/globals'
import { createAccessTokens } from '../../src/adapters/accounts/tokens.ts'
import { startSession } from '../../src/features/accounts/sessions.ts'
import { analyseDeck } from '../analyses/analysis-server.ts'
import { legalDeck } from '../analyses/fixed-report.ts'
import { useTestServer } from '../support/test-server.ts'
import { addListing, CHARIZARD, sendAction, sendProposal, VENUSAUR } from '../trades/trade-fixtures.ts'
import { createValidRequest, ENDPOINTS, formatUrl, listMalformedRequests } from './contract-requests.ts'

const JSON_TYPE = 'application/json'
const PRIVATE_DECK_NAME = 'Private deck'
const PLAYER_ENDPOINTS = ENDPOINTS.filter(({ access }) => access === 'player')

const server = useTestServer()

async function createToken() {
  return server.deps.accessTokens.issueToken((await server.createPlayer()).id)
}

/** `request.payload` and `request.contentType` replace the JSON encoding of `request.body`. */
async function callEndpoint(endpoint, request, token) {
  const { payload = JSON.stringify(request.body), contentType = JSON_TYPE } = request
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(payload && { 'content-type': contentType }),
  }
  const url = formatUrl(endpoint, request)
  const { statusCode: status, body: text } = await server.fastify.inject({
    method: endpoint.method,
    url,
    headers,
    payload,
  })
  return { url, payload, status, text }
}

const callWithEach = (endpoint, requests, token) =>
  Promise.all(requests.map((request) => callEndpoint(endpoint, request, token)))
const listServerErrors = (replies) => replies.filter(({ status }) => status >= 500)

test('the contract lists every route of the OpenAPI document', async () => {
  const { paths } = (await server.sendRequest('GET', '/openapi.json')).body
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  )
  expect(ENDPOINTS.map(({ route }) => route).toSorted()).toEqual(routes.toSorted())
})

test.each(PLAYER_ENDPOINTS)('$route gives 401 without a valid access token', async (endpoint) => {
  const player = await server.createPlayer()
  const { refreshToken } = await startSession(server.deps, player)
  const foreignToken = await createAccessTokens('the-signing-key-of-another-deployment', server.clock).issueToken(
    player.id,
  )
  for (const token of [undefined, 'malformed', 'bnVsbA.bnVsbA.bnVsbA', foreignToken, refreshToken]) {
    expect((await callEndpoint(endpoint, createValidRequest(endpoint, player.id), token)).status).toBe(401)
  }
})

test.each(ENDPOINTS)('$route gives no server error for any malformed field', async (endpoint) => {
  const validRequest = createValidRequest(endpoint, randomUUID())
  const requests = [validRequest, ...listMalformedRequests(validRequest)]
  await server.db.deleteFrom('rateLimits').execute()
  expect(listServerErrors(await callWithEach(endpoint, requests, await createToken()))).toEqual([])
})

describe.each(ENDPOINTS.filter(({ body }) => body))('$route', (endpoint) => {
  const validRequest = createValidRequest(endpoint, randomUUID())

  test('gives 400 for a body that is not a JSON object', async () => {
    const bodies = [
      { payload: '{"truncated":' },
      { payload: Buffer.from([0xff, 0xfe, 0x00]) },
      { payload: '['.repeat(20_000) + ']'.repeat(20_000) },
      { payload: 'name=value', contentType: 'application/x-www-form-urlencoded' },
      { payload: 'text', contentType: 'text/plain' },
    ]
    const requests = bodies.map((body) => ({ ...validRequest, ...body }))
    const replies = await callWithEach(endpoint, requests, await createToken())
    expect(replies.map(({ status }) => status)).toEqual(bodies.map(() => 400))
  })

  test('gives 413 for an oversized body', async () => {
    const body = { ...validRequest.body, padding: 'x'.repeat(endpoint.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES) }
    expect((await callEndpoint(endpoint, { ...validRequest, body }, await createToken())).status).toBe(413)
  })
})

describe("with another player's ids", () => {
  let owner, ownerIds

  const readOwnerData = () =>
    Promise.all([server.deps.accountData.exportAccount(owner.id), server.deps.exportTradeData(owner.id)])

  async function createTrader(cardId, columns) {
    const player = await server.createPlayer(columns)
    return { ...player, offers: [(await addListing(player, { cardId, quantity: 2 })).body] }
  }

  beforeAll(async () => {
    owner = await createTrader(VENUSAUR, { friendId: '9876987698769876' })
    const { body: proposal } = await sendProposal(await createTrader(CHARIZARD), owner)
    await sendAction(owner, proposal, 'accept')
    const deckId = randomUUID()
    await owner.sendRequest('PUT', `/decks/${deckId}`, { name: PRIVATE_DECK_NAME, ...legalDeck })
    const analysis = await analyseDeck(server, owner, { deckId, deckName: PRIVATE_DECK_NAME })
    ownerIds = [owner.id, owner.offers[0].id, proposal.id, deckId, analysis.id]
  })

  test.each(PLAYER_ENDPOINTS)("$route neither reveals nor changes that player's data", async (endpoint) => {
    const dataBefore = await readOwnerData()
    const requests = ownerIds.map((id) => createValidRequest(endpoint, id))
    const replies = await callWithEach(endpoint, requests, await createToken())

    expect(listServerErrors(replies)).toEqual([])
    const replyText = replies.map(({ text }) => text).join()
    for (const secret of [owner.email, owner.friendId, PRIVATE_DECK_NAME]) expect(replyText).not.toContain(secret)
    expect(await readOwnerData()).toEqual(dataBefore)
  })
})
