import { MIN_PLAYER_AGE } from '@deck/domain/accounts'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Checkbox, Column } from '../../ui/index.ts'
import { LegalLinks } from './LegalLinks.tsx'
import type { ProfileFormValues } from './use-profile-form.ts'

export function TermsField({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation('accounts')
  const { field, fieldState } = useController({ control, name: 'acceptsTerms' })
  return (
    <Column>
      <Checkbox
        label={t('form.acceptsTerms', { age: MIN_PLAYER_AGE })}
        checked={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <LegalLinks />
    </Column>
  )
}
