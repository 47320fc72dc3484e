import { useTranslation } from 'react-i18next'
import { useServices } from '../../services/services.ts'
import { useProfile, useSession } from '../../services/session.ts'
import { BackHeader, Button, Column, FontScaleLimit, Notice, Screen, spacing, Text, useGoBack } from '../../ui/index.ts'
import { AvatarGrid } from '../accounts/AvatarGrid.tsx'
import { LegalLinks } from '../accounts/LegalLinks.tsx'
import { TopGlow } from '../accounts/TopGlow.tsx'
import { useOpenSignIn } from '../accounts/use-open-sign-in.ts'
import { useRestorePurchases, type BillingAccount } from './billing-queries.ts'
import { PlanComparison } from './PlanComparison.tsx'
import { SubscribeButton } from './SubscribeButton.tsx'

function RestoreButton(account: BillingAccount) {
  const { t } = useTranslation('billing')
  const restore = useRestorePurchases(account)
  return (
    <Button variant="text" label={t('paywall.restore')} loading={restore.isPending} onPress={() => restore.mutate()} />
  )
}

function PaywallAction({ isPro }: { isPro: boolean }) {
  const { t } = useTranslation(['billing', 'common'])
  const { billing } = useServices()
  const { userId } = useSession()
  const goBack = useGoBack()
  const openSignIn = useOpenSignIn()

  if (isPro) return <Button label={t('common:actions.done')} onPress={goBack} />
  if (!billing) return <Notice tone="warn" message={t('paywall.unavailable')} />
  if (!userId) return <Button label={t('paywall.signIn')} onPress={openSignIn} />
  return <SubscribeButton billing={billing} userId={userId} />
}

/** `highlightedAvatarId` is the locked avatar that opened the paywall. */
export function PaywallScreen({ highlightedAvatarId }: { highlightedAvatarId?: string }) {
  const { t } = useTranslation(['billing', 'common'])
  const { billing } = useServices()
  const { userId } = useSession()
  const profile = useProfile()
  const isPro = profile?.isPro ?? false

  return (
    <Screen
      gap={spacing.lg}
      background={<TopGlow />}
      header={
        <BackHeader icon="close">{billing && userId && <RestoreButton billing={billing} userId={userId} />}</BackHeader>
      }
    >
      <Column gap={spacing.xs}>
        <Text variant="title" role="heading" align="center">
          {t('paywall.title')}
        </Text>
        <Text variant="paragraph" color={isPro ? 'good' : 'text2'} align="center">
          {t(isPro ? 'paywall.alreadyPro' : 'paywall.subtitle')}
        </Text>
      </Column>
      <AvatarGrid isPro={isPro} selectedId={profile?.avatarId} highlightedId={highlightedAvatarId} />
      <FontScaleLimit>
        <PlanComparison />
      </FontScaleLimit>
      <Column gap={spacing.md} justify="flex-end" style={{ flexGrow: 1 }}>
        <PaywallAction isPro={isPro} />
        <Column>
          <Text variant="caption" color="text3" align="center">
            {t('paywall.terms')}
          </Text>
          <LegalLinks />
          <Text variant="caption" color="text3" align="center">
            {t('common:disclaimer')}
          </Text>
        </Column>
      </Column>
    </Screen>
  )
}
