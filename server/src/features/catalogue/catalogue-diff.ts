import type { CatalogueData } from '@deck/domain/cards'
import { stringify } from 'safe-stable-stringify'

const CATALOGUE_TABLES = ['expansions', 'cards', 'printings'] as const

export type CatalogueRows = Pick<CatalogueData, (typeof CATALOGUE_TABLES)[number]>
type CatalogueRow = CatalogueRows[keyof CatalogueRows][number]

export interface FieldChange {
  field: string
  before: unknown
  after: unknown
}

export interface RowChange {
  table: keyof CatalogueRows
  key: string
  isAdded: boolean
  /** Empty for an added row. */
  fields: FieldChange[]
}

function getRowKey(row: CatalogueRow): string {
  return 'code' in row ? row.code : row.id
}

function diffFields(oldRow: CatalogueRow, newRow: CatalogueRow): FieldChange[] {
  const oldValues = new Map(Object.entries(oldRow))
  return Object.entries(newRow)
    .map(([field, after]) => ({ field, before: oldValues.get(field), after }))
    .filter(({ before, after }) => stringify(before) !== stringify(after))
}

/** Returns the rows of `after` that `before` lacks or has with other values. */
export function diffCatalogues(before: CatalogueRows, after: CatalogueRows): RowChange[] {
  return CATALOGUE_TABLES.flatMap((table) => {
    const oldRows = new Map(before[table].map((row) => [getRowKey(row), row]))
    return after[table].flatMap((row) => {
      const oldRow = oldRows.get(getRowKey(row))
      const fields = oldRow ? diffFields(oldRow, row) : []
      return oldRow && fields.length === 0 ? [] : [{ table, key: getRowKey(row), isAdded: !oldRow, fields }]
    })
  })
}
