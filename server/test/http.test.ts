import { expect, test } from '@jest/globals'
import { useTestServer } from './support/test-server.ts'

const server = useTestServer()

test('the readiness route succeeds while the database responds', async () => {
  expect(await server.sendRequest('GET', '/ready')).toMatchObject({ status: 200, body: { status: 'ok' } })
})

test('an unknown route gets a refusal body', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({ status: 404, body: { code: 'route_not_found' } })
})

test('the OpenAPI document describes the endpoints of the contract', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json')
  expect(body.paths['/ready'].get.responses['200'].content['application/json'].schema.required).toEqual(['status'])
})

test('a data reply cannot be sniffed, framed or run as a page', async () => {
  const { headers } = await server.fastify.inject('/ready')
  expect(headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  })
})

test('a page may use its style sheet and sends no referrer', async () => {
  const { headers } = await server.fastify.inject('/support')
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/style-src [^;]*'unsafe-inline'/),
    'referrer-policy': 'no-referrer',
  })
})
