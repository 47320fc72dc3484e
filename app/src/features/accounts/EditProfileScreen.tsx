import type { Profile } from '@deck/contract/accounts'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, Button, DiscardGuard, ErrorPanel, Screen, showToast, useGoBack } from '../../ui/index.ts'
import { ProfileFields } from './ProfileFields.tsx'
import { useProfileForm } from './use-profile-form.ts'

export function EditProfileScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation(['accounts', 'common'])
  const goBack = useGoBack()
  const { control, submitForm, update, isDirty, errorMessage } = useProfileForm(profile)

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
          {errorMessage && <ErrorPanel message={errorMessage} />}
          <Button label={t('common:actions.save')} loading={update.isPending} onPress={() => submitForm()} />
        </>
      }
    >
      <ProfileFields control={control} />
      <DiscardGuard isDirty={isDirty && !update.isSuccess} message={t('editProfile.discardMessage')} />
    </Screen>
  )
}
