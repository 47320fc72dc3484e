import { migrateDatabase } from './adapters/database/migrate.ts'

/** Migrates the schema and loads the bundled data. Every server and worker calls this on start. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl)
}
