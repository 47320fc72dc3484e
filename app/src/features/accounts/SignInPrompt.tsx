import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '../../ui/index.ts'
import { useOpenSignIn } from './use-open-sign-in.ts'

/** Replaces content that needs an account. `message` says what signing in unlocks. */
export function SignInPrompt({ message }: { message: string }) {
  const { t } = useTranslation('accounts')
  const openSignIn = useOpenSignIn()
  return (
    <EmptyState title={t('signIn.promptTitle')} message={message}>
      <Button label={t('signIn.action')} onPress={openSignIn} />
    </EmptyState>
  )
}
