import createFastify from 'fastify'

const QUOTA = 50
const WINDOW_MS = 300_000

/** A loopback stand-in for the four tournament endpoints, with the keyless quota measured on `clock`. */
export async function startLimitlessServer(clock) {
  const fastify = createFastify()
  const state = {
    events: [],
    maxPageSize: 500,
    /** Returns a status code to fail a request with. */
    getFailureStatus: () => undefined,
    /** Every request, as `{ url, headers, status }`. */
    requests: [],
    remainingCount: QUOTA,
    windowEndMs: clock.now().getTime() + WINDOW_MS,
  }

  fastify.addHook('onRequest', async ({ url, headers }, reply) => {
    const nowMs = clock.now().getTime()
    if (nowMs >= state.windowEndMs) Object.assign(state, { remainingCount: QUOTA, windowEndMs: nowMs + WINDOW_MS })
    const status = state.remainingCount === 0 ? 429 : state.getFailureStatus(url)
    state.remainingCount = Math.max(0, state.remainingCount - 1)
    state.requests.push({ url, headers, status: status ?? 200 })
    reply.header('RateLimit', `"50-in-5min"; r=${state.remainingCount}; t=${(state.windowEndMs - nowMs) / 1000}`)
    if (status) return reply.status(status).send('Failed')
  })

  fastify.get('/api/tournaments', ({ query: { game, limit = 50, page = 1 } }) => {
    const pageSize = Math.min(limit, state.maxPageSize)
    return state.events
      .map(({ details: { game, name, date, format, id, players } }) => ({ game, name, date, format, id, players }))
      .filter((tournament) => tournament.game === game)
      .sort((left, right) => right.date.localeCompare(left.date))
      .slice((page - 1) * pageSize, page * pageSize)
  })

  fastify.get('/api/tournaments/:id/:resource', ({ params: { id, resource } }) => {
    return state.events.find(({ details }) => details.id === id)[resource]
  })

  const origin = await fastify.listen({ host: '127.0.0.1', port: 0 })
  return Object.assign(state, { apiUrl: `${origin}/api`, close: () => fastify.close() })
}
