import type { Locale } from 'expo-localization'
import languageNames from './language-names.json'

export type Language = keyof typeof languageNames

/** Each language's name for itself, so that a player can find it whatever the active language is. */
export const LANGUAGE_NAMES: Record<Language, string> = languageNames

export const LANGUAGES = Object.keys(languageNames) as Language[]

/** Returns the first of the device's preferred languages that has translations, or English. */
export function findDeviceLanguage(deviceLocales: readonly Pick<Locale, 'languageCode'>[]): Language {
  const matches = deviceLocales.flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))
  return matches[0] ?? 'en'
}
