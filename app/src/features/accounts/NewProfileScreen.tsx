import type { Profile } from '@deck/contract/accounts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ErrorPanel, Screen, spacing, TitleHeader, useIsKeyboardVisible } from '../../ui/index.ts'
import { AvatarPicker } from './AvatarPicker.tsx'
import { DeletionDialog } from './DeletionDialog.tsx'
import { ProfileFields } from './ProfileFields.tsx'
import { useSignOut } from './sign-in-mutations.ts'
import { TermsField } from './TermsField.tsx'
import { useProfileForm } from './use-profile-form.ts'

export function NewProfileScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation('accounts')
  const [avatarId, setAvatarId] = useState(profile.avatarId)
  const { control, submitForm, update, errorMessage } = useProfileForm(profile)
  const isKeyboardVisible = useIsKeyboardVisible()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const signOut = useSignOut()

  return (
    <Screen
      gap={spacing.lg}
      header={<TitleHeader title={t('newProfile.title')} eyebrow={profile.email ?? undefined} />}
      footer={
        <>
          {!isKeyboardVisible && <TermsField control={control} />}
          {errorMessage && <ErrorPanel message={errorMessage} />}
          <Button
            label={t('newProfile.submit')}
            loading={update.isPending}
            onPress={() => submitForm({ avatarId, acceptsTerms: true })}
          />
        </>
      }
    >
      <ProfileFields control={control} />
      <AvatarPicker isPro={profile.isPro} selectedId={avatarId} onSelect={setAvatarId} />
      <Button variant="text" label={t('newProfile.switchAccount')} onPress={() => signOut.mutate()} />
      {/* Someone who cannot accept the terms never reaches the Profile tab. */}
      <Button variant="text" label={t('profile.deleteAccount')} onPress={() => setIsConfirmingDeletion(true)} />
      <DeletionDialog visible={isConfirmingDeletion} onCancel={() => setIsConfirmingDeletion(false)} />
    </Screen>
  )
}
