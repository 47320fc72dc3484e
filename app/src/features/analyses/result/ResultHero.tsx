import type { AnalysisResult } from '@deck/contract/analyses'
import { formatFinding, GRADES, MIN_SCORE_BY_GRADE, type Grade } from '@deck/domain/analyses'
import Info from 'lucide-react-native/icons/info'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import {
  Column,
  createSpring,
  Divider,
  GRADE_COLORS,
  GradeBadge,
  HeroPanel,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  playHaptic,
  Row,
  spacing,
  Text,
  useAnimatedValue,
  useCountUp,
  useIsCompact,
  useReducedMotion,
} from '../../../ui/index.ts'
import { ScoreRing } from '../ScoreRing.tsx'
import { useFindingLocale } from '../use-finding-locale.ts'
import { RangeBar } from './RangeBar.tsx'

const MAX_SCORE = 100

function AnimatedGradeBadge({ grade, size }: { grade: Grade; size: number }) {
  const entrance = useAnimatedValue(0)
  const isMotionReduced = useReducedMotion()
  useEffect(() => {
    playHaptic('success')
    createSpring(entrance, 1).start()
  }, [entrance])
  return (
    <Animated.View style={{ opacity: entrance, transform: [{ scale: isMotionReduced ? 1 : entrance }] }}>
      <GradeBadge grade={grade} size={size} />
    </Animated.View>
  )
}

function AnimatedScoreRing({ score, color, size }: { score: number; color: string; size: number }) {
  const { t } = useTranslation('analyses')
  const shownScore = useCountUp(score)
  return (
    <ScoreRing size={size} fraction={shownScore / MAX_SCORE} color={color}>
      <Text variant="figure40" maxFontSizeMultiplier={1} testID="analysis-score">
        {Math.round(shownScore)}
      </Text>
      <Text variant="caption" color="text3" maxFontSizeMultiplier={1}>
        {t('result.outOf', { maxScore: MAX_SCORE })}
      </Text>
    </ScoreRing>
  )
}

export function ResultHero({ result: { grade, score, winRate, range, basis } }: { result: AnalysisResult }) {
  const { t } = useTranslation('analyses')
  const { formatPercent } = useFormat()
  const locale = useFindingLocale()
  const isCompact = useIsCompact()
  const color = GRADE_COLORS[grade].light
  const nextGrade = GRADES[GRADES.indexOf(grade) + 1]

  return (
    <HeroPanel>
      <Column gap={spacing.md}>
        <Row gap={10}>
          <AnimatedGradeBadge grade={grade} size={isCompact ? 58 : 76} />
          <Column grow>
            <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={{ color }}>
              {t(`grades.${grade}`)}
            </Text>
            <Text color="text2" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {nextGrade
                ? t('result.shortOf', { count: MIN_SCORE_BY_GRADE[nextGrade] - score, grade: t(`grades.${nextGrade}`) })
                : t('result.topGrade')}
            </Text>
          </Column>
          <AnimatedScoreRing score={score} color={color} size={isCompact ? 90 : 96} />
        </Row>
        <Divider />
        <Row wrap gap={spacing.xl} align="flex-start" style={{ rowGap: spacing.sm }}>
          <Column>
            <Text color="text2">{t('result.estimatedWinRate')}</Text>
            <Text variant="figure40" testID="analysis-win-rate">
              {formatPercent(winRate)}
            </Text>
          </Column>
          <RangeBar winRate={winRate} range={range} />
        </Row>
        <Row gap={6} align="flex-start">
          <Icon icon={Info} color="text2" size={16} />
          <Column grow>
            <Text variant="caption" color="text2">
              {formatFinding(basis.summary, locale).detail}
            </Text>
          </Column>
        </Row>
      </Column>
    </HeroPanel>
  )
}
