import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { mapResultRows } from './column-names.ts'
import { isStalePlanError } from './outage.ts'

/** Bounds PostgreSQL's memory for each connection. */
const MAX_STATEMENT_COUNT = 500
/** A statement with more parameters is a bulk insert, whose text is unlikely to recur. */
const MAX_PARAMETER_COUNT = 50

/** Names the parameterised statements sent through `pool`, so that PostgreSQL plans each once per connection. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>()
  let nameCount = 0

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) namesByText.set(text, `s${nameCount++}`)
    return namesByText.get(text)
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect()
    let isBroken = false
    async function sendQuery(text: string, values: unknown[]) {
      try {
        const name = getStatementName(text, values.length)
        return mapResultRows(await client.query({ name, text, values, rowMode: 'array' }))
      } catch (error) {
        // New names make every connection prepare its statements against the migrated schema.
        if (isStalePlanError(error)) namesByText.clear()
        // After a timeout, the pool would hand the client out again before its socket reports the closure.
        isBroken ||= !(error instanceof pg.DatabaseError)
        throw error
      }
    }
    // The cast omits the overload for cursors, which the dialect is not configured to use.
    return {
      query: sendQuery as unknown as PostgresPoolClient['query'],
      release: (shouldDiscard) => client.release(shouldDiscard || isBroken),
    }
  }

  return { connect, end: () => pool.end() }
}
