import { hash, randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { enqueueJob } from '../../src/adapters/database/enqueue-job.ts'
import { startSession } from '../../src/features/accounts/sessions.ts'
import { analyseDeck, postAnalysis } from '../analyses/analysis-server.ts'
import { createDraft } from '../decks/deck-fixtures.ts'
import { getProposal, useTradeServer } from '../trades/trade-fixtures.ts'

const DECK_NAME = 'Private deck name'
const DISPLAY_NAME = 'Private display name'
const PUSH_TOKEN = 'ExponentPushToken[private-push-token]'
const APPLE_SUBJECT = 'private-apple-subject'
const APPLE_REFRESH_TOKEN = 'apple-refresh-token'
const PURCHASE_ID = 'private-purchase-id'

const { server, createAcceptedTrade, createPendingTrade } = useTradeServer()

/** Creates a player who has used every feature. */
async function createActivePlayer() {
  const { deps, db, clock } = server
  const { recipient: player, sender: partner } = await createAcceptedTrade()
  const stranger = await server.createPlayer()
  const now = clock.now()

  await player.sendRequest('PATCH', '/me', { displayName: DISPLAY_NAME })
  await player.sendRequest('PUT', `/decks/${randomUUID()}`, createDraft(DECK_NAME))
  await player.sendRequest('PATCH', '/collection', { copies: { 'A1-001': 2 } })
  await player.sendRequest('POST', '/listings', { cardId: 'A1-002', kind: 'offer', language: 'en', quantity: 1 })
  await player.sendRequest('PUT', '/push-devices', { token: PUSH_TOKEN, locale: 'en' })
  for (const [actor, target] of [
    [player, stranger],
    [stranger, player],
  ]) {
    await actor.sendRequest('POST', '/reports', { playerId: target.id, reason: 'offensive_name' })
    await actor.sendRequest('PUT', `/blocks/${target.id}`)
  }
  await analyseDeck(server, player, { deckName: DECK_NAME })
  await postAnalysis(player, { deckName: DECK_NAME })
  await server.sendRequest('POST', '/auth/email', { email: player.email })
  const identity = { provider: 'apple', subject: APPLE_SUBJECT, verifiedEmail: player.email }
  await deps.identities.recordSignIn({ ...identity, refreshToken: APPLE_REFRESH_TOKEN }, now)
  await deps.subscriptions.saveSnapshot(
    { store: 'test', purchaseId: PURCHASE_ID, expiresAt: now, checkedAt: now },
    player.id,
  )
  await enqueueJob(db, { name: 'test_job', payload: { userId: player.id } })
  await startSession(deps, player)
  return { player, partner }
}

/** Scans every table of every schema, including the job queue's. */
async function listTablesContaining(texts) {
  const { rows: tables } = await sql`
    SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `.execute(server.db)
  const patterns = texts.map((text) => `%${text}%`)
  const matchingTables = []
  for (const { schemaname, tablename } of tables) {
    const query = sql`SELECT FROM ${sql.id(schemaname, tablename)} AS scanned WHERE scanned::text LIKE ANY (${patterns})`
    if ((await query.execute(server.db)).rows.length > 0) matchingTables.push(tablename)
  }
  return matchingTables
}

function listIdentifiers({ id, email, friendId }) {
  const rateLimitKeys = [id, email].map((key) => hash('sha256', key, 'base64url'))
  return [id, email, friendId, DISPLAY_NAME, DECK_NAME, PUSH_TOKEN, APPLE_SUBJECT, PURCHASE_ID, ...rateLimitKeys]
}

test('the test player has a row in every table that references users', async () => {
  const { player } = await createActivePlayer()
  const { rows } = await sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass
  `.execute(server.db)
  const expectedTables = [
    ...rows.map(({ name }) => name),
    'sign_in_challenges',
    'rate_limits',
    '_private_jobs',
    'match_index',
  ]
  const populatedTables = await listTablesContaining(listIdentifiers(player))
  expect(expectedTables.filter((name) => !populatedTables.includes(name))).toEqual([])
})

test('deletion leaves no row that identifies the player', async () => {
  const { player } = await createActivePlayer()
  await player.sendRequest('DELETE', '/me')
  expect(await listTablesContaining(listIdentifiers(player))).toEqual([])
})

test.each([
  ['a pending proposal', createPendingTrade],
  ['an accepted trade', createAcceptedTrade],
])('deletion cancels %s', async (_description, createTrade) => {
  const { sender, recipient, proposal } = await createTrade()
  await recipient.sendRequest('DELETE', '/me')
  expect((await getProposal(sender, proposal)).state).toBe('cancelled')
})

test("the player's other devices learn of the deletion", async () => {
  const player = await server.createPlayer()
  const { refreshToken } = await startSession(server.deps, player)
  await player.sendRequest('DELETE', '/me')
  expect((await server.sendRequest('POST', '/auth/refresh', { refreshToken })).body.code).toBe('account_deleted')
})

test("the export contains each kind of the player's data", async () => {
  const { player } = await createActivePlayer()
  const { body } = await player.sendRequest('GET', '/me/export')
  expect(body).toMatchObject({
    profile: { email: player.email, friendId: player.friendId },
    decks: [{ content: { name: DECK_NAME } }],
    collection: { 'A1-001': 2 },
  })
  expect(Object.keys(body).filter((key) => body[key].length === 0)).toEqual([])
})

test("the export contains no token and nothing of a partner's profile", async () => {
  const { player, partner } = await createActivePlayer()
  const json = JSON.stringify((await player.sendRequest('GET', '/me/export')).body)
  const secrets = [APPLE_REFRESH_TOKEN, PURCHASE_ID, PUSH_TOKEN, partner.email, partner.friendId]
  expect(secrets.filter((secret) => json.includes(secret))).toEqual([])
})
