// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en/index.ts'
import type { Language } from './languages.ts'
import { TRANSLATION_LOADERS } from './translation-loaders.ts'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[]

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
})

/** Switches to `language` synchronously, and loads its translations on first use. */
export function activateLanguage(language: Language): void {
  if (language === i18n.language) return
  if (language !== 'en' && !i18n.hasResourceBundle(language, 'common')) {
    for (const [namespace, translations] of Object.entries(TRANSLATION_LOADERS[language]())) {
      i18n.addResourceBundle(language, namespace, translations)
    }
  }
  void i18n.changeLanguage(language)
}
