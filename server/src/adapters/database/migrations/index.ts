import { accountsMigration } from './001-accounts.ts'

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accountsMigration,
}
