import { setTimeout } from 'node:timers/promises'
import { createCatalogueSource } from '@deck/server/adapters/catalogue/catalogue-store'
import { readMeta } from '@deck/server/adapters/meta/meta-store'
import { createTournamentAdapters } from '@deck/server/adapters/tournaments/create-tournament-adapters'
import { systemClock } from '@deck/server/clock'
import { feedSettingsSchema } from '@deck/server/features/tournaments/feed-settings'
import {
  MIN_PUBLISHED_MATCH_COUNT,
  refreshMeta,
  type RefreshDependencies,
  type RefreshReport,
} from '@deck/server/features/tournaments/refresh-meta'
import { RateLimitError } from '@deck/server/features/tournaments/tournament-api'
import { parseEnvironment } from '@deck/server/settings'
import { Command } from 'commander'
import { runWithGamePool } from '../run-with-game-pool.ts'
import { runWithDatabase } from './run-with-database.ts'

const OUTCOME_MESSAGES: Record<RefreshReport['outcome'], string> = {
  published: 'Published.',
  unchanged: 'No new results.',
  too_few_results: `Not published: the current format has fewer than ${MIN_PUBLISHED_MATCH_COUNT} usable matches.`,
  older_than_bundled: 'Not published: the feed has no result newer than the bundled ones.',
}

async function refreshUntilComplete(deps: RefreshDependencies): Promise<RefreshReport> {
  try {
    return await refreshMeta(deps, { isForced: true })
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error
    console.error(`${error.message}. Waiting; Ctrl-C keeps the downloaded events.`)
    await setTimeout(error.resumeAt.getTime() - deps.clock.now().getTime())
    return refreshUntilComplete(deps)
  }
}

export const refreshMetaCommand = new Command('refresh-meta')
  .description('Download finished tournaments from LIMITLESS_API_URL, then rebuild the tier list and the evidence')
  .action(() =>
    runWithDatabase(async (db) => {
      const settings = parseEnvironment(feedSettingsSchema, process.env)
      const { tournamentApi, tournaments } = createTournamentAdapters(db, systemClock, settings)
      if (!tournamentApi) throw new Error('The feed is off: LIMITLESS_API_URL is not set')

      const deps = { ...createCatalogueSource(db), tournamentApi, tournaments, clock: systemClock, logger: console }
      const { outcome, warnings } = await runWithGamePool((gamePool) => refreshUntilComplete({ ...deps, gamePool }))
      const { formatName, archetypes, eventCount, firstResultDate, lastResultDate, isEarly } = await readMeta(db)
      for (const warning of warnings) console.error(`warning: ${warning}`)
      console.log(OUTCOME_MESSAGES[outcome])
      console.log(
        `${formatName}${isEarly ? ' (early)' : ''}: ${archetypes.length} archetypes from ${eventCount} events, ${firstResultDate} to ${lastResultDate}`,
      )
    }),
  )
