import Download from 'lucide-react-native/icons/download'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog, ListPanel, ListRow, Section } from '../../ui/index.ts'
import { useExportAccount } from './account-mutations.ts'
import { DeletionDialog } from './DeletionDialog.tsx'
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
          subtitle={accountExport.isPending ? t('exporting') : undefined}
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
