import { accountsMigration } from './001-accounts.ts'
import { catalogueMigration } from './002-catalogue.ts'
import { metaMigration } from './003-meta.ts'
import { decksMigration } from './004-decks.ts'
import { analysesMigration } from './005-analyses.ts'
import { collectionMigration } from './006-collection.ts'
import { tradesMigration } from './007-trades.ts'
import { tournamentsMigration } from './008-tournaments.ts'
import { workerHeartbeatsMigration } from './009-worker-heartbeats.ts'

/** SQL by migration name, applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-catalogue': catalogueMigration,
  '003-meta': metaMigration,
  '004-decks': decksMigration,
  '005-analyses': analysesMigration,
  '006-collection': collectionMigration,
  '007-trades': tradesMigration,
  '008-tournaments': tournamentsMigration,
  '009-worker-heartbeats': workerHeartbeatsMigration,
}
