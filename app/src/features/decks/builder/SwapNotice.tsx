import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useCardName, useFormat } from '../../../i18n/index.ts'
import { Notice } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { useBuilderState } from './builder-store.ts'

export const SwapNotice = memo(function SwapNotice() {
  const { t } = useTranslation(['decks', 'cards'])
  const { formatList } = useFormat()
  const catalogue = useCatalogue()
  const getCardName = useCardName()
  const swap = useBuilderState((state) => state.swap)
  if (!swap) return null
  if (!swap.isApplied) return <Notice tone="warn" message={t('swap.outOfDate')} />

  function getNameById(cardId: string): string {
    const card = catalogue.findCard(cardId)
    return card ? getCardName(card) : cardId
  }

  const lines: string[] = swap.changes.map(({ remove, add }) => {
    const count = swap.changes.filter((change) => change.remove === remove && change.add === add).length
    return t('swap.change', { count, removed: getNameById(remove), added: getNameById(add) })
  })
  if (swap.energyTypes) {
    lines.push(t('swap.energy', { types: formatList(swap.energyTypes.map((type) => t(`cards:types.${type}`))) }))
  }
  return <Notice tone="good" icon={ArrowLeftRight} message={[...new Set(lines)].join('\n')} />
})
