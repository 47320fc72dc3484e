import { accountsMigration } from './001-accounts.ts'
import { decksMigration } from './004-decks.ts'

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accountsMigration,
  '004-decks': decksMigration,
}
