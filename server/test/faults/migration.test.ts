import { expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { useTestServer } from '../support/test-server.ts'

const server = useTestServer()

test('a running server recovers after one 503 when a migration adds a column', async () => {
  const player = await server.createPlayer()
  await player.sendRequest('GET', '/me')
  await sql`ALTER TABLE users ADD COLUMN added_column integer`.execute(server.db)
  expect((await player.sendRequest('GET', '/me')).status).toBe(503)
  expect((await player.sendRequest('GET', '/me')).status).toBe(200)
})
