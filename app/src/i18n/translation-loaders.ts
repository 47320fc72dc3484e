/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require() call. */
import type { ResourceLanguage } from 'i18next'
import type { Language } from './languages.ts'

/** A language costs no start-up time until its loader is called. English is always loaded, as the fallback. */
export const TRANSLATION_LOADERS: Record<Exclude<Language, 'en'>, () => ResourceLanguage> = {
  es: () => require('./translations/es.json'),
  fr: () => require('./translations/fr.json'),
  de: () => require('./translations/de.json'),
  it: () => require('./translations/it.json'),
  pt: () => require('./translations/pt.json'),
  ja: () => require('./translations/ja.json'),
}
