import Download from 'lucide-react-native/icons/download'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { useProfile } from '../../services/session.ts'
import { ConfirmDialog, ErrorPanel, ListPanel, ListRow, Notice, Section } from '../../ui/index.ts'
import { useDeleteAccount, useExportAccount } from './account-mutations.ts'
import { useSignOut } from './sign-in-mutations.ts'

interface DialogProps {
  visible: boolean
  onCancel(): void
}

function SignOutDialog(dialogProps: DialogProps) {
  const { t } = useTranslation('accounts', { keyPrefix: 'profile' })
  const signOut = useSignOut()
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('signOutTitle')}
      message={t('signOutMessage')}
      confirmLabel={t('signOut')}
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  )
}

function DeletionDialog({ visible, onCancel }: DialogProps) {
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

export function AccountActions() {
  const { t } = useTranslation('accounts', { keyPrefix: 'profile' })
  const accountExport = useExportAccount()
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null)
  const closeDialog = () => setOpenDialog(null)

  function startExport() {
    if (!accountExport.isPending) accountExport.mutate()
  }

  return (
    <Section title={t('account')}>
      <ListPanel>
        <ListRow
          icon={Download}
          title={t('exportData')}
          value={accountExport.isPending ? t('exporting') : undefined}
          onPress={startExport}
        />
        <ListRow icon={LogOut} title={t('signOut')} onPress={() => setOpenDialog('signOut')} />
        <ListRow destructive icon={UserX} title={t('deleteAccount')} onPress={() => setOpenDialog('deletion')} />
      </ListPanel>
      <SignOutDialog visible={openDialog === 'signOut'} onCancel={closeDialog} />
      <DeletionDialog visible={openDialog === 'deletion'} onCancel={closeDialog} />
    </Section>
  )
}
