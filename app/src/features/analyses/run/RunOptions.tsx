import type { AnalysisSummary } from '@deck/contract/analyses'
import { DAILY_ANALYSIS_LIMIT, RECOMMENDATION_LIMIT } from '@deck/domain/analyses'
import { router } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Button, Column, GradeBadge, HeroPanel, Row, spacing, Text } from '../../../ui/index.ts'
import { MessagePanel } from '../MessagePanel.tsx'
import { getAnalysisPath } from '../routes.ts'
import type { QuotaStatus } from '../use-quota.ts'
import { QuotaResetPanel } from './QuotaResetPanel.tsx'

function StoredResultOffer({ analysis: { id, headline, createdAt } }: { analysis: AnalysisSummary }) {
  const { t } = useTranslation('analyses')
  const { formatRelativeTime } = useFormat()
  return (
    <HeroPanel>
      <Column gap={spacing.md}>
        {headline && (
          <Row>
            <Text variant="figure64">{headline.score}</Text>
            <GradeBadge grade={headline.grade} size={52} />
          </Row>
        )}
        <Column gap={spacing.xs}>
          <Text variant="section" role="heading">
            {t('unchanged.title')}
          </Text>
          <Text color="text2">{t('unchanged.message', { time: formatRelativeTime(createdAt) })}</Text>
        </Column>
        <Button label={t('unchanged.view')} onPress={() => router.replace(getAnalysisPath(id))} />
      </Column>
    </HeroPanel>
  )
}

interface RunOptionsProps {
  quota: QuotaStatus
  /** An analysis of the same list on the same data. */
  stored: AnalysisSummary | undefined
  onRun(): void
}

export function RunOptions({ quota, stored, onRun }: RunOptionsProps) {
  const { t } = useTranslation('analyses')
  const isUsedUp = quota.remainingCount === 0
  const buttonVariant = stored ? 'tonal' : 'primary'
  return (
    <>
      {isUsedUp && <QuotaResetPanel quota={quota} />}
      {stored && <StoredResultOffer analysis={stored} />}
      {isUsedUp && !quota.isPro && (
        <MessagePanel
          icon={Sparkles}
          title={t('pro.quotaTitle', { count: DAILY_ANALYSIS_LIMIT.pro })}
          message={t('pro.quotaMessage', { count: RECOMMENDATION_LIMIT.pro })}
        >
          <Button variant={buttonVariant} label={t('pro.upgrade')} onPress={() => router.push('/paywall')} />
        </MessagePanel>
      )}
      {!isUsedUp && (
        <Column gap={spacing.sm}>
          <Button variant={buttonVariant} label={t(stored ? 'unchanged.runAnyway' : 'analyse')} onPress={onRun} />
          <Text variant="caption" color="text3" align="center">
            {t('quota.cost', { count: quota.remainingCount })}
          </Text>
        </Column>
      )}
    </>
  )
}
