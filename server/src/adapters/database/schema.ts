import type { Kysely } from 'kysely'
import type { AccountTables } from '../accounts/tables.ts'
import type { AnalysisTables } from '../analyses/tables.ts'
import type { BillingTables } from '../billing/tables.ts'
import type { CollectionTables } from '../collection/tables.ts'
import type { ContentTables } from '../content/tables.ts'
import type { DeckTables } from '../decks/tables.ts'
import type { NotificationTables } from '../notifications/tables.ts'
import type { TournamentTables } from '../tournaments/tables.ts'
import type { TradeTables } from '../trades/tables.ts'

export type Tables = AccountTables &
  AnalysisTables &
  BillingTables &
  ContentTables &
  CollectionTables &
  DeckTables &
  NotificationTables &
  TournamentTables &
  TradeTables

/** Identifiers are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>
