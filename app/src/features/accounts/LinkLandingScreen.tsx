import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { isTransientError } from '../../services/api-error.ts'
import { Button, Column, ErrorPanel, Screen, spacing, Spinner, Text } from '../../ui/index.ts'
import { useSignInWithLink } from './sign-in-mutations.ts'
import { TopGlow } from './TopGlow.tsx'

export function LinkLandingScreen({ token }: { token: string }) {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const { mutate: signIn, error } = useSignInWithLink()
  useEffect(() => signIn(token), [signIn, token])

  return (
    <Screen background={<TopGlow />}>
      <Column grow justify="center" gap={spacing.lg}>
        {error ? (
          <>
            <ErrorPanel
              title={t('link.failed')}
              message={getErrorMessage(error)}
              onRetry={isTransientError(error) ? () => signIn(token) : undefined}
            />
            <Button label={t('link.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />
          </>
        ) : (
          <>
            <Spinner />
            <Text variant="section" align="center">
              {t('link.signingIn')}
            </Text>
          </>
        )}
      </Column>
    </Screen>
  )
}
