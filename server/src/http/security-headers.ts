import type { FastifyReply, onRequestHookHandler } from 'fastify'
import helmet from 'helmet'

/** Data needs only these. The other headers of a page would add 600 bytes to every reply. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
}

const runHelmet = helmet()

export const setDataHeaders: onRequestHookHandler = (_request, reply, done) => {
  reply.headers(DATA_HEADERS)
  done()
}

export function setPageHeaders(reply: FastifyReply): void {
  reply.removeHeader('content-security-policy')
  runHelmet(reply.request.raw, reply.raw, () => {})
}
