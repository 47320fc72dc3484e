import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '../../ui/index.ts'
import { useOpenSignIn } from './use-open-sign-in.ts'

/** Replaces content that needs an account. `title` and `message` say what signing in unlocks. */
export function SignInPrompt({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation('accounts')
  const openSignIn = useOpenSignIn()
  return (
    <EmptyState title={title} message={message}>
      <Button label={t('signIn.action')} onPress={openSignIn} />
    </EmptyState>
  )
}
