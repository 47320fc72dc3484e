import DataLoader from 'dataloader'
import { CompiledQuery } from 'kysely'
import type { Database } from './schema.ts'

/**
 * Returns a function that finds the row with a given `key` column. The calls of one event loop iteration share one
 * run of `statement`, whose `$1` is the array of their keys. Nothing is cached, so a result is never stale.
 */
export function createBatchedLookup<Row>(db: Database, statement: string): (key: string) => Promise<Row | undefined> {
  async function findRows(keys: readonly string[]) {
    const { rows } = await db.executeQuery<Row & { key: string }>(CompiledQuery.raw(statement, [keys]))
    return keys.map((key) => rows.find((row) => row.key === key))
  }
  const loader = new DataLoader(findRows, { cache: false, batchScheduleFn: setImmediate })
  return (key) => loader.load(key)
}
