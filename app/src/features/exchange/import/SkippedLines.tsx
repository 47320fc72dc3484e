import { isUnknownCard, type DeckReading, type UnresolvedEntry } from '@deck/domain/exchange'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Column, Notice, spacing, Text } from '../../../ui/index.ts'
import { useRefreshContent } from '../../content/use-content-status.ts'
import { useUnresolvedMessage } from './use-unresolved-message.ts'

/** A pasted web page has thousands of lines, all of which remain in the text field. */
const MAX_VISIBLE_LINES = 20

function LineList({ lines }: { lines: string[] }) {
  const { t } = useTranslation('exchange')
  const hiddenCount = lines.length - MAX_VISIBLE_LINES
  return (
    <Column gap={spacing.xs}>
      {lines.slice(0, MAX_VISIBLE_LINES).map((line, index) => (
        <Text key={index} numberOfLines={4}>
          {line}
        </Text>
      ))}
      {hiddenCount > 0 && <Text color="text2">{t('skipped.more', { count: hiddenCount })}</Text>}
    </Column>
  )
}

/** Checks for a newer catalogue when it mounts. If one arrives, the text is read again. */
function CatalogueUpdateButton() {
  const { t } = useTranslation('exchange')
  const { mutate: refreshContent, isPending } = useMutation({ mutationFn: useRefreshContent() })
  useEffect(() => refreshContent(), [refreshContent])
  return (
    <Button variant="neutral" label={t('skipped.updateCards')} loading={isPending} onPress={() => refreshContent()} />
  )
}

interface SkippedLinesProps {
  reading: DeckReading
  /** The unresolved entries that have no suggestion. */
  entries: UnresolvedEntry[]
}

/** Lists the parts of the text that do not become part of the deck. */
export function SkippedLines({ reading, entries }: SkippedLinesProps) {
  const { t } = useTranslation('exchange')
  const getMessage = useUnresolvedMessage()
  const errorTitleKey = reading.format === 'text_list' ? 'skipped.errors' : 'skipped.rejectedCode'
  return (
    <>
      {entries.length > 0 && (
        <Notice tone="bad" message={t(errorTitleKey, { count: entries.length })}>
          <LineList lines={entries.map(getMessage)} />
          {entries.some(isUnknownCard) && <CatalogueUpdateButton />}
        </Notice>
      )}
      {reading.invalidEnergyNames.length > 0 && (
        <Notice tone="warn" message={t('skipped.invalidEnergy', { text: reading.invalidEnergyNames.join(' ') })} />
      )}
      {reading.ignoredLines.length > 0 && (
        <Notice message={t('skipped.remarks', { count: reading.ignoredLines.length })}>
          <LineList lines={reading.ignoredLines} />
        </Notice>
      )}
    </>
  )
}
