import { getNewestExpansion } from '@deck/domain/cards'
import { isPaperSetCode, type UnresolvedEntry } from '@deck/domain/exchange'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../../i18n/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'

export function useUnresolvedMessage(): (entry: UnresolvedEntry) => string {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const getCardName = useCardName()

  return (entry) => {
    const { text } = entry
    switch (entry.reason) {
      case 'unknown_name':
        return t('skipped.unknownName', { text })
      case 'unknown_set':
        return t(isPaperSetCode(entry.setCode) ? 'skipped.paperSet' : 'skipped.unknownSet', {
          text,
          setCode: entry.setCode,
        })
      case 'unknown_number':
        return t('skipped.unknownNumber', {
          text,
          expansion: catalogue.findExpansion(entry.setCode)?.name,
          setCode: entry.setCode,
        })
      case 'unknown_card':
        return t('skipped.unknownCard', { text, expansion: getNewestExpansion(catalogue)?.name })
      case 'name_id_conflict': {
        const card = catalogue.findCard(entry.cardId)
        return t('skipped.conflict', { text, cardId: entry.cardId, name: card && getCardName(card) })
      }
    }
  }
}
