import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Notice } from '../../../ui/index.ts'
import { usePrintingName } from '../../cards/use-printing-name.ts'
import { useBuilderState } from './builder-store.ts'

export const SwapNotice = memo(function SwapNotice() {
  const { t } = useTranslation(['decks', 'cards'])
  const { formatList } = useFormat()
  const getPrintingName = usePrintingName()
  const swap = useBuilderState((state) => state.swap)
  if (!swap) return null
  if (!swap.isApplied) return <Notice tone="warn" message={t('swap.outOfDate')} />

  /** Names each card once, with its count: `2× Potion`. */
  function formatCards(cardIds: string[]): string {
    const labels = [...new Set(cardIds)].map((cardId) => {
      const name = getPrintingName(cardId)
      const copyCount = cardIds.filter((id) => id === cardId).length
      return copyCount > 1 ? t('swap.copies', { copyCount, name }) : name
    })
    return formatList(labels)
  }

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
