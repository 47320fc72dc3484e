import type { Interval } from '@deck/domain/analyses'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import { Column, createStyles, HERO_COLORS, Text } from '../../../ui/index.ts'
import { createWinRateScale, EVEN_WIN_RATE } from './win-rate-scale.ts'

const MIN_SCALE_RADIUS = 10
/** Points of track that stay visible beyond each end of the range. */
const SCALE_MARGIN = 3

export function RangeBar({ winRate, range: [low, high] }: { winRate: number; range: Interval }) {
  const { t } = useTranslation('analyses')
  const { formatNumber, formatPercent } = useFormat()
  const styles = useStyles()
  const scale = createWinRateScale([[low - SCALE_MARGIN, high + SCALE_MARGIN]], MIN_SCALE_RADIUS)
  return (
    <Column align="center" style={styles.container}>
      <Text variant="caption">{t('result.likelyRange', { low: formatNumber(low), high: formatPercent(high, 0) })}</Text>
      <View style={styles.plot}>
        <View style={styles.track} />
        <View style={[styles.range, scale.getSpan(low, high)]} />
        <View style={[styles.marker, { left: scale.getOffset(winRate) }]} />
      </View>
      <View style={styles.evenTick} />
      <Text variant="caption" color="text2">
        {t('result.even', { winRate: formatPercent(EVEN_WIN_RATE, 0) })}
      </Text>
    </Column>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  plot: { alignSelf: 'stretch', height: 22, marginTop: 2, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: HERO_COLORS.border },
  range: { position: 'absolute', height: 12, borderRadius: 6, backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    width: 8,
    height: 22,
    marginLeft: -4,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: HERO_COLORS.bottom,
    backgroundColor: colors.text,
  },
  evenTick: { width: 1, height: 4, backgroundColor: colors.text2 },
}))
