import type { Card, CardLanguage } from '@deck/domain/cards'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

/** Returns a function that gives a card's name in the app's language, or in English where the catalogue has none. */
export function useCardName(): (card: Pick<Card, 'name' | 'names'>) => string {
  const language = useTranslation().i18n.language as CardLanguage
  return useCallback((card) => card.names[language] ?? card.name, [language])
}
