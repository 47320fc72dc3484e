import {
  CollectionFileError,
  MAX_COLLECTION_FILE_MEGABYTES,
  MAX_OWNED_COPIES,
  readCollectionFile,
  type CollectionFileProblem,
  type CollectionReading,
  type RejectedRow,
} from '@deck/domain/collection'
import { bundledCatalogue } from '@deck/server/bundled/catalogue'
import { Command } from 'commander'
import { openTextFile } from './open-text-file.ts'

const FILE_PROBLEM_MESSAGES: Record<CollectionFileProblem, string> = {
  too_large: `the file exceeds ${MAX_COLLECTION_FILE_MEGABYTES} MB`,
  workbook: 'the file is a workbook. Save it as CSV',
  not_text: 'the file is not UTF-8 text. Save it as CSV UTF-8',
  no_id_column: 'no header row has an Id or card_id column',
  no_count_column: 'the header row has no NumberOwned column',
  unclosed_quote: 'a cell starts with a quotation mark that is never closed',
}

function describeRejectedRow({ problem, value }: RejectedRow): string {
  switch (problem) {
    case 'unknown_card':
      return `unknown card "${value}"`
    case 'extra_cells':
      return 'the row has more cells than the header'
    case 'empty_count':
      return 'empty count'
    case 'invalid_count':
      return `count "${value}" is not a whole number from 0 to ${MAX_OWNED_COPIES}`
    case 'conflicting_count':
      return `conflicts with line ${value}, which has another count for the same card`
  }
}

export async function readCollectionAt(path: string): Promise<CollectionReading> {
  const { sizeBytes, readText } = openTextFile(path)
  try {
    return await readCollectionFile({ sizeBytes, readText: async () => readText() }, bundledCatalogue)
  } catch (error) {
    throw error instanceof CollectionFileError ? new Error(`${path}: ${FILE_PROBLEM_MESSAGES[error.problem]}`) : error
  }
}

export const collectionCommand = new Command('collection')
  .description("Read a collection tracker's CSV export")
  .argument('<file>')
  .action(async (path: string) => {
    const { counts, rejectedRows } = await readCollectionAt(path)
    const rejected = rejectedRows.map((row) => ({ line: row.line, reason: describeRejectedRow(row) }))
    console.log(JSON.stringify({ owned: Object.entries(counts), rejected }))
  })
