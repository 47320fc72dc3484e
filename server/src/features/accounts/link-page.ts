import { APP_URL_SCHEME, linkTokenSchema, SIGN_IN_LINK_PATH } from '@deck/contract/accounts'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'
import { html, sendPage } from '../../http/html-page.ts'

/**
 * Mail clients do not link custom URL schemes, so a magic link that the system does not hand to the app opens this
 * page, which links to the app. Loading it does not consume the token, because mail scanners follow links.
 */
export function addLinkPage(fastify: FastifyInstance): void {
  fastify.get<{ Querystring: { token: string } }>(
    `/${SIGN_IN_LINK_PATH}`,
    { schema: { hide: true, querystring: z.object({ token: linkTokenSchema }) } },
    (request, reply) => {
      const appLink = `${APP_URL_SCHEME}://${SIGN_IN_LINK_PATH}?token=${request.query.token}`
      return sendPage(reply, (t) => ({
        title: t('link.title'),
        content: html`<a class="button" href="${appLink}">${t('link.openApp')}</a>
          <p>${t('link.otherDevice')}</p>`,
      }))
    },
  )
}
