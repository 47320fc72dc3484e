import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useProfile } from '../../services/session.ts'
import { Button, Notice } from '../../ui/index.ts'

/** Renders nothing once the profile has a friend ID. */
export function FriendIdNotice() {
  const { t } = useTranslation('trades')
  if (useProfile()?.friendId !== null) return null
  return (
    <Notice tone="warn" message={t('refusals.friend_id_required')}>
      <Button variant="text" label={t('addFriendId')} onPress={() => router.push('/edit-profile')} />
    </Notice>
  )
}
