import { pino, type Logger } from 'pino'
import { importBundledCatalogue } from './adapters/catalogue/catalogue-store.ts'
import { connectDatabase } from './adapters/database/connect.ts'
import { migrateDatabase } from './adapters/database/migrate.ts'
import { importBundledMeta } from './adapters/meta/meta-store.ts'
import { bundledCatalogue } from './bundled/catalogue.ts'
import { bundledMeta } from './bundled/meta.ts'

/** Longer than the timeout of requests, because an import waits for the import of any other process. */
const IMPORT_TIMEOUT_MS = 120_000

/** Migrates the schema and loads the bundled data. Every server and worker calls this on start. */
export async function prepareDatabase(databaseUrl: string, logger: Logger = pino(process.stderr)): Promise<void> {
  await migrateDatabase(databaseUrl)
  const db = connectDatabase(databaseUrl, { timeoutMs: IMPORT_TIMEOUT_MS })
  try {
    const skippedRows = [
      ...(await importBundledCatalogue(db, bundledCatalogue)),
      ...(await importBundledMeta(db, bundledMeta)),
    ]
    for (const row of skippedRows) logger.warn(row, 'Skipped a bundled row')
  } finally {
    await db.destroy()
  }
}
