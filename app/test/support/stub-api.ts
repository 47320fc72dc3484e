import { jest } from '@jest/globals'

/**
 * Replaces `fetch`, so that no test opens a connection. `replies` maps a route such as "GET /me" to a JSON body, or to
 * a function from the Request to a body or a Response. Any other route fails as it would on an offline device.
 */
export function stubApi(replies = {}) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    const route = `${request.method} ${new URL(request.url).pathname.replace(/^\/api/, '')}`
    if (!(route in replies)) throw new TypeError('Network request failed')
    const reply = typeof replies[route] === 'function' ? await replies[route](request) : replies[route]
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply))
  })
}
