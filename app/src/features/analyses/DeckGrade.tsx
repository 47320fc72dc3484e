import { useTranslation } from 'react-i18next'
import { Column, GradeBadge, MAX_COMPACT_FONT_SCALE, Row, spacing, Text } from '../../ui/index.ts'
import { useLastAnalysis, type IdentifiedDeck } from './use-last-analysis.ts'

/** The last grade of `deck`. Renders nothing for a deck that has never been analysed. */
export function DeckGrade({ deck }: { deck: IdentifiedDeck }) {
  const { t } = useTranslation('analyses')
  const last = useLastAnalysis(deck)
  if (!last?.analysis.headline) return null

  const { grade, score } = last.analysis.headline
  return (
    <Column align="flex-end">
      <Row gap={spacing.xs}>
        <Text variant="figure24" color={last.isOutOfDate ? 'text3' : 'text'}>
          {score}
        </Text>
        <GradeBadge grade={grade} size={28} />
      </Row>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={last.isOutOfDate ? 'warn' : 'text2'}
      >
        {last.isOutOfDate ? t('outOfDate') : t(`grades.${grade}`)}
      </Text>
    </Column>
  )
}
