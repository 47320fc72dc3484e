import type { Quota } from '@deck/contract/analyses'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../../i18n/index.ts'
import { Column, ProgressSegments, Row, Text } from '../../../ui/index.ts'
import { useQuotaStatus } from '../use-quota.ts'

export function QuotaMeter({ quota }: { quota: Quota }) {
  const { t } = useTranslation('analyses')
  const { formatDuration } = useFormat()
  const { remainingCount, limit, resetsInMs } = useQuotaStatus(quota)
  const label = t('quota.remaining', { remainingCount, count: limit })
  return (
    <Column gap={2}>
      <Text variant="row">{label}</Text>
      <Row wrap>
        <ProgressSegments value={remainingCount} total={limit} label={label} style={styles.segments} />
        <Text variant="caption" color="text2">
          {t('quota.resetsIn', { duration: formatDuration(resetsInMs) })}
        </Text>
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ segments: { width: 76 } })
