import type { Quota } from '@deck/contract/analyses'
import { useTranslation } from 'react-i18next'
import { Tag } from '../../../ui/index.ts'
import { useAnalysisOverview } from '../use-analysis-overview.ts'
import { useQuotaStatus } from '../use-quota.ts'

function UsageTag({ quota }: { quota: Quota }) {
  const { t } = useTranslation('analyses')
  const { usedCount, limit } = useQuotaStatus(quota)
  return <Tag label={t('quota.used', { usedCount, limit })} />
}

export function UsageCounter() {
  const { overview } = useAnalysisOverview()
  return overview && <UsageTag quota={overview.quota} />
}
