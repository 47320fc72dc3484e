import escapeHtml from 'escape-html'
import type { FastifyReply } from 'fastify'
import type { TFunction } from 'i18next'
import { getRequestLanguage, getTranslator } from '../i18n/i18n.ts'
import { setPageHeaders } from './security-headers.ts'

export interface Html {
  markup: string
}

export type PageRenderer = (t: TFunction) => { title: string; content: Html }

const STYLE_SHEET: Html = {
  markup: `
body { max-width: 24rem; margin: 8vh auto; padding: 1rem; background: #0b0d15; color: #f5f6fb; font: 1rem/1.5 system-ui; overflow-wrap: anywhere }
header, a { color: #a9b1ff; font-weight: 600 }
h1 { margin-top: 0; line-height: 1.2 }
a { display: block; padding: 0.625rem 0 }
input, .button { display: block; box-sizing: border-box; width: 100%; margin: 0.5rem 0 1rem; padding: 0.875rem; border: 0; border-radius: 14px; font: inherit }
input { border: 1px solid #6b7190; background: #171a30; color: inherit }
.button { background: #a9b1ff; color: #0f1030; font-weight: 600; text-align: center; text-decoration: none }
.danger { background: #ff8f9a }
[role=alert] { color: #ff8f9a }`,
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const fragments = values.map((value) => (typeof value === 'string' ? escapeHtml(value) : value.markup))
  return { markup: String.raw({ raw: literals }, ...fragments) }
}

/** Sends a page in the language of the request. */
export function sendPage(reply: FastifyReply, renderPage: PageRenderer): FastifyReply {
  const language = getRequestLanguage(reply.request)
  const t = getTranslator(language, 'pages')
  const { title, content } = renderPage(t)
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · ${t('appName')}</title>
      <style>
        ${STYLE_SHEET}
      </style>
      <header>${t('appName')}</header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`
  setPageHeaders(reply)
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.markup)
}
