import type { FastifyReply, FastifyRequest } from 'fastify'

/** Logs the route's pattern instead of the URL, whose query string may hold a sign-in token. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request
  const durationMs = Math.round(reply.elapsedTime)
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'Request completed')
}
