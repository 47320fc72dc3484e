import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomSheet, Button, Column, showToast, spacing, Text } from '../../../ui/index.ts'
import { useDeckActions } from '../use-decks.ts'
import { useBuilderState } from './builder-store.ts'
import type { SaveDeck } from './use-save-deck.ts'

/** Intercepts every way of leaving the screen, including Android's back button and iOS's swipe. */
export function UnsavedChangesGuard({ onSave }: { onSave: SaveDeck }) {
  const { t } = useTranslation('decks')
  const navigation = useNavigation()
  const { setUnsavedEdit } = useDeckActions()
  const deckId = useBuilderState((state) => state.deckId)
  const isDirty = useBuilderState((state) => state.isDirty)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  const closeSheet = () => setBlockedAction(null)
  const saveAndLeave = async () => {
    closeSheet()
    if (await onSave()) navigation.dispatch(blockedAction)
  }
  const discardAndLeave = async () => {
    closeSheet()
    await setUnsavedEdit(deckId, null).catch(() => showToast(t('saveFailed'), 'bad'))
    navigation.dispatch(blockedAction)
  }

  return (
    <BottomSheet visible title={t('leave.title')} onClose={closeSheet}>
      <Column gap={spacing.sm}>
        <Text variant="paragraph" color="text2">
          {t('leave.message')}
        </Text>
        <Button label={t('leave.save')} onPress={saveAndLeave} />
        <Button variant="danger" label={t('leave.discard')} onPress={discardAndLeave} />
        <Button variant="neutral" label={t('leave.keepEditing')} onPress={closeSheet} />
      </Column>
    </BottomSheet>
  )
}
