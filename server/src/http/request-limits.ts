import { getHealth, getReadiness } from '@deck/contract/health'
import type { FastifyInstance } from 'fastify'
import { getClientAddress } from './client-address.ts'
import type { RateLimit, RateLimiter } from './rate-limiter.ts'

/** Above the 1,000 requests of a first sync with the maximum number of decks. */
export const REQUESTS_PER_PLAYER: RateLimit = { name: 'player', maxCount: 1200, windowSeconds: 60, batchSize: 50 }
/** High, because a mobile carrier puts many players behind one IP address. */
export const REQUESTS_PER_IP_ADDRESS: RateLimit = { name: 'ip', maxCount: 6000, windowSeconds: 60, batchSize: 50 }

const PROBE_PATHS: string[] = [getHealth.path, getReadiness.path]

/** Limits the routes that need no access token. The authenticator limits the others by player. */
export function limitPublicRequests(fastify: FastifyInstance, rateLimiter: RateLimiter): void {
  fastify.addHook('onRequest', async (request) => {
    const { schema, url = '' } = request.routeOptions
    if (schema?.security?.length || PROBE_PATHS.includes(url)) return
    await rateLimiter.consume(REQUESTS_PER_IP_ADDRESS, getClientAddress(request))
  })
}
