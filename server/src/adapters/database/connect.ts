import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import { SnakeCaseQueryPlugin } from './column-names.ts'
import { createPool, type PoolOptions } from './pool.ts'
import { enablePreparedStatements } from './prepared-statements.ts'
import type { Database, Tables } from './schema.ts'

// The default parser would convert a `date` to midnight in the local time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value)

export function connectDatabase(databaseUrl: string, options?: PoolOptions): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(createPool(databaseUrl, options)) }),
    plugins: [new SnakeCaseQueryPlugin()],
  })
}
