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
import { array, boolean, object, string, type InferType } from 'yup'

function createProfileFormSchema(t: TFunction<'accounts'>) {
  return object({
    displayName: string()
      .defined()
      .transform(normalizeDisplayName)
      .test((displayName, { createError }) => {
        const problem = findDisplayNameProblem(displayName)
        return problem ? createError({ message: t(`form.problems.${problem}`, DISPLAY_NAME_LENGTH) }) : true
      }),
    friendId: string()
      .defined()
      .transform(normalizeDigits)
      .test(
        'format',
        t('form.problems.friend_id_format', { length: FRIEND_ID_LENGTH }),
        (friendId) => friendId === '' || isValidFriendId(friendId),
      ),
    languages: array(string().defined().oneOf(CARD_LANGUAGES)).defined().min(1, t('form.problems.languages_required')),
    acceptsTerms: boolean()
      .defined()
      .oneOf([true], t('form.problems.terms_required', { age: MIN_PLAYER_AGE })),
  })
}

export type ProfileFormValues = InferType<ReturnType<typeof createProfileFormSchema>>

export function convertToProfileChanges({ displayName, friendId, languages }: ProfileFormValues): ProfileChanges {
  return { displayName, friendId: friendId || null, languages }
}

export function useProfileForm({ displayName, friendId, languages }: Profile) {
  const { t } = useTranslation('accounts')
  return useForm<ProfileFormValues>({
    defaultValues: {
      displayName: displayName ?? '',
      friendId: formatFriendId(friendId ?? ''),
      languages,
      // A player accepts the terms with their first display name.
      acceptsTerms: displayName !== null,
    },
    resolver: yupResolver(createProfileFormSchema(t)),
  })
}
