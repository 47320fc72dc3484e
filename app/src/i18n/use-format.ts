import { getLocales } from 'expo-localization'
import { useTranslation } from 'react-i18next'
import { createFormatters, type Formatters } from './formatters.ts'

/** Shared by all components, because `getLocales` is a native call and list rows mount often. */
const formattersByLanguage = new Map<string, Formatters>()

/** Adds the device's region to `language`, so that en-GB and en-US each get their own date order. */
function getFormattingLocale(language: string): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language
}

export function useFormat(): Formatters {
  const { t, i18n } = useTranslation('common')
  const formatters = formattersByLanguage.get(i18n.language) ?? createFormatters(getFormattingLocale(i18n.language), t)
  formattersByLanguage.set(i18n.language, formatters)
  return formatters
}
