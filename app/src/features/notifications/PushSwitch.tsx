import Bell from 'lucide-react-native/icons/bell'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { useServices } from '../../services/services.ts'
import { ConfirmDialog, showToast, SwitchRow } from '../../ui/index.ts'
import { usePush } from './use-push.ts'

export function PushSwitch() {
  const { t } = useTranslation('trades')
  const getErrorMessage = useErrorMessage()
  const { openSystemSettings } = useServices()
  const { isEnabled = false, setEnabled } = usePush()
  const [isPermissionDenied, setIsPermissionDenied] = useState(false)

  function changeValue(shouldEnable: boolean) {
    setEnabled.mutate(shouldEnable, {
      onSuccess: (isRegistered) => setIsPermissionDenied(shouldEnable && !isRegistered),
      onError: (error) => showToast(getErrorMessage(error), 'bad'),
    })
  }

  function openSettings() {
    setIsPermissionDenied(false)
    void openSystemSettings()
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('settings.push')}
        subtitle={t('settings.pushHint')}
        value={setEnabled.isPending ? setEnabled.variables : isEnabled}
        onChange={changeValue}
      />
      <ConfirmDialog
        visible={isPermissionDenied}
        title={t('settings.deniedTitle')}
        message={t('settings.deniedMessage')}
        confirmLabel={t('settings.openSettings')}
        onConfirm={openSettings}
        onCancel={() => setIsPermissionDenied(false)}
      />
    </>
  )
}
