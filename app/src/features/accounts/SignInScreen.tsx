import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useSessionStore } from '../../services/session.ts'
import { Button, Column, Notice, Screen, spacing, Text, useGoBack } from '../../ui/index.ts'
import { EmailForm } from './EmailForm.tsx'
import { ProviderButtons } from './ProviderButtons.tsx'
import { SignInHero } from './SignInHero.tsx'
import { TopGlow } from './TopGlow.tsx'

export function SignInScreen() {
  const { t } = useTranslation(['accounts', 'common'])
  const goBack = useGoBack()
  const sessionStore = useSessionStore()
  const endReason = useStore(sessionStore.state, (state) => state.endReason)

  async function continueAsGuest() {
    await sessionStore.continueAsGuest()
    goBack()
  }

  return (
    <Screen background={<TopGlow />}>
      <Column justify="center" style={{ flexGrow: 1, paddingVertical: spacing.lg }}>
        <SignInHero />
      </Column>
      {endReason && <Notice tone="warn" message={t(`refusals.${endReason}`)} />}
      <EmailForm />
      <ProviderButtons />
      <Button variant="text" label={t('signIn.lookAround')} onPress={continueAsGuest} />
      <Text variant="caption" color="text3" align="center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  )
}
