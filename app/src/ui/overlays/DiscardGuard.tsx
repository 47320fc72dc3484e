import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from './ConfirmDialog.tsx'

/** While `isDirty`, asks before any way of leaving the screen, including Android's back button and iOS's swipe. */
export function DiscardGuard({ isDirty, message }: { isDirty: boolean; message: string }) {
  const { t } = useTranslation('common')
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  const discardChanges = () => {
    setBlockedAction(null)
    navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('discard.title')}
      message={message}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
