import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { useProfile } from '../../services/session.ts'
import { ConfirmDialog, ErrorPanel, Notice } from '../../ui/index.ts'
import { useDeleteAccount } from './account-mutations.ts'

export function DeletionDialog({ visible, onCancel }: { visible: boolean; onCancel(): void }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'deletion' })
  const getErrorMessage = useErrorMessage()
  const deletion = useDeleteAccount()
  // A lapsed subscription may be in billing retry, and can still be charged.
  const hasSubscribed = Boolean(useProfile()?.proExpiresAt)

  function closeDialog() {
    if (deletion.isPending) return
    deletion.reset()
    onCancel()
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={closeDialog}
    >
      {hasSubscribed && <Notice tone="warn" message={t('subscriptionWarning')} />}
      {deletion.error && <ErrorPanel message={getErrorMessage(deletion.error)} />}
    </ConfirmDialog>
  )
}
