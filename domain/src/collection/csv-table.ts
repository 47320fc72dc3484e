import Papa from 'papaparse'
import { getTextKey } from '../cards/index.ts'

const DELIMITERS = [',', ';', '\t', '|']
/** A title or notes may precede the header. */
const MAX_HEADER_ROW_COUNT = 20

const HEADER_KEYS = {
  id: ['cardid', 'id'],
  count: ['numberowned', 'amountowned', 'quantity', 'qty', 'copies', 'count'],
  internalId: ['internalid'],
  ownedAt: ['ownedat'],
}
type ColumnName = keyof typeof HEADER_KEYS

export interface CsvRow {
  line: number
  id: string
  count: string
  internalId: string
  /** An unquoted delimiter has shifted the row's cells. */
  hasExtraCells: boolean
}

export interface CsvTable {
  hasColumn(name: ColumnName): boolean
  /** A cell has absorbed the rows below it. */
  hasUnclosedQuote: boolean
  rows: CsvRow[]
}

function findColumnIndex(header: string[], name: ColumnName): number {
  const keys = header.map(getTextKey)
  return HEADER_KEYS[name].map((key) => keys.indexOf(key)).find((index) => index >= 0) ?? -1
}

const isHeader = (cells: string[]) => findColumnIndex(cells, 'id') >= 0
const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '')

/** Returns the rows below the header, without blank rows and repeated headers. Null when there is no id column. */
export function parseCsvTable(fileText: string): CsvTable | null {
  const text = fileText.replace(/\r\n?/g, '\n')
  const parseRecords = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' })
  const delimiter = DELIMITERS.find((candidate) => parseRecords(candidate, MAX_HEADER_ROW_COUNT).data.some(isHeader))
  if (!delimiter) return null

  const { data: records, errors } = parseRecords(delimiter)
  const hasUnclosedQuote = errors.some(
    ({ type, row = 0 }) => type === 'Quotes' && records[row]?.join('').includes('\n'),
  )
  const headerIndex = records.findIndex(isHeader)
  const header = records[headerIndex] ?? []
  const idIndex = findColumnIndex(header, 'id')
  const countIndex = findColumnIndex(header, 'count')
  const internalIdIndex = findColumnIndex(header, 'internalId')

  const rows: CsvRow[] = []
  let line = 1
  for (const [recordIndex, cells] of records.entries()) {
    const getCell = (index: number) =>
      (cells[index] ?? '')
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
    if (recordIndex > headerIndex && !isBlank(cells) && cells[idIndex] !== header[idIndex]) {
      rows.push({
        line,
        id: getCell(idIndex),
        count: getCell(countIndex),
        internalId: getCell(internalIdIndex),
        hasExtraCells: !isBlank(cells.slice(header.length)),
      })
    }
    // A quoted cell can span several lines.
    line += cells.join('').split('\n').length
  }
  return { rows, hasUnclosedQuote, hasColumn: (name) => findColumnIndex(header, name) >= 0 }
}
