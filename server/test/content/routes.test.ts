import { gunzipSync } from 'node:zlib'
import { catalogueSchema } from '@deck/contract/catalogue'
import { metaSchema } from '@deck/contract/meta'
import { describe, expect, test } from '@jest/globals'
import { sql } from 'kysely'
import { bundledCatalogue } from '../../src/bundled/catalogue.ts'
import { bundledMeta } from '../../src/bundled/meta.ts'
import { computeContentVersion } from '../../src/features/content/content-version.ts'
import { useTestServer } from '../support/test-server.ts'

const server = useTestServer()
const executeSql = (statement) => sql.raw(statement).execute(server.db)
const sendConditionalRequest = (url, entityTag) =>
  server.sendRequest('GET', url, undefined, { 'if-none-match': entityTag })

describe.each([
  { url: '/catalogue', schema: catalogueSchema, bundled: bundledCatalogue },
  { url: '/meta', schema: metaSchema, bundled: bundledMeta },
])('GET $url', ({ url, schema, bundled }) => {
  test('returns the bundled content without a token', async () => {
    const { version, ...content } = schema.parse((await server.sendRequest('GET', url)).body)
    expect(version).toBe(bundled.version)
    expect(computeContentVersion(content)).toBe(bundled.version)
  })

  test('returns 304 for the version that an app bundles', async () => {
    expect((await sendConditionalRequest(url, `"${bundled.version}"`)).status).toBe(304)
  })

  test('compresses the body for a client that accepts gzip', async () => {
    const response = await server.fastify.inject({ url, headers: { 'accept-encoding': 'br, gzip' } })
    expect(response.headers['content-encoding']).toBe('gzip')
    expect(JSON.parse(gunzipSync(response.rawPayload)).version).toBe(bundled.version)
  })

  test('is in the OpenAPI document', async () => {
    const { body } = await server.sendRequest('GET', '/openapi.json')
    expect(Object.keys(body.paths[url].get.responses)).toEqual(expect.arrayContaining(['200', '304']))
  })
})

describe('cache invalidation', () => {
  test.each([
    ['/catalogue', "UPDATE cards SET hp = 80 WHERE id = 'A1-001'"],
    ['/catalogue', "UPDATE printings SET rarity = '◊2' WHERE id = 'A1-001'"],
    ['/catalogue', "INSERT INTO expansions VALUES ('Z1', 'New set', '2027-01-01')"],
    ['/meta', 'UPDATE archetypes SET wins = wins + 1'],
    ['/meta', 'UPDATE meta_results SET event_count = 69'],
  ])('%s changes after: %s', async (url, statement) => {
    const { headers } = await server.fastify.inject({ method: 'HEAD', url })
    await executeSql(statement)
    expect((await sendConditionalRequest(url, headers.etag)).status).toBe(200)
  })

  test('a write that changes no value keeps the cached object', async () => {
    const meta = await server.deps.getMeta()
    await executeSql('UPDATE meta_results SET event_count = event_count')
    expect(await server.deps.getMeta()).toBe(meta)
  })

  test('a failed read is not cached', async () => {
    await executeSql('UPDATE meta_results SET event_count = 70; ALTER TABLE archetypes RENAME TO renamed')
    await expect(server.deps.getMeta()).rejects.toThrow('does not exist')
    await executeSql('ALTER TABLE renamed RENAME TO archetypes')
    expect((await server.deps.getMeta()).eventCount).toBe(70)
  })
})
