import type { CardSwap } from '@deck/domain/decks'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n/index.ts'
import { usePrintingName } from './use-printing-name.ts'

/**
 * Returns a function that names each of `cardIds` once, with its count: `2× Potion and Cyrus`.
 * Different cards of `changes` that share a name also get their id.
 */
export function useCardListText(changes: CardSwap[]): (cardIds: string[]) => string {
  const { t } = useTranslation('decks')
  const { formatList } = useFormat()
  const getPrintingName = usePrintingName()
  const changedCardIds = changes.flatMap(({ remove, add }) => [remove, add])

  function getDistinctName(cardId: string): string {
    const name = getPrintingName(cardId)
    const isAmbiguous = changedCardIds.some((otherId) => otherId !== cardId && getPrintingName(otherId) === name)
    return isAmbiguous ? `${name} (${cardId})` : name
  }

  return (cardIds) => {
    const labels = [...new Set(cardIds)].map((cardId) => {
      const name = getDistinctName(cardId)
      const copyCount = cardIds.filter((id) => id === cardId).length
      return copyCount > 1 ? t('swap.copies', { copyCount, name }) : name
    })
    return formatList(labels)
  }
}
