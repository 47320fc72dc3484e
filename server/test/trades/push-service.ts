import { randomUUID } from 'node:crypto'
import Fastify from 'fastify'
import { Pool } from 'undici'

const UNREGISTERED = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } }

/**
 * Starts a local server with the two routes of Expo's push service. A token that contains `unknown` is refused in its
 * ticket, and one that contains `uninstalled` in its receipt. `httpAgent` sends every request to this server.
 */
export async function startPushService() {
  const fastify = Fastify()
  const tokensByReceiptId = new Map()
  const service = { messages: [], isDown: false }

  fastify.post('/--/api/v2/push/send', ({ body, headers }, reply) => {
    if (service.isDown) return reply.status(503).send({ errors: [{ code: 'INTERNAL', message: 'Unavailable' }] })
    const data = body.map((message) => {
      service.messages.push({ ...message, authorization: headers.authorization })
      const id = randomUUID()
      tokensByReceiptId.set(id, message.to)
      return message.to.includes('unknown') ? UNREGISTERED : { status: 'ok', id }
    })
    return { data }
  })
  fastify.post('/--/api/v2/push/getReceipts', ({ body }) => {
    const getReceipt = (id) => (tokensByReceiptId.get(id).includes('uninstalled') ? UNREGISTERED : { status: 'ok' })
    return { data: Object.fromEntries(body.ids.map((id) => [id, getReceipt(id)])) }
  })

  const httpAgent = new Pool(await fastify.listen({ host: '127.0.0.1', port: 0 }))
  async function stop() {
    await httpAgent.close()
    await fastify.close()
  }
  return Object.assign(service, { httpAgent, stop })
}
