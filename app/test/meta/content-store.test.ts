import { expect, jest, test } from '@jest/globals'
import { z } from 'zod'
import { loadContentStore } from '../../src/features/content/content-store.ts'
import { stubApi } from '../support/stub-api.ts'
import { createMemoryStorage, createTestServices } from '../support/test-services.ts'

const endpoint = { path: '/meta', reply: z.object({ version: z.string(), eventCount: z.int() }) }
const bundled = { version: 'bundled', eventCount: 1 }
const downloaded = { version: 'downloaded', eventCount: 2 }

const loadStore = (services, overrides) => loadContentStore(services, { name: 'meta', endpoint, bundled, ...overrides })

async function refreshStore(services, reply) {
  stubApi({ 'GET /meta': reply })
  return (await loadStore(services)).refreshContent()
}

test('the first run uses the bundled copy', async () => {
  expect((await loadStore(createTestServices())).initialSnapshot).toEqual({ content: bundled, checkedAt: null })
})

test('a refresh sends the current version and keeps the content on 304', async () => {
  const sendNotModified = jest.fn(() => new Response(null, { status: 304 }))
  const { content } = await refreshStore(createTestServices(), sendNotModified)
  expect(sendNotModified.mock.calls[0][0].headers.get('if-none-match')).toBe('"bundled"')
  expect(content).toBe(bundled)
})

test('a download is restored after a restart', async () => {
  const services = createTestServices()
  const { checkedAt } = await refreshStore(services, downloaded)
  expect((await loadStore(services)).initialSnapshot).toEqual({ content: downloaded, checkedAt })
})

test.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['status 503', () => new Response('{}', { status: 503 })],
  ['an HTML page', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['JSON of another shape', { version: 'malformed' }],
])('%s keeps the previous download', async (_description, reply) => {
  const services = createTestServices()
  const expected = await refreshStore(services, downloaded)
  await expect(refreshStore(services, reply)).rejects.toBeDefined()
  expect((await loadStore(services)).initialSnapshot).toEqual(expected)
})

test('a corrupt cache file falls back to the bundled copy', async () => {
  const services = createTestServices({ fileStorage: createMemoryStorage({ meta: '{"version":1,"val' }) })
  expect((await loadStore(services)).initialSnapshot.content).toBe(bundled)
})

test('a download is used even if it cannot be stored', async () => {
  const fileStorage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) }
  expect((await refreshStore(createTestServices({ fileStorage }), downloaded)).content).toEqual(downloaded)
})

test('the bundled copy of an app update supersedes an earlier download', async () => {
  const services = createTestServices()
  await refreshStore(services, downloaded)
  const updated = { version: 'updated', eventCount: 3 }
  expect((await loadStore(services, { bundled: updated })).initialSnapshot).toEqual({
    content: updated,
    checkedAt: null,
  })
})
