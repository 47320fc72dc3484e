import type { Profile } from '@deck/contract/accounts'
import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { BackHeader, Button, ConfirmDialog, ErrorPanel, Screen, showToast, useGoBack } from '../../ui/index.ts'
import { useUpdateProfile } from './profile-queries.ts'
import { ProfileFields } from './ProfileFields.tsx'
import { convertToProfileChanges, useProfileForm } from './use-profile-form.ts'

export function EditProfileScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['accounts', 'common'])
  const getErrorMessage = useErrorMessage()
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { control, handleSubmit, formState } = useProfileForm(profile)
  const update = useUpdateProfile()
  const submitForm = handleSubmit((values) => update.mutate(convertToProfileChanges(values)))

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(formState.isDirty && !update.isSuccess, ({ data }) => setBlockedAction(data.action))

  // An effect, because navigation is blocked until the render that follows the save.
  const closeAfterSave = useEffectEvent(() => {
    showToast(t('editProfile.saved'), 'good')
    goBack()
  })
  useEffect(() => {
    if (update.isSuccess) closeAfterSave()
  }, [update.isSuccess])

  return (
    <Screen
      header={<BackHeader title={t('editProfile.title')} />}
      footer={
        <>
          {update.error && <ErrorPanel message={getErrorMessage(update.error)} />}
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
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  )
}
