import { expect, test } from '@jest/globals'
import { DAY_MS, useTestServer } from '../support/test-server.ts'

const server = useTestServer()

async function updateProfile(changes, columns) {
  const player = await server.createPlayer(columns)
  return player.sendRequest('PATCH', '/me', changes)
}

const getTomorrow = () => new Date(server.clock.now().getTime() + DAY_MS)

test('an update stores normalized values', async () => {
  const changes = { displayName: '  Robin   Hood ', friendId: '0099-3456 7890-1234', languages: ['de', 'ja', 'de'] }
  expect((await updateProfile(changes)).body).toMatchObject({
    displayName: 'Robin Hood',
    friendId: '0099345678901234',
    languages: ['de', 'ja'],
  })
})

test('an update leaves omitted fields unchanged', async () => {
  expect((await updateProfile({ avatarId: 'moss' })).body).toMatchObject({
    avatarId: 'moss',
    displayName: 'Test player',
    friendId: '0012345678901234',
  })
})

test.each([
  ['displayName', 'R'],
  ['displayName', 'R'.repeat(25)],
  ['displayName', '🔥'],
  ['displayName', 'Ro\0bin'],
  ['friendId', '001234567890123'],
  ['friendId', 1234567890123456],
  ['languages', []],
  ['languages', ['xx']],
  ['avatarId', 'unknown'],
])('%s = %j is refused by name', async (field, value) => {
  expect(await updateProfile({ [field]: value })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  })
})

test('an empty update is refused', async () => {
  expect((await updateProfile({})).status).toBe(400)
})

test('an update cannot grant Pro', async () => {
  const { body } = await updateProfile({ displayName: 'Robin', isPro: true, proExpiresAt: getTomorrow() })
  expect(body).toMatchObject({ isPro: false, proExpiresAt: null })
})

test('a free player cannot choose a Pro avatar', async () => {
  expect(await updateProfile({ avatarId: 'void' })).toMatchObject({ status: 403, body: { code: 'avatar_locked' } })
})

test('a Pro player can choose a Pro avatar', async () => {
  expect((await updateProfile({ avatarId: 'void' }, { proExpiresAt: getTomorrow() })).body.avatarId).toBe('void')
})

test('a Pro avatar falls back to the default when Pro lapses', async () => {
  const player = await server.createPlayer({ avatarId: 'void', proExpiresAt: getTomorrow() })
  server.clock.advanceBy(DAY_MS)
  expect((await player.sendRequest('GET', '/me')).body).toMatchObject({ isPro: false, avatarId: 'novice' })
})

test('the first display name requires acceptance of the terms', async () => {
  expect((await updateProfile({ displayName: 'Robin' }, { displayName: null })).body.code).toBe('terms_not_accepted')
})

test('acceptance of the terms is stored with its time', async () => {
  const { body } = await updateProfile({ displayName: 'Robin', acceptsTerms: true }, { displayName: null })
  expect((await server.deps.users.findUser(body.id)).termsAcceptedAt).toEqual(server.clock.now())
})

test('a filtered display name is refused', async () => {
  expect((await updateProfile({ displayName: 'Admin' })).body.code).toBe('display_name_not_allowed')
})
