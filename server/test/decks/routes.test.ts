import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { useTestServer } from '../support/test-server.ts'
import { createDraft } from './deck-fixtures.ts'

const server = useTestServer()
const deckPath = `/decks/${randomUUID()}`

test.each([
  ['GET', '/decks'],
  ['PUT', deckPath],
  ['DELETE', `${deckPath}?baseRevision=1`],
])('%s requires an access token', async (method, path) => {
  expect((await server.sendRequest(method, path)).status).toBe(401)
})

test("a player's list excludes other players' decks", async () => {
  const [owner, otherPlayer] = [await server.createPlayer(), await server.createPlayer()]
  expect((await owner.sendRequest('PUT', deckPath, createDraft('Private'))).status).toBe(200)
  expect((await otherPlayer.sendRequest('GET', '/decks')).body.decks).toEqual([])
})

test.each([
  { name: '  ' },
  { name: 'a'.repeat(31) },
  { name: 'a\0b' },
  { name: 'a\ud800' },
  { cards: [{ cardId: 'Pikachu', count: 1 }] },
  { cards: [{ cardId: 'A1-001', count: 0 }] },
  {
    cards: [
      { cardId: 'A1-001', count: 1 },
      { cardId: 'A1-001', count: 1 },
    ],
  },
  { energyTypes: ['dragon'] },
  { energyTypes: ['fire', 'fire'] },
  { baseRevision: 2 ** 31 },
])('a deck with %j is refused', async (overrides) => {
  const player = await server.createPlayer()
  const reply = await player.sendRequest('PUT', deckPath, { ...createDraft('Draft'), ...overrides })
  expect(reply).toMatchObject({ status: 400, body: { code: 'invalid_request' } })
})

test('a deleted account cannot save a deck', async () => {
  const player = await server.createPlayer()
  await server.db.deleteFrom('users').where('id', '=', player.id).execute()
  expect((await player.sendRequest('PUT', deckPath, createDraft('Draft'))).status).toBe(401)
})
