import pg from 'pg'

export const DEFAULT_TIMEOUT_MS = 8000
/** Lets a responsive PostgreSQL cancel a slow statement first, which keeps its connection usable. */
const CANCELLATION_MARGIN_MS = 250
/** A new connection has to authenticate and to plan every statement again. */
const IDLE_CONNECTION_TIMEOUT_MS = 60_000

export interface PoolOptions {
  /** Limit on acquiring a connection and on each statement. */
  timeoutMs?: number
  maxConnections?: number
}

export function createPool(
  databaseUrl: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, maxConnections = 10 }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    keepAlive: true,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Enforced by the client, so it also applies when PostgreSQL or the network is frozen.
    query_timeout: timeoutMs + CANCELLATION_MARGIN_MS,
    // Only in this mode does pg close a connection after `query_timeout`. Otherwise a rollback would wait as long again.
    pipeline: true,
    // Releases the locks of a process that lost its connection during a transaction.
    idle_in_transaction_session_timeout: 2 * timeoutMs,
  })
  // An unhandled 'error' event ends the process. The pool discards a broken client, and its query rejects.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}
