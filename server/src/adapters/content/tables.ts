import type { Card, Expansion, Printing } from '@deck/domain/cards'
import type { Archetype, MetaResults } from '@deck/domain/meta'
import type { Generated } from 'kysely'

export type ContentName = 'catalogue' | 'meta' | 'evidence'

/** The rows of the tables that an operator may edit. */
export interface ContentRows {
  expansions: Expansion
  cards: Card
  printings: Printing
  metaResults: MetaResults & { id: number }
  archetypes: Omit<Archetype, 'winRate' | 'range' | 'matchCount' | 'updatedAt'> & { updatedAt: Date; isListed: boolean }
}

type EditableTables = { [Table in keyof ContentRows]: ContentRows[Table] & { editedColumns: Generated<string[]> } }

export interface ContentTables extends EditableTables {
  contentRevisions: { name: ContentName; revision: Generated<string>; bundledVersion: string | null }
  contentTombstones: { tableName: string; rowKey: string; deletedRow: unknown }
  operatorImportedRows: { tableName: string; rowKey: string }
  catalogueSettings: { imageUrlTemplate: string | null }
}
