import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '../controls/Button.tsx'
import { Column } from '../layout/Flex.tsx'
import { Panel } from '../layout/Panels.tsx'
import { Text } from '../Text.tsx'
import { radii, spacing } from '../theme/tokens.ts'
import { ModalLayer } from './ModalLayer.tsx'

interface ConfirmDialogProps {
  visible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  loading?: boolean
  onConfirm: () => void
  onCancel: () => void
  /** Shown between the message and the buttons. */
  children?: ReactNode
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common')
  return (
    <ModalLayer visible={visible} label={title} justify="center" onDismiss={onCancel}>
      <Panel padded={false} style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap={spacing.sm} style={styles.texts}>
            <Text variant="figure24" role="heading">
              {title}
            </Text>
            <Text variant="paragraph" color="text2">
              {message}
            </Text>
          </Column>
          {children}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="neutral" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
        </ScrollView>
      </Panel>
    </ModalLayer>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '86%', maxWidth: 360, maxHeight: '80%', borderRadius: radii.hero },
  content: { gap: spacing.sm, padding: spacing.xl },
  texts: { marginBottom: spacing.md },
})
