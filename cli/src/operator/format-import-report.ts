import type { Card } from '@deck/domain/cards'
import type { ImportReport } from '@deck/server/adapters/catalogue/expansion-import'
import type { RowChange } from '@deck/server/features/catalogue/catalogue-diff'
import { describeSkippedRow } from '@deck/server/features/content/skipped-row'

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${title} (${lines.length})`, ...lines.map((line) => `  ${line}`), '']
}

function formatCard({ id, name }: Card): string {
  return `${id} ${name}`
}

function formatFieldChanges({ table, key, fields }: RowChange): string[] {
  return fields.map(
    ({ field, before, after }) => `${table} ${key} ${field}: ${JSON.stringify(before)} -> ${JSON.stringify(after)}`,
  )
}

function formatOutcome(changeCount: number, isDryRun: boolean): string {
  if (changeCount === 0) return 'Nothing to change.'
  return isDryRun ? `Dry run. Rows to write: ${changeCount}.` : `Imported. Rows written: ${changeCount}.`
}

export function formatImportReport(report: ImportReport, isDryRun: boolean): string {
  const { changes, preservedEdits, skippedRows, cards, unsimulatedCards } = report
  const listAddedKeys = (table: RowChange['table']) =>
    changes.filter((change) => change.isAdded && change.table === table).map(({ key }) => key)
  const addedCardIds = new Set(listAddedKeys('cards'))
  return [
    ...formatSection('New expansions', listAddedKeys('expansions')),
    ...formatSection('New cards', cards.filter(({ id }) => addedCardIds.has(id)).map(formatCard)),
    ...formatSection(
      'New reprints',
      listAddedKeys('printings').filter((id) => !addedCardIds.has(id)),
    ),
    ...formatSection('Changes, stored -> imported', changes.flatMap(formatFieldChanges)),
    ...formatSection('Edits that stay, imported -> edited', preservedEdits.flatMap(formatFieldChanges)),
    ...formatSection('Deletions that stay', skippedRows.map(describeSkippedRow)),
    ...formatSection('Cards that are not simulated', unsimulatedCards.map(formatCard)),
    formatOutcome(changes.length, isDryRun),
  ].join('\n')
}
