import type { Endpoint, EndpointReply, EndpointRequest } from '@deck/contract/endpoint'
import { refusalSchema } from '@deck/contract/refusals'
import type { FastifyInstance, FastifyRequest } from 'fastify'

/** Resolves to the user id of an Authorization header value, or throws a Refusal. */
export type Authenticator = (authorization: string | undefined) => Promise<string>

type Caller<E extends Endpoint> = E['access'] extends 'player' ? { userId: string } : unknown
type Handler<E extends Endpoint> = (
  input: EndpointRequest<E> & Caller<E> & { request: FastifyRequest },
) => Promise<EndpointReply<E>>

export interface Router {
  /** For routes that do not reply with JSON. */
  fastify: FastifyInstance
  addEndpoint<E extends Endpoint>(endpoint: E, handler: Handler<E>): void
}

export function createRouter(fastify: FastifyInstance, authenticate: Authenticator): Router {
  fastify.decorateRequest('userId', '')
  const requirePlayer = async (request: FastifyRequest) => {
    request.setDecorator('userId', await authenticate(request.headers.authorization))
  }

  return {
    fastify,
    addEndpoint(endpoint, handler) {
      const successStatus = endpoint.successStatus ?? 200
      const isPlayerOnly = endpoint.access === 'player'
      fastify.route({
        method: endpoint.method,
        url: endpoint.path,
        bodyLimit: endpoint.bodyLimitBytes,
        onRequest: isPlayerOnly ? [requirePlayer] : [],
        schema: {
          summary: endpoint.summary,
          security: isPlayerOnly ? [{ bearer: [] }] : [],
          ...(endpoint.params && { params: endpoint.params }),
          ...(endpoint.query && { querystring: endpoint.query }),
          ...(endpoint.body && { body: endpoint.body }),
          response: { [successStatus]: endpoint.reply, '4xx': refusalSchema, '5xx': refusalSchema },
        },
        async handler(request, reply) {
          const { params, query, body } = request
          const input = { params, query, body, request, userId: request.getDecorator<string>('userId') }
          // Fastify has validated each part against the schemas of `endpoint`.
          const result = await handler(input as unknown as Parameters<typeof handler>[0])
          reply.status(successStatus)
          return result
        },
      })
    },
  }
}
