import type { Recommendation } from '@deck/domain/analyses'
import { type DeckEntry } from '@deck/domain/decks'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import {
  Button,
  Column,
  EnergyPip,
  Icon,
  Row,
  spacing,
  SplitRow,
  Tag,
  Text,
  useIsCompact,
  useIsLargeText,
} from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'
import { SwapSummary } from './SwapSummary.tsx'

/** The longest reason that fits beside one pair of cards, and beside several. */
const MAX_REASON_LENGTHS = { onePair: 100, severalPairs: 200 }

interface SwapDetailsProps {
  swap: Recommendation
  analysedCards: DeckEntry[]
  reason: string
  isPrimary: boolean
  /** Undefined when the swap cannot be applied to the deck as it is now. */
  onApply: (() => void) | undefined
  onPressCard(cardId: string): void
}

/** Merges identical changes, so that a swap of two copies is shown once. */
function groupChanges({ changes }: Recommendation) {
  const groups = new Map<string, { key: string; remove: string; add: string; count: number }>()
  for (const { remove, add } of changes) {
    const key = `${remove}>${add}`
    groups.set(key, { key, remove, add, count: (groups.get(key)?.count ?? 0) + 1 })
  }
  return [...groups.values()]
}

function SwapCardFace({ cardId, count, onPress }: { cardId: string; count: number; onPress(cardId: string): void }) {
  return <PrintingFace size="small" cardId={cardId} copies={count > 1 ? count : undefined} onPress={onPress} />
}

function SwapGain({ swap: { kind, gain, gainRange } }: { swap: Recommendation }) {
  const { t } = useTranslation('analyses')
  const { formatSigned } = useFormat()
  if (gain === null || gainRange === null) return null
  // A repair or a swap in a weak deck can be an improvement without a confirmed gain in win rate.
  const color = kind === 'improvement' && gainRange[0] > 0 ? 'good' : 'text2'
  return (
    <Column>
      <Row gap={spacing.xs} wrap justify="space-between">
        <Row wrap gap={spacing.xs} align="baseline" style={styles.gain}>
          <Text variant="figure24" color={color}>
            {formatSigned(gain)}
          </Text>
          <Text variant="bodyStrong" color={color}>
            {t('swaps.pointsUnit')}
          </Text>
        </Row>
        {kind === 'trade_off' && <Tag tone="warn" label={t('swaps.tradeOff')} />}
      </Row>
      <Text variant="caption" color="text3">
        {t('swaps.gainRange', { low: formatSigned(gainRange[0]), high: formatSigned(gainRange[1]) })}
      </Text>
    </Column>
  )
}

export function SwapDetails({ swap, analysedCards, reason, isPrimary, onApply, onPressCard }: SwapDetailsProps) {
  const { t } = useTranslation('analyses')
  const isCompact = useIsCompact()
  const isLargeText = useIsLargeText()
  const changeGroups = groupChanges(swap)
  const hasRoomForReason =
    changeGroups.length > 1
      ? reason.length <= MAX_REASON_LENGTHS.severalPairs
      : !isCompact && reason.length <= MAX_REASON_LENGTHS.onePair
  const isReasonBesideCards = hasRoomForReason && !isLargeText
  const reasonText = <Text color="text2">{reason}</Text>
  const applyButton = onApply && (
    <Button
      variant={isPrimary ? 'primary' : 'tonal'}
      label={t('swaps.apply')}
      accessibilityLabel={t('swaps.applyLabel')}
      onPress={onApply}
      style={styles.applyButton}
    />
  )

  return (
    <Column gap={spacing.md}>
      <Row gap={spacing.md} align={isReasonBesideCards ? 'flex-start' : 'center'}>
        <Column gap={spacing.sm} align="center">
          {changeGroups.map(({ key, remove, add, count }) => (
            <Row key={key} gap={2}>
              <SwapCardFace cardId={remove} count={count} onPress={onPressCard} />
              <Icon icon={ArrowRight} color="text2" size={16} />
              <SwapCardFace cardId={add} count={count} onPress={onPressCard} />
            </Row>
          ))}
          {swap.energyTypes && (
            <Row gap={spacing.xs}>
              {swap.energyTypes.map((type) => (
                <EnergyPip key={type} type={type} size={40} decorative />
              ))}
            </Row>
          )}
        </Column>
        <Column grow gap={2}>
          <SwapGain swap={swap} />
          {isReasonBesideCards && reasonText}
        </Column>
      </Row>
      {!isReasonBesideCards && reasonText}
      <SplitRow trailing={applyButton}>
        <SwapSummary swap={swap} analysedCards={analysedCards} />
        {!onApply && (
          <Text variant="caption" color="text3">
            {t('swaps.notApplicable')}
          </Text>
        )}
      </SplitRow>
    </Column>
  )
}

const styles = StyleSheet.create({ gain: { flexShrink: 1 }, applyButton: { minWidth: 92 } })
