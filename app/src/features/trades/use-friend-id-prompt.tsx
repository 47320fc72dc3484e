import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProfile } from '../../services/session.ts'
import { BottomSheet } from '../../ui/index.ts'
import { FriendIdForm } from '../accounts/FriendIdForm.tsx'

/** `runWithFriendId` defers an action until the profile has a friend ID. The caller renders `friendIdSheet`. */
export function useFriendIdPrompt() {
  const { t } = useTranslation('trades')
  const needsFriendId = useProfile()?.friendId === null
  const [deferredAction, setDeferredAction] = useState<(() => void) | null>(null)
  const closeSheet = () => setDeferredAction(null)

  function runWithFriendId(action: () => void) {
    if (needsFriendId) setDeferredAction(() => action)
    else action()
  }

  function runDeferredAction() {
    closeSheet()
    deferredAction?.()
  }

  const friendIdSheet = deferredAction && (
    <BottomSheet visible title={t('addFriendId')} onClose={closeSheet}>
      <FriendIdForm onSaved={runDeferredAction} />
    </BottomSheet>
  )
  return { runWithFriendId, friendIdSheet }
}
