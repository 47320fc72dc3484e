import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useErrorMessage } from '../../i18n/index.ts'
import { useServices } from '../../services/services.ts'
import { useSessionStore } from '../../services/session.ts'
import { Button, Column, ErrorPanel, Notice, Screen, spacing, Text, useGoBack } from '../../ui/index.ts'
import { EmailForm } from './EmailForm.tsx'
import { useSignInWithProvider } from './sign-in-mutations.ts'
import { SignInHero } from './SignInHero.tsx'
import { TopGlow } from './TopGlow.tsx'

export function SignInScreen() {
  const { t } = useTranslation(['accounts', 'common'])
  const getErrorMessage = useErrorMessage()
  const goBack = useGoBack()
  const { authProviders = [] } = useServices()
  const sessionStore = useSessionStore()
  const endReason = useStore(sessionStore.state, (state) => state.endReason)
  const providerSignIn = useSignInWithProvider()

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
      {authProviders.map((provider) => (
        <Button
          key={provider.name}
          variant="neutral"
          label={t('signIn.continueWith', { provider: provider.name })}
          disabled={providerSignIn.isPending}
          onPress={() => providerSignIn.mutate(provider)}
        />
      ))}
      {providerSignIn.error && <ErrorPanel message={getErrorMessage(providerSignIn.error)} />}
      <Button variant="text" label={t('signIn.lookAround')} onPress={continueAsGuest} />
      <Text variant="caption" color="text3" align="center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  )
}
