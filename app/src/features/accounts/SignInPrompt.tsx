import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '../../ui/index.ts'

/** Replaces content that needs an account. `message` says what signing in unlocks. */
export function SignInPrompt({ title, message }: { title?: string; message: string }) {
  const { t } = useTranslation('accounts')
  return (
    <EmptyState title={title ?? t('signIn.promptTitle')} message={message}>
      <Button label={t('signIn.action')} onPress={() => router.push('/sign-in')} />
    </EmptyState>
  )
}
