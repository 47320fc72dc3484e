import { useTranslation } from 'react-i18next'
import { useProfile, useSession } from '../../services/session.ts'
import { radii, Screen, Skeleton, TitleHeader } from '../../ui/index.ts'
import { PlanSection } from '../billing/PlanSection.tsx'
import { RequestErrorBanner } from '../errors/RequestErrorBanner.tsx'
import { LanguagePicker } from '../language/LanguagePicker.tsx'
import { TradeSettings } from '../trades/TradeSettings.tsx'
import { AccountActions } from './AccountActions.tsx'
import { HelpSection } from './HelpSection.tsx'
import { useProfileQuery } from './profile-queries.ts'
import { ProfileDetails } from './ProfileDetails.tsx'
import { SignInPrompt } from './SignInPrompt.tsx'

export function ProfileScreen() {
  const { t } = useTranslation('accounts')
  const isSignedIn = useSession().status === 'signedIn'
  const profile = useProfile()
  const profileQuery = useProfileQuery()

  return (
    <Screen
      header={<TitleHeader title={t('profile.title')} />}
      banner={
        profileQuery.isError && <RequestErrorBanner error={profileQuery.error} onRetry={() => profileQuery.refetch()} />
      }
    >
      {!isSignedIn && <SignInPrompt title={t('profile.guestTitle')} message={t('profile.guestMessage')} />}
      {!profile && profileQuery.isFetching && <Skeleton height={96} radius={radii.hero} />}
      {profile && (
        <>
          <ProfileDetails profile={profile} />
          <PlanSection profile={profile} />
        </>
      )}
      <TradeSettings />
      <LanguagePicker />
      <HelpSection />
      {isSignedIn && <AccountActions />}
    </Screen>
  )
}
