import type { FindingLocale } from '@deck/domain/analyses'
import { useTranslation } from 'react-i18next'
import { usePrintingName } from '../cards/use-printing-name.ts'
import { useArchetypeName } from '../meta/use-archetype-name.ts'

export function useFindingLocale(): FindingLocale {
  const { t } = useTranslation('findings')
  const getCardName = usePrintingName()
  const getArchetypeName = useArchetypeName()
  return {
    translate(key, values = {}) {
      const archetype = typeof values.archetype === 'string' ? getArchetypeName(values.archetype) : undefined
      // A newer server may send a finding code that this release has no wording for.
      return t(key, { ...values, archetype, defaultValue: '' })
    },
    getCardName,
  }
}
