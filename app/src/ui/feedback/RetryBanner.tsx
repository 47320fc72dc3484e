import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'
import { useFormat, type DateInput } from '../../i18n/index.ts'
import { PressableScale } from '../controls/PressableScale.tsx'
import { Icon } from '../Icon.tsx'
import { Row } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens.ts'
import { useAnnouncement } from './use-announcement.ts'

function useOfflineMessage(lastUpdatedAt?: DateInput): string {
  const { t } = useTranslation('common')
  const { formatTime, formatDateTime } = useFormat()
  if (!lastUpdatedAt) return t('offline.message')
  const isToday = new Date(lastUpdatedAt).toDateString() === new Date().toDateString()
  return t('offline.lastUpdated', { time: isToday ? formatTime(lastUpdatedAt) : formatDateTime(lastUpdatedAt) })
}

interface RetryBannerProps {
  onRetry: () => void
  /** Replaces the default offline message. */
  message?: string
  lastUpdatedAt?: DateInput
  /** For a banner inside padded content, where it extends through the gutters. */
  inline?: boolean
}

export function RetryBanner({ onRetry, message, lastUpdatedAt, inline }: RetryBannerProps) {
  const { t } = useTranslation('common')
  const styles = useStyles()
  const offlineMessage = useOfflineMessage(lastUpdatedAt)
  const text = message ?? offlineMessage
  useAnnouncement(text)
  return (
    <Row role="alert" style={[styles.banner, inline && styles.inline]}>
      <Icon icon={CloudOff} color="warn" size={18} />
      <Text variant="bodyMedium" color="warn" style={styles.message}>
        {text}
      </Text>
      <PressableScale style={styles.retry} onPress={() => onRetry()}>
        <Text variant="bodyStrong">{t('actions.retry')}</Text>
      </PressableScale>
    </Row>
  )
}

const useStyles = createStyles(({ colors }) => ({
  banner: { marginBottom: spacing.sm, paddingLeft: spacing.lg, backgroundColor: colors.warnBg },
  inline: { marginHorizontal: -spacing.lg, marginBottom: 0 },
  message: { flex: 1, paddingVertical: spacing.xs },
  retry: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}))
