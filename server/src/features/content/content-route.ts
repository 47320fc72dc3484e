import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import type { Endpoint, EndpointReply } from '@deck/contract/endpoint'
import { refusalSchema } from '@deck/contract/refusals'
import { memoizeByIdentity } from '@deck/domain/cards'
import { negotiate } from '@fastify/accept-negotiator'
import { z } from 'zod'
import type { Router } from '../../http/router.ts'

const notModifiedSchema = z.undefined().describe('If-None-Match contains the current `version` in double quotes')

const encodeBodies = memoizeByIdentity(async (content: object) => {
  const identity = Buffer.from(JSON.stringify(content))
  return { identity, gzip: await promisify(gzip)(identity) }
})

/** Adds a public conditional GET route. Each content object is serialised and compressed once. */
export function addContentRoute<E extends Endpoint & { access: 'public' }>(
  router: Router,
  endpoint: E,
  getContent: () => Promise<EndpointReply<E> & { version: string }>,
): void {
  const schema = {
    summary: endpoint.summary,
    security: [],
    response: { 200: endpoint.reply, 304: notModifiedSchema, '4xx': refusalSchema, '5xx': refusalSchema },
  }

  router.fastify.get(endpoint.path, { schema }, async (request, reply) => {
    const content = await getContent()
    const entityTag = `"${content.version}"`
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'public, no-cache', vary: 'accept-encoding' })
    if (request.headers['if-none-match']?.includes(entityTag)) return reply.status(304).send()

    const bodies = await encodeBodies(content)
    const encoding = negotiate(String(request.headers['accept-encoding'] ?? ''), ['gzip'])
    const body = bodies[encoding ?? 'identity']
    if (encoding) reply.header('content-encoding', encoding)
    return reply.type('application/json; charset=utf-8').send(body)
  })
}
