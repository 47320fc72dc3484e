import type { Profile } from '@deck/contract/accounts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useErrorMessage } from '../../i18n/index.ts'
import { Button, ErrorPanel, Screen, spacing, TitleHeader, useIsKeyboardVisible } from '../../ui/index.ts'
import { AvatarPicker } from './AvatarPicker.tsx'
import { useUpdateProfile } from './profile-queries.ts'
import { ProfileFields } from './ProfileFields.tsx'
import { useSignOut } from './sign-in-mutations.ts'
import { TermsField } from './TermsField.tsx'
import { convertToProfileChanges, useProfileForm } from './use-profile-form.ts'

export function NewProfileScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const [avatarId, setAvatarId] = useState(profile.avatarId)
  const { control, handleSubmit } = useProfileForm(profile)
  const isKeyboardVisible = useIsKeyboardVisible()
  const update = useUpdateProfile()
  const signOut = useSignOut()
  const submitForm = handleSubmit(
    (values) => update.mutate({ ...convertToProfileChanges(values), avatarId, acceptsTerms: true }),
    Keyboard.dismiss,
  )

  return (
    <Screen
      gap={spacing.lg}
      header={<TitleHeader title={t('newProfile.title')} eyebrow={profile.email ?? undefined} />}
      footer={
        <>
          {!isKeyboardVisible && <TermsField control={control} />}
          {update.error && <ErrorPanel message={getErrorMessage(update.error)} />}
          <Button label={t('newProfile.submit')} loading={update.isPending} onPress={() => submitForm()} />
        </>
      }
    >
      <ProfileFields control={control} />
      <AvatarPicker isPro={profile.isPro} selectedId={avatarId} onSelect={setAvatarId} />
      <Button variant="text" label={t('newProfile.switchAccount')} onPress={() => signOut.mutate()} />
    </Screen>
  )
}
