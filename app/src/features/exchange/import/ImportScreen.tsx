import { createEmptyReading } from '@deck/domain/exchange'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHeader, Button, DiscardGuard, Screen } from '../../../ui/index.ts'
import { useCardIndexing } from '../../catalogue/use-card-indexing.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { ImportPreview } from './ImportPreview.tsx'
import { ImportSources } from './ImportSources.tsx'
import { ImportTextField } from './ImportTextField.tsx'
import { readPreview } from './read-preview.ts'
import { useDeckImport } from './use-deck-import.ts'

const EMPTY_READING = createEmptyReading('text_list')

function ImportForm({ initialText, onReset }: { initialText: string; onReset(): void }) {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const [text, setText] = useState(initialText)
  const [isTextEdited, setIsTextEdited] = useState(false)
  const { reading, failure } = useMemo(() => readPreview(text, catalogue), [text, catalogue])
  const deckImport = useDeckImport(reading ?? EMPTY_READING)
  const fieldText = failure === 'too_large' ? '' : text
  const isCode = reading !== undefined && reading.format !== 'text_list'

  function editText(newText: string) {
    setText(newText)
    setIsTextEdited(true)
  }

  const header = (
    <BackHeader title={t('import.title')} subtitle={reading && t(`import.formats.${reading.format}`)}>
      {fieldText !== '' && <Button variant="text" label={t('import.startOver')} onPress={onReset} />}
    </BackHeader>
  )
  const saveButton = (
    <Button
      label={t(deckImport.canSave && deckImport.problems.length > 0 ? 'import.saveDraft' : 'import.save')}
      disabled={!deckImport.canSave}
      loading={deckImport.isSaving}
      onPress={deckImport.saveDeck}
    />
  )
  return (
    <Screen header={header} footer={reading && saveButton}>
      {fieldText === '' && <ImportSources onRead={setText} />}
      {!isCode && <ImportTextField text={fieldText} failure={failure} onChangeText={editText} />}
      {reading && <ImportPreview reading={reading} deckImport={deckImport} />}
      <DiscardGuard
        isDirty={isTextEdited && fieldText !== '' && !deckImport.isSaving}
        message={t('import.discardMessage')}
      />
    </Screen>
  )
}

/** `linkedText` is the code or list of the deep link that opened the screen. */
export function ImportScreen({ linkedText }: { linkedText: string }) {
  useCardIndexing()

  // A new key discards the text together with the choices, name and energy that belong to it.
  const [resetCount, setResetCount] = useState(0)
  const initialText = resetCount === 0 ? linkedText : ''
  return <ImportForm key={resetCount} initialText={initialText} onReset={() => setResetCount(resetCount + 1)} />
}
