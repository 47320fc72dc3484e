import { MAX_IMPORT_BYTES } from '@deck/domain/exchange'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Notice, TextField } from '../../../ui/index.ts'
import { LONG_TEXT_LENGTH, type PreviewFailure } from './read-preview.ts'

interface ImportTextFieldProps {
  text: string
  failure: PreviewFailure | undefined
  onChangeText(text: string): void
}

/** Long text stays behind a button, because laying it out takes longer than reading it. */
export function ImportTextField({ text, failure, onChangeText }: ImportTextFieldProps) {
  const { t } = useTranslation('exchange')
  const [isExpanded, setIsExpanded] = useState(false)
  const error = failure && t(`failures.${failure}`, { kilobytes: MAX_IMPORT_BYTES / 1024 })

  if (text.length > LONG_TEXT_LENGTH && !isExpanded) {
    return (
      <>
        {error && <Notice tone="bad" message={error} />}
        <Button variant="neutral" icon={PencilLine} label={t('import.editText')} onPress={() => setIsExpanded(true)} />
      </>
    )
  }
  return (
    <TextField
      label={t('import.listLabel')}
      placeholder={t('import.listPlaceholder')}
      error={error}
      value={text}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      multiline
      style={styles.field}
    />
  )
}

const styles = StyleSheet.create({ field: { maxHeight: 160 } })
