import proxy from '@fastify/http-proxy'
import staticFiles from '@fastify/static'
import Fastify, { type FastifyInstance } from 'fastify'

export type AppSource = { bundlerUrl: string } | { exportDirectory: string }

interface GatewayOptions {
  port: number
  apiUrl: string
  app: AppSource
}

/** Serves the web app and, under /api, the server from one loopback origin, so that the server needs no CORS. */
export async function startGateway({ port, apiUrl, app }: GatewayOptions): Promise<FastifyInstance> {
  const gateway = Fastify({ forceCloseConnections: true })
  await gateway.register(proxy, { upstream: apiUrl, prefix: '/api' })
  if ('bundlerUrl' in app) {
    await gateway.register(proxy, { upstream: app.bundlerUrl, websocket: true })
  } else {
    await gateway.register(staticFiles, { root: app.exportDirectory })
    gateway.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
  }
  await gateway.listen({ host: '127.0.0.1', port })
  return gateway
}
