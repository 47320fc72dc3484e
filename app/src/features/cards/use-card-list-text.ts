import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n/index.ts'
import { usePrintingName } from './use-printing-name.ts'

/** Returns a function that names each of `cardIds` once, with its count: `2× Potion and Cyrus`. */
export function useCardListText(): (cardIds: string[]) => string {
  const { t } = useTranslation('decks')
  const { formatList } = useFormat()
  const getPrintingName = usePrintingName()
  return (cardIds) => {
    const labels = [...new Set(cardIds)].map((cardId) => {
      const name = getPrintingName(cardId)
      const copyCount = cardIds.filter((id) => id === cardId).length
      return copyCount > 1 ? t('swap.copies', { copyCount, name }) : name
    })
    return formatList(labels)
  }
}
