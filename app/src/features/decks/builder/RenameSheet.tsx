import { cleanDeckName, MAX_DECK_NAME_LENGTH } from '@deck/domain/decks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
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
  const newName = cleanDeckName(text)

  function closeSheet() {
    if (newName) onRename(newName)
    onClose()
  }

  return (
    <BottomSheet
      visible
      title={t('builder.rename')}
      onClose={closeSheet}
      footer={<Button label={t('common:actions.done')} disabled={!newName} onPress={closeSheet} />}
    >
      <TextField
        label={t('nameLabel')}
        error={newName ? undefined : t('nameRequired')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
        maxLength={MAX_DECK_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  )
}
