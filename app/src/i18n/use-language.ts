import { create } from 'zustand'
import { i18n } from './i18n.ts'
import type { Language } from './languages.ts'

/** Returns the active language. It costs far less than `useTranslation`, which copies `i18n` on every mount. */
export const useLanguage = create(() => i18n.language as Language)

i18n.on('languageChanged', (language) => useLanguage.setState(language as Language, true))
