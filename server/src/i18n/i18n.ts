import { negotiate } from '@fastify/accept-negotiator'
import type { FastifyRequest } from 'fastify'
import { createInstance, type TFunction } from 'i18next'
import { en } from './en/index.ts'
import de from './translations/de.json' with { type: 'json' }
import es from './translations/es.json' with { type: 'json' }
import fr from './translations/fr.json' with { type: 'json' }
import it from './translations/it.json' with { type: 'json' }
import ja from './translations/ja.json' with { type: 'json' }
import pt from './translations/pt.json' with { type: 'json' }

const DEFAULT_LANGUAGE = 'en'
const resources = { en, es, fr, de, it, pt, ja }

const i18n = createInstance()
// Mail is plain text, and the `html` template tag escapes the texts of pages.
void i18n.init({ resources, fallbackLng: DEFAULT_LANGUAGE, initAsync: false, interpolation: { escapeValue: false } })

export function getTranslator(language: string, namespace: keyof typeof en): TFunction {
  return i18n.getFixedT(language, namespace)
}

/** Returns the translated language that best matches the Accept-Language header of `request`. */
export function getRequestLanguage(request: FastifyRequest): string {
  const headerWithoutRegions = (request.headers['accept-language'] ?? '').toLowerCase().replace(/-\w+/g, '')
  return negotiate(headerWithoutRegions, Object.keys(resources)) ?? DEFAULT_LANGUAGE
}
