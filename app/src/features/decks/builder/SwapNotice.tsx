import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Notice } from '../../../ui/index.ts'
import { useCardListText } from '../../cards/use-card-list-text.ts'
import { useBuilderState } from './builder-store.ts'

export const SwapNotice = memo(function SwapNotice() {
  const { t } = useTranslation(['decks', 'cards'])
  const { formatList } = useFormat()
  const swap = useBuilderState((state) => state.swap)
  const formatCards = useCardListText(swap?.changes ?? [])
  if (!swap) return null
  if (!swap.isApplied) return <Notice tone="warn" message={t('swap.outOfDate')} />

  const lines: string[] = []
  if (swap.changes.length > 0) {
    const removed = formatCards(swap.changes.map(({ remove }) => remove))
    const added = formatCards(swap.changes.map(({ add }) => add))
    lines.push(t('swap.change', { removed, added }))
  }
  if (swap.energyTypes) {
    lines.push(t('swap.energy', { types: formatList(swap.energyTypes.map((type) => t(`cards:types.${type}`))) }))
  }
  return <Notice tone="good" icon={ArrowLeftRight} message={lines.join('\n')} />
})
