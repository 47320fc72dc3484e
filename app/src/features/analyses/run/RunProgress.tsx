import type { Analysis } from '@deck/contract/analyses'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import { Column, HeroPanel, Icon, Panel, Row, spacing, Text, useTheme } from '../../../ui/index.ts'
import { ScoreRing } from '../ScoreRing.tsx'

const STAGES = ['matchups', 'swaps', 'confirming'] as const
/** Keeps an arc visible before the first games have finished. */
const MIN_RING_FRACTION = 0.06

function getProgress(analysis: Analysis | undefined) {
  if (analysis?.result) return { fraction: 1, gameCount: analysis.result.gameCount, stageIndex: STAGES.length }
  const { fraction = 0, gameCount = 0, stage } = analysis?.progress ?? {}
  return { fraction, gameCount, stageIndex: STAGES.findIndex((name) => name === stage) }
}

function ProgressRing({ fraction }: { fraction: number }) {
  const { t } = useTranslation('analyses')
  const { formatPercent } = useFormat()
  const { colors } = useTheme()
  const percentage = Math.round(100 * fraction)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('run.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <ScoreRing size={148} fraction={Math.max(fraction, MIN_RING_FRACTION)} color={colors.accent} isSpinning>
        <Text variant="figure40">{formatPercent(percentage, 0)}</Text>
      </ScoreRing>
    </View>
  )
}

function StageIcon({ index, currentIndex }: { index: number; currentIndex: number }) {
  if (index < currentIndex) return <Icon icon={CircleCheck} color="good" />
  return index === currentIndex ? <Icon icon={CircleDot} color="accent" /> : <Icon icon={Circle} color="text3" />
}

/** `analysis` is undefined until the server has accepted the request. */
export function RunProgress({ analysis }: { analysis?: Analysis }) {
  const { t } = useTranslation('analyses')
  const { fraction, gameCount, stageIndex } = getProgress(analysis)
  return (
    <>
      <HeroPanel>
        <Column align="center" gap={spacing.lg}>
          <ProgressRing fraction={fraction} />
          <Column align="center" gap={spacing.xs}>
            <Text variant="section" role="heading">
              {t('run.title')}
            </Text>
            <Text color="text2">
              {analysis?.status === 'queued' ? t('run.queued') : t('run.gamesPlayed', { count: gameCount })}
            </Text>
          </Column>
        </Column>
      </HeroPanel>
      <Panel>
        <Column gap={spacing.md}>
          {STAGES.map((stage, index) => (
            <Row key={stage} gap={spacing.md}>
              <StageIcon index={index} currentIndex={stageIndex} />
              <Column grow>
                <Text variant="row" color={index <= stageIndex ? 'text' : 'text3'}>
                  {t(`run.stages.${stage}`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Panel>
      <Text variant="caption" color="text3" align="center">
        {t('run.canLeave')}
      </Text>
    </>
  )
}
