import type { Kysely } from 'kysely'
import type { AccountTables } from '../accounts/tables.ts'
import type { AnalysisTables } from '../analyses/tables.ts'
import type { BillingTables } from '../billing/tables.ts'
import type { ContentTables } from '../content/tables.ts'
import type { DeckTables } from '../decks/tables.ts'

export type Tables = AccountTables & AnalysisTables & BillingTables & ContentTables & DeckTables

/** Identifiers are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>
