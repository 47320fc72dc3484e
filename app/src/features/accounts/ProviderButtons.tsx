import { useTranslation } from 'react-i18next'
import { useErrorMessage } from '../../i18n/index.ts'
import { ApiError } from '../../services/api-error.ts'
import type { AuthProvider } from '../../services/auth-provider.ts'
import { useServices } from '../../services/services.ts'
import { Button, ErrorPanel } from '../../ui/index.ts'
import { useSignInWithProvider } from './sign-in-mutations.ts'

interface ProviderButtonProps {
  provider: AuthProvider
  loading: boolean
  onPress(): void
}

function ProviderButton({ provider: { name, BrandedButton }, loading, onPress }: ProviderButtonProps) {
  const { t } = useTranslation('accounts')
  // A branded button has no loading state.
  if (BrandedButton && !loading) return <BrandedButton onPress={onPress} />
  return (
    <Button
      variant="neutral"
      label={t('signIn.continueWith', { provider: name })}
      loading={loading}
      onPress={onPress}
    />
  )
}

export function ProviderButtons() {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const { authProviders = [] } = useServices()
  const { mutate: signIn, variables: selectedProvider, isPending, error } = useSignInWithProvider()

  function startSignIn(provider: AuthProvider) {
    if (!isPending) signIn(provider)
  }

  return (
    <>
      {authProviders.map((provider) => (
        <ProviderButton
          key={provider.name}
          provider={provider}
          loading={isPending && provider === selectedProvider}
          onPress={() => startSignIn(provider)}
        />
      ))}
      {error && (
        <ErrorPanel
          message={
            error instanceof ApiError
              ? getErrorMessage(error)
              : t('signIn.providerFailed', { provider: selectedProvider.name })
          }
        />
      )}
    </>
  )
}
