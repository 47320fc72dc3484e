import { yupResolver } from '@hookform/resolvers/yup'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { useErrorMessage } from '../../i18n/index.ts'
import { Button } from '../../ui/index.ts'
import { FriendIdField } from './FriendIdField.tsx'
import { useUpdateProfile } from './profile-queries.ts'
import { createFriendIdSchema } from './use-profile-form.ts'

/** Asks for the friend ID where trading first needs it. */
export function FriendIdForm({ onSaved }: { onSaved?(): void }) {
  const { t } = useTranslation('accounts')
  const getErrorMessage = useErrorMessage()
  const update = useUpdateProfile()
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { friendId: '' },
    resolver: yupResolver(object({ friendId: createFriendIdSchema(t, { isOptional: false }) })),
  })
  // The saved profile may unmount this form, which would discard the callbacks of `mutate`.
  const submitForm = handleSubmit((changes) =>
    update.mutateAsync(changes).then(onSaved, (error) => setError('friendId', { message: getErrorMessage(error) })),
  )

  return (
    <>
      <FriendIdField
        control={control}
        name="friendId"
        label={t('form.friendId')}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('form.saveFriendId')} loading={update.isPending} onPress={() => submitForm()} />
    </>
  )
}
