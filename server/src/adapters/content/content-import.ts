import { sql } from 'kysely'
import pg from 'pg'
import type { SkippedRow } from '../../features/content/skipped-row.ts'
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
  writeContent: (transaction: Database) => Promise<SkippedRow[]>,
): Promise<SkippedRow[]> {
  return runImport(db, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('contentRevisions')
      .set({ bundledVersion: version })
      .where('name', '=', name)
      .where('bundledVersion', 'is distinct from', version)
      .executeTakeFirstOrThrow()
    return numUpdatedRows > 0 ? writeContent(transaction) : []
  })
}

/** Returns the keys that were written. `rows` are one JSON parameter, because a statement allows only 65,535. */
async function executeUpsert(
  transaction: Database,
  table: string,
  keyColumn: string,
  rows: object[],
): Promise<string[]> {
  if (!rows[0]) return []
  const properties = Object.keys(rows[0])
  const columnNames = new Map(properties.map((name) => [name, name.replace(/[A-Z]/g, '_$&').toLowerCase()]))
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([property, value]) => [columnNames.get(property), value])),
  )
  const columns = sql.join(properties.map((property) => sql.ref(property)))
  const assignments = sql.join(properties.map((property) => sql`${sql.ref(property)} = excluded.${sql.ref(property)}`))
  const written = await sql<{ key: string }>`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})
    ON CONFLICT (${sql.ref(keyColumn)}) DO UPDATE SET ${assignments}
    RETURNING ${sql.ref(keyColumn)}::text AS key
  `.execute(transaction)
  return written.rows.map(({ key }) => key)
}

/** Inserts or updates `rows` inside `runImport`, and returns those that it could not write. */
export async function upsertRows<Table extends keyof ContentRows>(
  transaction: Database,
  table: Table,
  keyColumn: keyof ContentRows[Table] & string,
  rows: ContentRows[Table][],
): Promise<SkippedRow[]> {
  const getKey = (row: ContentRows[Table]) => String(row[keyColumn])
  const edited = await sql<{ key: string }>`
    SELECT ${sql.ref(keyColumn)}::text AS key FROM ${sql.table(table)} WHERE edited_columns <> '{}'
  `.execute(transaction)
  const editedKeys = new Set(edited.rows.map(({ key }) => key))
  const tombstones = await transaction
    .selectFrom('contentTombstones')
    .select('rowKey')
    .where('tableName', '=', table)
    .execute()
  const skipReasons = new Map(tombstones.map(({ rowKey }) => [rowKey, 'an operator deleted it']))

  const uneditedRows = rows.filter((row) => !editedKeys.has(getKey(row)))
  const writtenKeys = new Set(await executeUpsert(transaction, table, keyColumn, uneditedRows))

  for (const editedRow of rows.filter((row) => editedKeys.has(getKey(row)))) {
    await sql`SAVEPOINT edited_row`.execute(transaction)
    try {
      for (const key of await executeUpsert(transaction, table, keyColumn, [editedRow])) writtenKeys.add(key)
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === CHECK_VIOLATION)) throw error
      await sql`ROLLBACK TO SAVEPOINT edited_row`.execute(transaction)
      skipReasons.set(getKey(editedRow), `with its edited columns it would violate ${error.constraint}`)
    }
    await sql`RELEASE SAVEPOINT edited_row`.execute(transaction)
  }

  // validate_archetype is the only other trigger that drops a row.
  return rows
    .map(getKey)
    .filter((key) => !writtenKeys.has(key))
    .map((key) => ({
      table,
      key,
      reason: skipReasons.get(key) ?? 'its decklist is illegal in the stored catalogue',
      isDeleted: tombstones.some(({ rowKey }) => rowKey === key),
    }))
}
