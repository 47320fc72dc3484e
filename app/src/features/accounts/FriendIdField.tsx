import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField, type FormTextFieldProps } from './FormTextField.tsx'

export function FriendIdField<Values extends FieldValues>(fieldProps: FormTextFieldProps<Values>) {
  const { t } = useTranslation('accounts')
  return (
    <FormTextField
      hint={t('form.friendIdHint')}
      placeholder="0000-0000-0000-0000"
      inputMode="numeric"
      autoComplete="off"
      {...fieldProps}
    />
  )
}
