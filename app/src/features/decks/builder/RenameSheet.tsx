import { cleanDeckName, MAX_DECK_NAME_LENGTH } from '@deck/domain/decks'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { BottomSheet, Button, TextField } from '../../../ui/index.ts'

interface RenameSheetProps {
  name: string
  onRename(name: string): void
  onClose(): void
}

/** Applies the typed name however the sheet is closed. */
export function RenameSheet({ name, onRename, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['decks', 'common'])
  const [text, setText] = useState(name)
  const inputRef = useRef<TextInput>(null)
  const newName = cleanDeckName(text)

  function closeSheet() {
    if (newName) onRename(newName)
    onClose()
  }

  return (
    <BottomSheet
      visible
      title={t('builder.rename')}
      // On Android, `autoFocus` runs before the modal's window can open the keyboard.
      onShow={() => inputRef.current?.focus()}
      onClose={closeSheet}
      footer={<Button label={t('common:actions.done')} disabled={!newName} onPress={closeSheet} />}
    >
      <TextField
        ref={inputRef}
        label={t('nameLabel')}
        error={newName ? undefined : t('nameRequired')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
        maxLength={MAX_DECK_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
      />
    </BottomSheet>
  )
}
