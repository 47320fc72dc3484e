import type { Profile } from '@deck/contract/accounts'
import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, Button, ConfirmDialog, ErrorPanel, Screen, showToast, useGoBack } from '../../ui/index.ts'
import { ProfileFields } from './ProfileFields.tsx'
import { useProfileForm } from './use-profile-form.ts'

export function EditProfileScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['accounts', 'common'])
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { control, submitForm, update, isDirty, errorMessage } = useProfileForm(profile)

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty && !update.isSuccess, ({ data }) => setBlockedAction(data.action))

  // An effect, because navigation is blocked until the render that follows the save.
  const closeAfterSave = useEffectEvent(() => {
    showToast(t('editProfile.saved'), 'good')
    goBack()
  })
  useEffect(() => {
    if (update.isSuccess) closeAfterSave()
  }, [update.isSuccess])

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null)
    navigation.dispatch(action)
  }

  return (
    <Screen
      header={<BackHeader title={t('editProfile.title')} />}
      footer={
        <>
          {errorMessage && <ErrorPanel message={errorMessage} />}
          <Button label={t('common:actions.save')} loading={update.isPending} onPress={() => submitForm()} />
        </>
      }
    >
      <ProfileFields control={control} />
      {blockedAction && (
        <ConfirmDialog
          visible
          destructive
          title={t('editProfile.discardTitle')}
          message={t('editProfile.discardMessage')}
          confirmLabel={t('editProfile.discard')}
          cancelLabel={t('editProfile.keepEditing')}
          onConfirm={() => discardChanges(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  )
}
