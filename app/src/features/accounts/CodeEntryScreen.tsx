import {
  normalizeDigits,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LIFETIME_MINUTES,
  SIGN_IN_RESEND_DELAY_SECONDS,
} from '@deck/domain/accounts'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useErrorMessage } from '../../i18n/index.ts'
import {
  BackHeader,
  Button,
  ErrorPanel,
  Icon,
  Row,
  Screen,
  showToast,
  spacing,
  Text,
  TextField,
} from '../../ui/index.ts'
import { useRequestSignInMail, useSignInWithCode } from './sign-in-mutations.ts'
import { TopGlow } from './TopGlow.tsx'
import { useCountdown } from './use-countdown.ts'

export function CodeEntryScreen({ email }: { email: string }) {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const [code, setCode] = useState('')
  const signIn = useSignInWithCode(email)
  const mailRequest = useRequestSignInMail()
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_RESEND_DELAY_SECONDS)

  function changeCode(text: string) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
    if (digits === code) return
    setCode(digits)
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate(digits)
    else signIn.reset()
  }

  function resendMail() {
    mailRequest.mutate(email, {
      onSuccess() {
        changeCode('')
        restartCountdown()
        showToast(t('code.resent'), 'good')
      },
    })
  }

  return (
    <Screen header={<BackHeader />} background={<TopGlow />}>
      <Row gap={spacing.md}>
        <Icon icon={MailCheck} color="accent" size={30} />
        <Text variant="title" role="heading" style={styles.title}>
          {t('code.title')}
        </Text>
      </Row>
      <Text variant="paragraph" color="text2">
        {t('code.instructions', { email })}
      </Text>
      <TextField
        label={t('code.label')}
        hint={t('code.hint', { length: SIGN_IN_CODE_LENGTH, minutes: SIGN_IN_LIFETIME_MINUTES })}
        error={signIn.error ? getErrorMessage(signIn.error) : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.codeInput}
      />
      <Button
        label={t('signIn.action')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        loading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      {mailRequest.error && <ErrorPanel message={getErrorMessage(mailRequest.error)} />}
      <Button
        variant="text"
        label={remainingSeconds > 0 ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
        disabled={remainingSeconds > 0}
        loading={mailRequest.isPending}
        onPress={resendMail}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  codeInput: { minHeight: 64, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
})
