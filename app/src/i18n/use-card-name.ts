import type { Card, CardLanguage } from '@deck/domain/cards'
import { useCallback } from 'react'
import type { Language } from './languages.ts'
import { useLanguage } from './use-language.ts'

type NamedCard = Pick<Card, 'name' | 'names'>

/** Returns the card's name in `language`, or in English where the catalogue has none. */
export function getLocalizedName(card: NamedCard, language: Language): string {
  return card.names[language as CardLanguage] ?? card.name
}

/** Returns a function that gives a card's name in the app's language. */
export function useCardName(): (card: NamedCard) => string {
  const language = useLanguage()
  return useCallback((card) => getLocalizedName(card, language), [language])
}
