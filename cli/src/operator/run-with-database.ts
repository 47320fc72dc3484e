import { connectDatabase } from '@deck/server/adapters/database/connect'
import type { Database } from '@deck/server/adapters/database/schema'
import { prepareDatabase } from '@deck/server/prepare-database'

const STATEMENT_TIMEOUT_MS = 120_000

/** Runs `command` on the migrated database at DATABASE_URL, then disconnects. */
export async function runWithDatabase<Result>(command: (db: Database) => Promise<Result>): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL
  if (!databaseUrl) throw new Error('DATABASE_URL is not set')
  await prepareDatabase(databaseUrl)
  const db = connectDatabase(databaseUrl, { timeoutMs: STATEMENT_TIMEOUT_MS })
  try {
    return await command(db)
  } finally {
    await db.destroy()
  }
}
