import { APP_URL_SCHEME, linkTokenSchema, SIGN_IN_LINK_PATH } from '@deck/contract/accounts'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'

function renderLinkPage(linkToken: string): string {
  const appLink = `${APP_URL_SCHEME}://${SIGN_IN_LINK_PATH}?token=${encodeURIComponent(linkToken)}`
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Card Deck Analysis</title>
<style>
  body { max-width: 22rem; margin: 20vh auto 0; padding: 1rem; background: #0b0d15; color: #f5f6fb; font: 1rem/1.5 system-ui; text-align: center }
  a { display: block; padding: 0.875rem; border-radius: 14px; background: #a9b1ff; color: #0f1030; font-weight: 600; text-decoration: none }
</style>
<h1>Card Deck Analysis</h1>
<a href="${appLink}">Open the app and sign in</a>
<p>Is the app on another device? Type the code from the mail there.</p>
</html>`
}

/**
 * Mail clients do not link custom URL schemes, so a magic link opens this page, which links to the app. Loading it does
 * not consume the token, because mail scanners follow links.
 */
export function addLinkPage(fastify: FastifyInstance): void {
  fastify.get<{ Querystring: { token: string } }>(
    `/${SIGN_IN_LINK_PATH}`,
    // The request log would contain the token.
    { logLevel: 'silent', schema: { hide: true, querystring: z.object({ token: linkTokenSchema }) } },
    (request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(renderLinkPage(request.query.token)),
  )
}
