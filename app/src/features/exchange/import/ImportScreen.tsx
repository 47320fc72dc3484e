import { getCardsByNameKey, type Catalogue } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import {
  countStatedCards,
  createEmptyReading,
  MAX_IMPORT_BYTES,
  readDeck,
  type DeckReading,
  type ReadFailure,
} from '@deck/domain/exchange'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BackHeader, Button, Screen, TextField } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'
import { ImportPreview } from './ImportPreview.tsx'
import { ImportSources } from './ImportSources.tsx'
import { useDeckImport } from './use-deck-import.ts'

/** Includes a 60-card list of the paper game, whose lines get their own message. */
const MAX_PREVIEW_CARDS = 3 * DECK_SIZE
/** Longer than the screen's opening transition. */
const INDEX_BUILD_DELAY_MS = 400
const EMPTY_READING = createEmptyReading('text_list')

function readPreview(
  text: string,
  catalogue: Catalogue,
): { reading?: DeckReading; failure?: ReadFailure | 'too_many_cards' } {
  if (text.trim() === '') return {}
  const { reading, failure } = readDeck(text, catalogue)
  if (!reading) return { failure }
  const hasOversizedEntry = [...reading.cards, ...reading.ambiguous].some(({ count }) => count > DECK_SIZE)
  return hasOversizedEntry || countStatedCards(reading) > MAX_PREVIEW_CARDS
    ? { failure: 'too_many_cards' }
    : { reading }
}

function ImportForm({ initialText, onReset }: { initialText: string; onReset(): void }) {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()
  const [text, setText] = useState(initialText)
  const { reading, failure } = useMemo(() => readPreview(text, catalogue), [text, catalogue])
  const deckImport = useDeckImport(reading ?? EMPTY_READING)
  // Oversized text never reaches the field, whose layout would block the screen.
  const fieldText = failure === 'too_large' ? '' : text
  const isCode = reading !== undefined && reading.format !== 'text_list'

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
      {!isCode && (
        <TextField
          label={t('import.listLabel')}
          placeholder={t('import.listPlaceholder')}
          error={failure && t(`failures.${failure}`, { kilobytes: MAX_IMPORT_BYTES / 1024 })}
          value={fieldText}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          multiline
          style={styles.listField}
        />
      )}
      {reading && <ImportPreview reading={reading} deckImport={deckImport} />}
    </Screen>
  )
}

/** `linkedText` is the code or list of the deep link that opened the screen. */
export function ImportScreen({ linkedText }: { linkedText: string }) {
  const catalogue = useCatalogue()
  useEffect(() => {
    const timer = setTimeout(() => getCardsByNameKey(catalogue), INDEX_BUILD_DELAY_MS)
    return () => clearTimeout(timer)
  }, [catalogue])

  // A new key discards the text together with the choices, name and energy that belong to it.
  const [resetCount, setResetCount] = useState(0)
  const initialText = resetCount === 0 ? linkedText : ''
  return <ImportForm key={resetCount} initialText={initialText} onReset={() => setResetCount(resetCount + 1)} />
}

const styles = StyleSheet.create({ listField: { maxHeight: 160 } })
