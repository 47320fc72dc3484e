import type { DeckReading, UnresolvedEntry } from '@deck/domain/exchange'
import { useTranslation } from 'react-i18next'
import { Notice, Text } from '../../../ui/index.ts'
import { useCatalogue } from '../../catalogue/use-catalogue.ts'

/** Lists everything in the text that does not become part of the deck. */
export function SkippedLines({ reading }: { reading: DeckReading }) {
  const { t } = useTranslation('exchange')
  const catalogue = useCatalogue()

  function describeEntry(entry: UnresolvedEntry): string {
    const { text } = entry
    switch (entry.reason) {
      case 'unknown_name':
        return t('skipped.unknownName', { text })
      case 'unknown_set':
        return t('skipped.unknownSet', { text, setCode: entry.setCode })
      case 'unknown_number':
        return t('skipped.unknownNumber', { text, setCode: entry.setCode })
      case 'name_id_conflict':
        return t('skipped.conflict', { text, cardId: entry.cardId, name: catalogue.findCard(entry.cardId)?.name })
    }
  }

  const errors = [
    ...reading.unresolved.map(describeEntry),
    ...reading.invalidEnergyNames.map((text) => t('skipped.invalidEnergy', { text })),
  ]
  return (
    <>
      {errors.length > 0 && (
        <Notice tone="bad" message={t('skipped.errors', { count: errors.length })}>
          <Text>{errors.join('\n')}</Text>
        </Notice>
      )}
      {reading.ignoredLines.length > 0 && (
        <Notice message={t('skipped.remarks', { count: reading.ignoredLines.length })}>
          <Text color="text2">{reading.ignoredLines.join('\n')}</Text>
        </Notice>
      )}
    </>
  )
}
