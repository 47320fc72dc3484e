import { formatFinding, type Matchup } from '@deck/domain/analyses'
import type { Archetype } from '@deck/domain/meta'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import {
  Column,
  createStyles,
  createTiming,
  EnergyPip,
  FontScaleLimit,
  MAX_COMPACT_FONT_SCALE,
  PressableScale,
  Row,
  spacing,
  Text,
  useAnimatedValue,
  useIsLargeText,
  useReducedMotion,
  type ColorName,
} from '../../../ui/index.ts'
import { useArchetypeName } from '../../meta/use-archetype-name.ts'
import { useArchetypeTitle } from '../../meta/use-archetype-title.ts'
import { useMeta } from '../../meta/use-meta.ts'
import { useFindingLocale } from '../use-finding-locale.ts'
import { EVEN_WIN_RATE, type WinRateScale } from './win-rate-scale.ts'

const GROWTH_DURATION_MS = 400
const GROWTH_STAGGER_MS = 40
/** Column widths, as percentages of a row. */
const PLOT_WIDTH = 36
const VALUE_WIDTH = 15

interface MatchupRowProps {
  matchup: Matchup
  scale: WinRateScale
  index: number
}

function getWinRateColor(winRate: number): ColorName {
  if (Math.round(winRate) === EVEN_WIN_RATE) return 'text'
  return winRate > EVEN_WIN_RATE ? 'good' : 'bad'
}

function MatchupBar({ matchup: { winRate, range }, scale, index }: MatchupRowProps) {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const growth = useAnimatedValue(0)
  useEffect(() => {
    createTiming(growth, 1, GROWTH_DURATION_MS, index * GROWTH_STAGGER_MS).start()
  }, [growth, index])

  return (
    <View style={styles.plot}>
      <View style={styles.evenLine} />
      <Animated.View
        style={[
          styles.bar,
          winRate >= EVEN_WIN_RATE ? styles.aheadBar : styles.behindBar,
          scale.getSpan(EVEN_WIN_RATE, winRate),
          { opacity: growth, transform: [{ scaleX: isMotionReduced ? 1 : growth }] },
        ]}
      />
      <View style={[styles.errorBar, scale.getSpan(...range)]}>
        <View style={styles.errorBarLine} />
      </View>
    </View>
  )
}

function ArchetypeName({ archetype }: { archetype: Archetype }) {
  const { title, subtitle } = useArchetypeTitle(archetype)
  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="text2">
          {subtitle}
        </Text>
      ) : null}
    </>
  )
}

export function MatchupRow({ matchup, scale, index }: MatchupRowProps) {
  const { t } = useTranslation('analyses')
  const { formatNumber, formatPercent } = useFormat()
  const locale = useFindingLocale()
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const [isExpanded, setIsExpanded] = useState(false)
  const getArchetypeName = useArchetypeName()
  const { energyTypes, range, summary } = matchup
  const name = getArchetypeName(matchup.name)
  const archetype = useMeta().archetypes.find(({ id }) => id === matchup.archetypeId)
  const winRate = formatPercent(matchup.winRate, 0)
  const likelyRange = t('result.likelyRange', { low: formatNumber(range[0]), high: formatPercent(range[1], 0) })

  return (
    <>
      <PressableScale
        aria-label={t('matchups.rowLabel', { name, winRate, likelyRange })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row wrap gap={0} justify="flex-end">
          <Row style={[styles.name, isLargeText && styles.fullWidthName]}>
            <EnergyPip type={energyTypes[0] ?? 'colorless'} size={22} decorative />
            <Column grow>
              {archetype ? <ArchetypeName archetype={archetype} /> : <Text variant="bodyStrong">{name}</Text>}
            </Column>
          </Row>
          <MatchupBar matchup={matchup} scale={scale} index={index} />
          <Text
            variant="figure18"
            color={getWinRateColor(matchup.winRate)}
            align="right"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.value}
          >
            {winRate}
          </Text>
        </Row>
      </PressableScale>
      {isExpanded && (
        <Text color="text2" style={styles.summary}>
          {t('matchups.summary', { likelyRange, summary: formatFinding(summary, locale).detail })}
        </Text>
      )}
    </>
  )
}

/** The heading above the rows of one tier. */
export function MatchupAxis({ tier }: { tier: Matchup['tier'] }) {
  const { t } = useTranslation('analyses')
  const { formatPercent } = useFormat()
  const styles = useStyles()
  return (
    <FontScaleLimit>
      <Row gap={0} style={styles.axis}>
        <Column grow>
          <Text variant="overline" color="text3">
            {t('matchups.tier', { tier })}
          </Text>
        </Column>
        <Row style={styles.axisLabels}>
          <Column grow>
            <Text variant="caption" color="text3" align="right" numberOfLines={1}>
              {t('matchups.behind')}
            </Text>
          </Column>
          <Text variant="caption">{formatPercent(EVEN_WIN_RATE, 0)}</Text>
          <Column grow>
            <Text variant="caption" color="text3" numberOfLines={1}>
              {t('matchups.ahead')}
            </Text>
          </Column>
        </Row>
      </Row>
    </FontScaleLimit>
  )
}

const useStyles = createStyles(({ colors }) => ({
  axis: { paddingVertical: spacing.xs },
  // Centred on the plot, and wider than it.
  axisLabels: { width: `${PLOT_WIDTH + 2 * VALUE_WIDTH}%` },
  name: { flex: 1, paddingVertical: spacing.xs },
  fullWidthName: { minWidth: '100%' },
  value: { width: `${VALUE_WIDTH}%` },
  plot: { width: `${PLOT_WIDTH}%`, minHeight: 44, alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
  evenLine: { position: 'absolute', left: '50%', top: 0, bottom: 0, width: 1, backgroundColor: colors.text3 },
  bar: { height: 14 },
  aheadBar: {
    backgroundColor: colors.good,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    transformOrigin: 'left',
  },
  behindBar: {
    backgroundColor: colors.bad,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    transformOrigin: 'right',
  },
  errorBar: { height: 7, justifyContent: 'center', borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.text2 },
  errorBarLine: { height: 1, backgroundColor: colors.text2 },
  summary: { paddingVertical: spacing.sm },
}))
