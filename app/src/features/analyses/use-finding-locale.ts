import type { FindingLocale } from '@deck/domain/analyses'
import { useTranslation } from 'react-i18next'
import { useCardName } from '../../i18n/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'

export function useFindingLocale(): FindingLocale {
  const { t } = useTranslation('findings')
  const catalogue = useCatalogue()
  const getCardName = useCardName()
  return {
    // A newer server may send a finding code that this release has no wording for.
    translate: (key, values) => t(key, { ...values, defaultValue: '' }),
    getCardName(cardId) {
      const card = catalogue.findCard(cardId)
      return card ? getCardName(card) : cardId
    },
  }
}
