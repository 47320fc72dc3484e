import type { Catalogue, Printing } from '../cards/index.ts'
import { findPrintingByText } from '../exchange/card-reference.ts'
import {
  listCollectionChanges,
  MAX_OWNED_COPIES,
  selectIncreases,
  type Collection,
  type CollectionChange,
} from './collection.ts'
import { parseCsvTable, type CsvRow } from './csv-table.ts'

export const MAX_COLLECTION_FILE_MEGABYTES = 5
const MAX_COLLECTION_FILE_BYTES = MAX_COLLECTION_FILE_MEGABYTES * 1024 * 1024

/** The first bytes of a ZIP file (xlsx, ods, numbers) and of an OLE file (xls), decoded as UTF-8. */
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', '\uFFFD\uFFFD\u0011']
/** Three zero decimals are refused, because `1.000` may mean one thousand. */
const DECIMAL_COUNT = /^\+?\d+([.,]00?)?$/
const SCIENTIFIC_COUNT = /^\d([.,]\d+)?e\+?0?[0-2]$/i

export type CollectionFileProblem =
  'too_large' | 'workbook' | 'not_text' | 'no_id_column' | 'no_count_column' | 'unclosed_quote'

export class CollectionFileError extends Error {
  readonly problem: CollectionFileProblem

  constructor(problem: CollectionFileProblem) {
    super(`Cannot read the collection file: ${problem}`)
    this.problem = problem
  }
}

export interface RejectedRow {
  line: number
  problem: 'unknown_card' | 'extra_cells' | 'empty_count' | 'invalid_count' | 'conflicting_count'
  /** The cell that caused the problem. For `conflicting_count`, the line number of a row that disagrees. */
  value: string
}

export interface CollectionReading {
  /** Includes counts of 0. */
  counts: Collection
  /** The file has no quantities, so each count means "at least this many". */
  areCountsMinimums: boolean
  /** Printings whose copies are counted under an earlier printing with the same InternalId. */
  mergedPrintingIds: string[]
  rejectedRows: RejectedRow[]
}

export interface CollectionFile {
  sizeBytes: number
  readText(): Promise<string>
}

interface CountedRow {
  line: number
  printing: Printing
  copies: number
  internalId: string
}

function parseCount(text: string): number | null {
  if (!DECIMAL_COUNT.test(text) && !SCIENTIFIC_COUNT.test(text)) return null
  const count = Number(text.replace(',', '.'))
  return Number.isInteger(count) && count <= MAX_OWNED_COPIES ? count : null
}

function validateRow(
  { line, id, count, internalId, hasExtraCells }: CsvRow,
  catalogue: Catalogue,
): CountedRow | RejectedRow {
  const printing = findPrintingByText(id, catalogue)
  if (!printing) return { line, problem: 'unknown_card', value: id }
  if (hasExtraCells) return { line, problem: 'extra_cells', value: id }
  if (count === '') return { line, problem: 'empty_count', value: id }
  const copies = parseCount(count)
  return copies === null ? { line, problem: 'invalid_count', value: count } : { line, printing, copies, internalId }
}

/** Rows with the same key repeat one count. Keeps the earliest printing of each key, or rejects rows that disagree. */
function deduplicateRows(rows: CountedRow[], getKey: (row: CountedRow) => string, catalogue: Catalogue) {
  const groups = new Map<string, CountedRow[]>()
  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? []
    group.push(row)
    groups.set(getKey(row), group)
  }

  const releaseIndexes = new Map(catalogue.printings.map((printing, index) => [printing, index]))
  const getReleaseIndex = ({ printing }: CountedRow) => releaseIndexes.get(printing) ?? 0
  const kept: CountedRow[] = []
  const merged: CountedRow[] = []
  const rejected: RejectedRow[] = []
  for (const group of groups.values()) {
    const earliest = group.reduce((left, right) => (getReleaseIndex(right) < getReleaseIndex(left) ? right : left))
    const conflicting = group.find(({ copies }) => copies !== earliest.copies)
    for (const row of group) {
      if (conflicting) {
        const otherRow = row.copies === earliest.copies ? conflicting : earliest
        rejected.push({ line: row.line, problem: 'conflicting_count', value: String(otherRow.line) })
      } else if (row === earliest) kept.push(row)
      else merged.push(row)
    }
  }
  return { kept, merged, rejected }
}

/** Reads a tracker's export. Throws a CollectionFileError when the file as a whole cannot be used. */
export function readCollectionCsv(text: string, catalogue: Catalogue): CollectionReading {
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature))) throw new CollectionFileError('workbook')
  if (text.includes('\0')) throw new CollectionFileError('not_text')
  const table = parseCsvTable(text)
  if (!table) throw new CollectionFileError('no_id_column')
  if (table.hasUnclosedQuote) throw new CollectionFileError('unclosed_quote')
  const areCountsMinimums = !table.hasColumn('count')
  // Only PocketDex lists owned cards alone. Any other file without counts may be a checklist of every card.
  if (areCountsMinimums && !table.hasColumn('ownedAt')) throw new CollectionFileError('no_count_column')

  const rows = table.rows.map((row) => validateRow(areCountsMinimums ? { ...row, count: '1' } : row, catalogue))
  const countedRows = rows.filter((row) => 'copies' in row)
  const invalidRows = rows.filter((row) => 'problem' in row)
  // The key includes the name, because a spreadsheet can round different InternalIds to the same value.
  const getStockKey = ({ internalId, printing }: CountedRow) =>
    internalId ? `${internalId} ${catalogue.findCard(printing.id)?.name}` : printing.id
  const byPrinting = deduplicateRows(countedRows, ({ printing }) => printing.id, catalogue)
  const byStock = deduplicateRows(byPrinting.kept, getStockKey, catalogue)

  return {
    counts: Object.fromEntries(byStock.kept.map(({ printing, copies }) => [printing.id, copies])),
    areCountsMinimums,
    mergedPrintingIds: byStock.merged.map(({ printing }) => printing.id),
    rejectedRows: [...invalidRows, ...byPrinting.rejected, ...byStock.rejected].sort(
      (left, right) => left.line - right.line,
    ),
  }
}

/** Checks the size of `file` before reading it. Rejects with a CollectionFileError. */
export async function readCollectionFile(file: CollectionFile, catalogue: Catalogue): Promise<CollectionReading> {
  if (file.sizeBytes > MAX_COLLECTION_FILE_BYTES) throw new CollectionFileError('too_large')
  return readCollectionCsv(await file.readText(), catalogue)
}

/** Returns what importing `reading` changes. Printings that the file does not list keep their counts. */
export function listImportChanges(collection: Collection, reading: CollectionReading): CollectionChange[] {
  const counts = reading.areCountsMinimums ? selectIncreases(collection, reading.counts) : reading.counts
  const mergedCounts = Object.fromEntries(reading.mergedPrintingIds.map((printingId) => [printingId, 0]))
  return listCollectionChanges(collection, { ...counts, ...mergedCounts })
}
