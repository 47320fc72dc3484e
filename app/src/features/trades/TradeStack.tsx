import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSession } from '../../services/session.ts'
import { BackHeader, Screen } from '../../ui/index.ts'
import { SignInPrompt } from '../accounts/SignInPrompt.tsx'

/** The navigator of the trading screens, all of which need an account. */
export function TradeStack() {
  const { t } = useTranslation('trades')
  const isSignedIn = useSession().status === 'signedIn'
  const signInScreen = (
    <Screen header={<BackHeader title={t('title')} />}>
      <SignInPrompt title={t('signInTitle')} message={t('signInMessage')} />
    </Screen>
  )
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (isSignedIn ? children : signInScreen)}
    />
  )
}
