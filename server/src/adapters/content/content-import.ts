import { sql } from 'kysely'
import pg from 'pg'
import type { Database } from '../database/schema.ts'
import type { ContentName, ContentRows } from './tables.ts'

const CHECK_VIOLATION = '23514'

/** Runs `writeContent` in a transaction whose writes cannot override an operator's edits or deletions. */
export function runImport<Result>(
  db: Database,
  writeContent: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('content-import'))`.execute(transaction)
    await sql`SET LOCAL deck.is_import = 'on'`.execute(transaction)
    return writeContent(transaction)
  })
}

/** Like `runImport`, but skips `writeContent` when `version` is the bundled version that was last imported. */
export function runBundledImport(
  db: Database,
  { name, version }: { name: ContentName; version: string },
  writeContent: (transaction: Database) => Promise<void>,
): Promise<void> {
  return runImport(db, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('contentRevisions')
      .set({ bundledVersion: version })
      .where('name', '=', name)
      .where('bundledVersion', 'is distinct from', version)
      .executeTakeFirstOrThrow()
    if (numUpdatedRows > 0) await writeContent(transaction)
  })
}

/** Passes `rows` as one JSON parameter, because a statement is limited to 65,535 parameters. */
async function executeUpsert(transaction: Database, table: string, keyColumn: string, rows: object[]): Promise<void> {
  if (!rows[0]) return
  const properties = Object.keys(rows[0])
  const columnNames = new Map(properties.map((name) => [name, name.replace(/[A-Z]/g, '_$&').toLowerCase()]))
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([property, value]) => [columnNames.get(property), value])),
  )
  const columns = sql.join(properties.map((property) => sql.ref(property)))
  const assignments = sql.join(properties.map((property) => sql`${sql.ref(property)} = excluded.${sql.ref(property)}`))
  await sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
    ON CONFLICT (${sql.ref(keyColumn)}) DO UPDATE SET ${assignments}
  `.execute(transaction)
}

/**
 * Inserts or updates `rows` inside `runImport`. An edited row stays unchanged if its edited and imported columns would
 * together violate a constraint.
 */
export async function upsertRows<Table extends keyof ContentRows>(
  transaction: Database,
  table: Table,
  keyColumn: keyof ContentRows[Table] & string,
  rows: ContentRows[Table][],
): Promise<void> {
  const edited = await sql<{ key: unknown }>`
    SELECT ${sql.ref(keyColumn)} AS key FROM ${sql.table(table)} WHERE edited_columns <> '{}'
  `.execute(transaction)
  const editedKeys = new Set(edited.rows.map(({ key }) => key))
  const uneditedRows = rows.filter((row) => !editedKeys.has(row[keyColumn]))
  await executeUpsert(transaction, table, keyColumn, uneditedRows)

  for (const editedRow of rows.filter((row) => editedKeys.has(row[keyColumn]))) {
    await sql`SAVEPOINT edited_row`.execute(transaction)
    try {
      await executeUpsert(transaction, table, keyColumn, [editedRow])
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === CHECK_VIOLATION)) throw error
      await sql`ROLLBACK TO SAVEPOINT edited_row`.execute(transaction)
    }
    await sql`RELEASE SAVEPOINT edited_row`.execute(transaction)
  }
}
