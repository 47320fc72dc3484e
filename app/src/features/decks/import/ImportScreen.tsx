import { exceedsImportLimit, MAX_IMPORT_BYTES, readTextList } from '@deck/domain/exchange'
import { getStringAsync } from 'expo-clipboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BackHeader, Button, Screen, showToast, TextField } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { ImportPreview } from './ImportPreview.tsx'
import { useDeckImport } from './use-deck-import.ts'

export function ImportScreen() {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const [text, setText] = useState('')
  const isTooLong = exceedsImportLimit(text)
  const reading = useMemo(() => readTextList(isTooLong ? '' : text, catalogue), [text, isTooLong, catalogue])
  const deckImport = useDeckImport(reading)

  async function pasteFromClipboard() {
    const clipboardText = await getStringAsync().catch(() => '')
    if (clipboardText) setText(clipboardText)
    else showToast(t('import.emptyClipboard'), 'warn')
  }

  const saveButton = (
    <Button
      label={t(deckImport.canSave && deckImport.problems.length > 0 ? 'import.saveDraft' : 'import.save')}
      disabled={!deckImport.canSave}
      loading={deckImport.isSaving}
      onPress={deckImport.saveDeck}
    />
  )
  return (
    <Screen header={<BackHeader title={t('import.title')} />} footer={saveButton}>
      <TextField
        label={t('import.listLabel')}
        placeholder={t('import.listPlaceholder')}
        error={isTooLong ? t('import.tooLong', { kilobytes: MAX_IMPORT_BYTES / 1024 }) : undefined}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        style={styles.listField}
      />
      {text === '' && (
        <Button variant="tonal" icon={ClipboardPaste} label={t('import.paste')} onPress={pasteFromClipboard} />
      )}
      {text !== '' && !isTooLong && <ImportPreview reading={reading} deckImport={deckImport} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ listField: { maxHeight: 160 } })
