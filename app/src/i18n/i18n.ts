// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'
import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en/index.ts'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

const resources = { en }

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[]

/** Returns the first of the device's preferred languages that has translations. */
function getDeviceLanguage(): string {
  const languageCodes = getLocales().map((locale) => locale.languageCode)
  return languageCodes.find((code) => code !== null && code in resources) ?? 'en'
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
})
