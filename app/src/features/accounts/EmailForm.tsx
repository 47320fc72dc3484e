import { emailSchema } from '@deck/contract/accounts'
import { yupResolver } from '@hookform/resolvers/yup'
import { router } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object, string } from 'yup'
import { useErrorMessage } from '../../i18n/index.ts'
import { Button, ErrorPanel } from '../../ui/index.ts'
import { FormTextField } from './FormTextField.tsx'
import { useRequestSignInMail } from './sign-in-mutations.ts'

function createEmailFormSchema(invalidMessage: string) {
  return object({
    email: string()
      .defined()
      .trim()
      .lowercase()
      .test('email', invalidMessage, (email) => emailSchema.safeParse(email).success),
  })
}

export function EmailForm() {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const mailRequest = useRequestSignInMail()
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: yupResolver(createEmailFormSchema(t('signIn.emailInvalid'))),
  })
  const submitForm = handleSubmit(({ email }) =>
    mailRequest.mutate(email, { onSuccess: () => router.navigate({ pathname: '/sign-in/code', params: { email } }) }),
  )

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {mailRequest.error && <ErrorPanel message={getErrorMessage(mailRequest.error)} />}
      <Button label={t('signIn.sendCode')} loading={mailRequest.isPending} onPress={() => submitForm()} />
    </>
  )
}
