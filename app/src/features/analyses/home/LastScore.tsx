import type { AnalysisHeadline } from '@deck/contract/analyses'
import { Trans, useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import { Column, GRADE_COLORS, GradeBadge, Row, spacing, Text, useIsLargeText } from '../../../ui/index.ts'
import { PrintingFace } from '../../cards/PrintingFace.tsx'

/** Decorative, so it yields its space to large text. */
export function FeaturedCards({ cardIds: [frontCardId, backCardId] }: { cardIds: string[] }) {
  if (useIsLargeText()) return null
  return (
    <View style={styles.cards} aria-hidden>
      {backCardId && (
        <View style={styles.backCard}>
          <PrintingFace size="small" cardId={backCardId} width={65} />
        </View>
      )}
      {frontCardId && (
        <View style={styles.frontCard}>
          <PrintingFace size="small" cardId={frontCardId} width={80} />
        </View>
      )}
    </View>
  )
}

interface LastScoreProps {
  deckName: string
  headline: AnalysisHeadline
  isOutOfDate: boolean
}

export function LastScore({ deckName, headline, isOutOfDate }: LastScoreProps) {
  const { t } = useTranslation('analyses')
  const { formatPercent } = useFormat()
  const { score, grade, winRate, featuredCardIds } = headline
  return (
    <Column gap={spacing.xs}>
      <Row gap={spacing.xs}>
        <Column grow gap={spacing.xs}>
          <Text variant="overline" color="text2">
            {t('home.lastScore')}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {deckName}
          </Text>
          <Row>
            <Text variant="figure64">{score}</Text>
            <GradeBadge grade={grade} size={52} />
          </Row>
        </Column>
        <FeaturedCards cardIds={featuredCardIds} />
      </Row>
      <Text color="text2">
        <Trans
          t={t}
          i18nKey="home.summary"
          values={{ grade: t(`grades.${grade}`), winRate: formatPercent(winRate) }}
          components={{ grade: <Text variant="bodyStrong" style={{ color: GRADE_COLORS[grade].light }} /> }}
        />
      </Text>
      {isOutOfDate && (
        <Text variant="caption" color="warn">
          {t('outOfDate')}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', alignItems: 'center' },
  backCard: { marginRight: spacing.xs, transform: [{ rotate: '-7deg' }] },
  frontCard: { transform: [{ rotate: '5deg' }] },
})
