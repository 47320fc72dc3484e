import { sql } from 'kysely'
import type { Logger } from 'pino'
import { createAccessTokens } from './adapters/accounts/access-tokens.ts'
import { isDatabaseOutage } from './adapters/database/outage.ts'
import type { Database } from './adapters/database/schema.ts'
import type { ServerDependencies } from './build-server.ts'
import type { Clock } from './clock.ts'
import type { JobDependencies } from './features/jobs.ts'

/** What differs between the production, development and test entry points. */
export interface ExternalServices {
  db: Database
  clock: Clock
  logger: Logger
  signingKey: string
}

export type Dependencies = ServerDependencies & JobDependencies

export function createDependencies({ db, signingKey, ...services }: ExternalServices): Dependencies {
  return {
    ...services,
    accessTokens: createAccessTokens(signingKey, services.clock),
    isOutage: isDatabaseOutage,
    async pingDatabase() {
      await sql`SELECT 1`.execute(db)
    },
  }
}
