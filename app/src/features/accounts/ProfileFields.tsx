import { CARD_LANGUAGES, type CardLanguage } from '@deck/domain/cards'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Chip, Column, Row, spacing, Text } from '../../ui/index.ts'
import { FormTextField } from './FormTextField.tsx'
import { FriendIdField } from './FriendIdField.tsx'
import type { ProfileFormValues } from './use-profile-form.ts'

interface ProfileFieldsProps {
  control: Control<ProfileFormValues>
}

function LanguagesField({ control }: ProfileFieldsProps) {
  const { t } = useTranslation(['accounts', 'cards'])
  const { field, fieldState } = useController({ control, name: 'languages' })

  function toggleLanguage(language: CardLanguage) {
    const isSelected = field.value.includes(language)
    field.onChange(isSelected ? field.value.filter((other) => other !== language) : [...field.value, language])
  }

  return (
    <Column gap={spacing.xs}>
      <Text variant="bodyStrong" color="text2">
        {t('form.languages')}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {CARD_LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={t(`cards:languages.${language}`)}
            selected={field.value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </Row>
      <Text variant="caption" color={fieldState.error ? 'bad' : 'text3'} aria-live="polite">
        {fieldState.error?.message ?? t('form.languagesHint')}
      </Text>
    </Column>
  )
}

export function ProfileFields({ control }: ProfileFieldsProps) {
  const { t } = useTranslation('accounts')
  return (
    <Column gap={spacing.lg}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('form.displayName')}
        hint={t('form.displayNameHint')}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <FriendIdField control={control} name="friendId" label={t('form.friendIdOptional')} />
      <LanguagesField control={control} />
    </Column>
  )
}
