import type { Clock } from '../../clock.ts'
import type { FeedSettings } from '../../features/tournaments/feed-settings.ts'
import type { TournamentApi } from '../../features/tournaments/tournament-api.ts'
import type { Database } from '../database/schema.ts'
import { createEvidenceSource } from './evidence-source.ts'
import { createLimitlessApi } from './limitless-api.ts'
import { createRequestQuota } from './request-quota.ts'
import { createTournamentStore } from './tournament-store.ts'

function createTournamentApi(db: Database, clock: Clock, settings?: FeedSettings): TournamentApi | null {
  if (!settings?.LIMITLESS_API_URL) return null
  const quota = createRequestQuota(db, clock, settings.LIMITLESS_REQUEST_LIMIT)
  return createLimitlessApi(settings.LIMITLESS_API_URL, settings.LIMITLESS_ACCESS_KEY, quota)
}

export function createTournamentAdapters(db: Database, clock: Clock, settings?: FeedSettings) {
  return {
    ...createEvidenceSource(db),
    tournaments: createTournamentStore(db),
    tournamentApi: createTournamentApi(db, clock, settings),
  }
}
