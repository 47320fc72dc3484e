import { getLocales } from 'expo-localization'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createFormatters, type Formatters } from './formatters.ts'

/** Adds the device's region to `language`, so that en-GB and en-US each get their own date order. */
function getFormattingLocale(language: string): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language
}

export function useFormat(): Formatters {
  const { t, i18n } = useTranslation('common')
  return useMemo(() => createFormatters(getFormattingLocale(i18n.language), t), [i18n.language, t])
}
