import { Logger, runMigrations } from 'graphile-worker'
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely'
import pg from 'pg'
import { MIGRATIONS } from './migrations/index.ts'
import { DEFAULT_TIMEOUT_MS } from './pool.ts'

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db)
    },
  }
}

/** Applies pending migrations. Safe to call from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A separate pool, because a migration may exceed the statement timeout of requests.
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: DEFAULT_TIMEOUT_MS })
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) })
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, createMigration(statements)]),
  )
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  try {
    await db.transaction().execute(async (lockHolder) => {
      await sql`SELECT pg_advisory_xact_lock(hashtext('migrate'))`.execute(lockHolder)
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) })
      const { error } = await migrator.migrateToLatest()
      if (error) throw error
    })
  } finally {
    await db.destroy()
  }
}
