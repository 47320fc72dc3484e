import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useTranslation } from 'react-i18next'
import { Button } from '../controls/Button.tsx'
import { Icon } from '../Icon.tsx'
import { Column, Row } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { radii, spacing } from '../theme/tokens.ts'
import { useAnnouncement } from './use-announcement.ts'

interface ErrorPanelProps {
  title?: string
  message: string
  onRetry?: () => void
}

export function ErrorPanel({ title, message, onRetry }: ErrorPanelProps) {
  const { t } = useTranslation('common')
  const styles = useStyles()
  useAnnouncement(title ?? message)
  return (
    <Column role="alert" gap={spacing.md} style={styles.panel}>
      <Row align="flex-start">
        <Icon icon={CircleAlert} color="bad" size={18} />
        <Column grow gap={2}>
          {title ? (
            <Text variant="row" color="bad">
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </Column>
      </Row>
      {onRetry && (
        <Button variant="neutral" icon={RotateCw} label={t('actions.retry')} style={styles.retry} onPress={onRetry} />
      )}
    </Column>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.panel, backgroundColor: colors.badBg },
  retry: { backgroundColor: colors.surface },
}))
