import type { Card } from '@deck/domain/cards'
import { isCardSimulated } from '@deck/sim'
import { sql } from 'kysely'
import pg from 'pg'
import { diffCatalogues, type CatalogueRows, type RowChange } from '../../features/catalogue/catalogue-diff.ts'
import type { ExpansionSource } from '../../features/catalogue/expansion-file.ts'
import { ImportError, prepareImport } from '../../features/catalogue/prepare-import.ts'
import type { SkippedRow } from '../../features/content/skipped-row.ts'
import { runImport } from '../content/content-import.ts'
import type { Database } from '../database/schema.ts'
import { readCatalogue, writeCatalogue } from './catalogue-store.ts'

export interface ImportReport {
  changes: RowChange[]
  /** Where an operator's edit (`after`) overrides the imported value (`before`). */
  preservedEdits: RowChange[]
  skippedRows: SkippedRow[]
  /** The imported playable cards, as stored. */
  cards: Card[]
  unsimulatedCards: Card[]
}

async function writeAllRows(transaction: Database, rows: CatalogueRows): Promise<SkippedRow[]> {
  const skippedRows = await writeCatalogue(transaction, rows).catch((error) => {
    if (!(error instanceof pg.DatabaseError && error.constraint)) throw error
    // `detail` lists the failing row's values, primary key first.
    const rowKey = /\(([^,)]+)/.exec(error.detail ?? '')?.[1] ?? 'A row'
    throw new ImportError([`${rowKey} violates ${error.constraint}`])
  })
  const illegalLists = await sql<{ name: string; problem: string }>`
    SELECT name, problem FROM archetypes, find_decklist_problem(decklist) AS problem
    WHERE is_listed AND problem IS NOT NULL
  `.execute(transaction)
  const problems = [
    ...skippedRows.filter(({ isDeleted }) => !isDeleted).map(({ key, reason }) => `${key}: ${reason}`),
    ...illegalLists.rows.map(({ name, problem }) => `The list of archetype "${name}" would be illegal: ${problem}`),
  ]
  if (problems.length > 0) throw new ImportError(problems)
  return skippedRows
}

async function markImportedRows(transaction: Database, changes: RowChange[]): Promise<void> {
  await transaction
    .insertInto('operatorImportedRows')
    .values(changes.map(({ table, key }) => ({ tableName: table, rowKey: key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

/** Applies all of `source` or, by throwing `ImportError`, none of it. A dry run reports the same and rolls back. */
export function importExpansions(
  db: Database,
  source: ExpansionSource,
  { isDryRun = false } = {},
): Promise<ImportReport> {
  return runImport(db, async (transaction) => {
    const before = await readCatalogue(transaction)
    const rows = prepareImport(source, before)
    await sql`SAVEPOINT expansion_import`.execute(transaction)
    const skippedRows = await writeAllRows(transaction, rows)
    const after = await readCatalogue(transaction)
    const changes = diffCatalogues(before, after)
    if (isDryRun || changes.length === 0) await sql`ROLLBACK TO SAVEPOINT expansion_import`.execute(transaction)
    else await markImportedRows(transaction, changes)

    const cards = rows.cards.flatMap(({ id }) => after.findCard(id) ?? [])
    return {
      changes,
      preservedEdits: diffCatalogues(rows, after).filter(({ isAdded }) => !isAdded),
      skippedRows,
      cards,
      unsimulatedCards: cards.filter((card) => !isCardSimulated(card)),
    }
  })
}
