import type { TradeRules } from '@deck/domain/trades'
import { sql } from 'kysely'
import type { Clock } from '../../clock.ts'
import type { CatalogueSource } from '../../features/catalogue/catalogue-source.ts'
import type { TradeAdapters, TradeStores } from '../../features/trades/stores.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { createRevisionCache } from '../content/content-cache.ts'
import type { Database } from '../database/schema.ts'
import { exportTradeData } from './export-trade-data.ts'
import { createListingStore } from './listing-store.ts'
import { createMatchIndex } from './match-index.ts'
import { createProposalStore } from './proposal-store.ts'
import { createSafetyStore } from './safety-store.ts'
import { createTraderStore } from './trader-store.ts'

function createTradeStores(db: Database, clock: Clock): TradeStores {
  return {
    traders: createTraderStore(db, clock),
    listings: createListingStore(db),
    proposals: createProposalStore(db),
    playerSafety: createSafetyStore(db),
  }
}

function readTradeRules(db: Database): Promise<TradeRules> {
  const shinedustCosts = sql<TradeRules['shinedustCosts']>`
    (SELECT coalesce(json_object_agg(rarity, shinedust_cost), '{}') FROM trade_rarities WHERE is_tradable)`
  const lockedSetCodes = sql<string[]>`ARRAY(SELECT set_code FROM trade_locked_sets)`
  return db
    .selectNoFrom([shinedustCosts.as('shinedustCosts'), lockedSetCodes.as('lockedSetCodes')])
    .executeTakeFirstOrThrow()
}

export function createTradeAdapters(db: Database, clock: Clock, { getCatalogue }: CatalogueSource): TradeAdapters {
  return {
    ...createTradeStores(db, clock),
    matchIndex: createMatchIndex(db),
    getTradeData: createRevisionCache(db, 'catalogue', async () => ({
      catalogue: await getCatalogue(),
      rules: await readTradeRules(db),
    })),
    exportTradeData: (userId) => exportTradeData(db, userId),

    runTradeTransaction: (userIds, operation) =>
      db.transaction().execute(async (transaction) => {
        const lockedIds = await lockUsers(transaction, userIds)
        const result = await operation(createTradeStores(transaction, clock))
        await sql`SELECT refresh_match_index(id) FROM unnest(${lockedIds}::uuid[]) AS id`.execute(transaction)
        return result
      }),
  }
}
