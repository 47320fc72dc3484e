import { getLocales } from 'expo-localization'
import { memoizeByArguments } from '../memoize-by-arguments.ts'
import { createFormatters, type Formatters } from './formatters.ts'
import { i18n } from './i18n.ts'
import { useLanguage } from './use-language.ts'

/** Adds the device's region to `language`, so that en-GB and en-US each get their own date order. */
function getFormattingLocale(language: string): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? language
}

/** Shared by all components, because `getLocales` is a native call and list rows mount often. */
const getFormatters = memoizeByArguments((language: string) =>
  createFormatters(getFormattingLocale(language), i18n.getFixedT(language, 'common')),
)

export function useFormat(): Formatters {
  return getFormatters(useLanguage())
}
