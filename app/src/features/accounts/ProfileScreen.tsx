import { router } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProfile, useSession } from '../../services/session.ts'
import { ConfirmDialog, ListPanel, ListRow, radii, RetryBanner, Screen, Skeleton, TitleHeader } from '../../ui/index.ts'
import { PlanSection } from '../billing/PlanSection.tsx'
import { useProfileQuery } from './profile-queries.ts'
import { ProfileDetails } from './ProfileDetails.tsx'
import { useSignOut } from './sign-in-mutations.ts'
import { SignInPrompt } from './SignInPrompt.tsx'

export function ProfileScreen() {
  const { t } = useTranslation('accounts')
  const isSignedIn = useSession().status === 'signedIn'
  const profile = useProfile()
  const profileQuery = useProfileQuery()
  const signOut = useSignOut()
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false)

  return (
    <Screen
      header={<TitleHeader title={t('profile.title')} />}
      banner={profileQuery.isError && <RetryBanner onRetry={() => profileQuery.refetch()} />}
    >
      {!isSignedIn && <SignInPrompt message={t('profile.guestMessage')} />}
      {!profile && profileQuery.isFetching && <Skeleton height={96} radius={radii.hero} />}
      {profile && (
        <>
          <ProfileDetails profile={profile} />
          <PlanSection profile={profile} />
        </>
      )}
      <ListPanel>
        <ListRow icon={Info} title={t('about.title')} chevron onPress={() => router.push('/about')} />
        {isSignedIn && (
          <ListRow icon={LogOut} title={t('profile.signOut')} onPress={() => setIsConfirmingSignOut(true)} />
        )}
      </ListPanel>
      <ConfirmDialog
        visible={isConfirmingSignOut}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  )
}
