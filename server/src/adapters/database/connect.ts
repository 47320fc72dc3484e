import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Database, Tables } from './schema.ts'

const DEFAULT_TIMEOUT_MS = 8000

export interface ConnectionOptions {
  /** Limit on connecting and on each statement. */
  timeoutMs?: number
  maxConnections?: number
}

// The default parser would convert a `date` to midnight in the local time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value)

export function connectDatabase(
  databaseUrl: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, maxConnections = 10 }: ConnectionOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
  })
  // An unhandled 'error' event ends the process. The pool discards a broken client, and its query rejects.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
}
