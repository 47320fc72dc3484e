import { randomBytes } from 'node:crypto'
import pg from 'pg'

const DEFAULT_DATABASE_URL = 'postgres://deck:deck@127.0.0.1:5432/card_deck_analysis'
const UNKNOWN_DATABASE_SQLSTATE = '3D000'
const EMPTY_UTF8_TEMPLATE = "TEMPLATE template0 ENCODING 'UTF8'"

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = `/${databaseName}`
  return url.href
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const message = `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). Start it and create the role as the README says, or set DATABASE_URL.`
    throw Object.assign(new Error(message), { code: cause.code })
  })
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement)
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1')
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_SQLSTATE) throw error
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ${EMPTY_UTF8_TEMPLATE}`,
    )
  }
}

/** Creates a uniquely named database, empty or cloned from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `deck_test_${randomBytes(6).toString('hex')}`)
  const templateClause = templateUrl ? `TEMPLATE ${getQuotedDatabaseName(templateUrl)}` : EMPTY_UTF8_TEMPLATE
  await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ${templateClause}`)
  return databaseUrl
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`)
}
