import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n/index.ts'
import { Column, HeroPanel, Icon, spacing, Text, THEMES } from '../../../ui/index.ts'
import { ScoreRing } from '../ScoreRing.tsx'
import type { QuotaStatus } from '../use-quota.ts'

const DAY_MS = 24 * 60 * 60_000

/** Says when a used-up quota resets. The ring fills as that time approaches. */
export function QuotaResetPanel({ quota: { limit, resetsAt, resetsInMs } }: { quota: QuotaStatus }) {
  const { t } = useTranslation('analyses')
  const { formatTime, formatDuration } = useFormat()
  return (
    <HeroPanel>
      <Column align="center" gap={spacing.md}>
        <ScoreRing size={96} fraction={1 - resetsInMs / DAY_MS} color={THEMES.dark.colors.accent}>
          <Icon icon={Clock} color="accent" size={36} />
        </ScoreRing>
        <Column gap={spacing.xs}>
          <Text variant="figure24" role="heading" align="center">
            {t('quota.usedUpTitle', { count: limit })}
          </Text>
          <Text variant="paragraph" color="text2" align="center">
            {t('quota.usedUpMessage', { time: formatTime(resetsAt), duration: formatDuration(resetsInMs) })}
          </Text>
        </Column>
      </Column>
    </HeroPanel>
  )
}
