import type { Profile, ProfileChanges } from '@deck/contract/accounts'
import {
  DISPLAY_NAME_LENGTH,
  findDisplayNameProblem,
  formatFriendId,
  FRIEND_ID_LENGTH,
  isValidFriendId,
  MIN_PLAYER_AGE,
  normalizeDigits,
  normalizeDisplayName,
} from '@deck/domain/accounts'
import { CARD_LANGUAGES } from '@deck/domain/cards'
import { yupResolver } from '@hookform/resolvers/yup'
import type { TFunction } from 'i18next'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { array, boolean, object, string, type InferType } from 'yup'
import { useErrorMessage } from '../../i18n/index.ts'
import { hasRefusalCode } from '../../services/api-error.ts'
import { useUpdateProfile } from './profile-queries.ts'

export function createFriendIdSchema(t: TFunction<'accounts'>, { isOptional }: { isOptional: boolean }) {
  return string()
    .defined()
    .transform(normalizeDigits)
    .test(
      'format',
      t('form.problems.friend_id_format', { length: FRIEND_ID_LENGTH }),
      (friendId) => (isOptional && friendId === '') || isValidFriendId(friendId),
    )
}

function createProfileFormSchema(t: TFunction<'accounts'>) {
  return object({
    displayName: string()
      .defined()
      .transform(normalizeDisplayName)
      .test((displayName, { createError }) => {
        const problem = findDisplayNameProblem(displayName)
        return problem ? createError({ message: t(`form.problems.${problem}`, DISPLAY_NAME_LENGTH) }) : true
      }),
    friendId: createFriendIdSchema(t, { isOptional: true }),
    languages: array(string().defined().oneOf(CARD_LANGUAGES)).defined().min(1, t('form.problems.languages_required')),
    acceptsTerms: boolean()
      .defined()
      .oneOf([true], t('form.problems.terms_required', { age: MIN_PLAYER_AGE })),
  })
}

export type ProfileFormValues = InferType<ReturnType<typeof createProfileFormSchema>>

function convertToProfileChanges({ displayName, friendId, languages }: ProfileFormValues): ProfileChanges {
  return { displayName, friendId: friendId || null, languages }
}

const isNameRefusal = (error: unknown): boolean => hasRefusalCode(error, 'display_name_not_allowed')

export function useProfileForm({ displayName, friendId, languages }: Profile) {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const update = useUpdateProfile()
  const { control, handleSubmit, setError, formState } = useForm<ProfileFormValues>({
    defaultValues: {
      displayName: displayName ?? '',
      friendId: formatFriendId(friendId ?? ''),
      languages,
      // A player accepts the terms with their first display name.
      acceptsTerms: displayName !== null,
    },
    resolver: yupResolver(createProfileFormSchema(t)),
  })

  function showFieldError(error: Error) {
    if (isNameRefusal(error)) setError('displayName', { message: getErrorMessage(error) }, { shouldFocus: true })
  }

  /** Validates the form, and saves its values together with `extraChanges`. */
  function submitForm(extraChanges: ProfileChanges = {}) {
    // The terms field is hidden while the keyboard is open.
    Keyboard.dismiss()
    return handleSubmit((values) =>
      update.mutate({ ...convertToProfileChanges(values), ...extraChanges }, { onError: showFieldError }),
    )()
  }

  return {
    control,
    submitForm,
    update,
    isDirty: formState.isDirty,
    /** A failure that belongs to no field. */
    errorMessage: update.error && !isNameRefusal(update.error) ? getErrorMessage(update.error) : null,
  }
}
