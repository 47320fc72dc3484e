import DataLoader from 'dataloader'
import { CompiledQuery } from 'kysely'
import type { Database } from './schema.ts'

/** At 1,000 requests a second, about three calls then share each statement. */
const BATCH_WINDOW_MS = 2

/**
 * Returns a function that finds the row with a given `key` column. The calls within `BATCH_WINDOW_MS` share one
 * run of `statement`, whose `$1` is the array of their keys. Nothing is cached, so a result is never stale.
 */
export function createBatchedLookup<Row>(db: Database, statement: string): (key: string) => Promise<Row | undefined> {
  async function findRows(keys: readonly string[]) {
    const { rows } = await db.executeQuery<Row & { key: string }>(CompiledQuery.raw(statement, [keys]))
    return keys.map((key) => rows.find((row) => row.key === key))
  }
  const loader = new DataLoader(findRows, {
    cache: false,
    batchScheduleFn: (sendBatch) => setTimeout(sendBatch, BATCH_WINDOW_MS),
  })
  return (key) => loader.load(key)
}
