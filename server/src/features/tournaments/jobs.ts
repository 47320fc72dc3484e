import type { Logger } from 'pino'
import type { Job } from '../../jobs/job.ts'
import { refreshMeta, type RefreshDependencies } from './refresh-meta.ts'
import { RateLimitError, type TournamentApi } from './tournament-api.ts'

export interface FeedDependencies extends Omit<RefreshDependencies, 'tournamentApi' | 'gamePool'> {
  /** Null while the feed is off. */
  tournamentApi: TournamentApi | null
  logger: Logger
}

export function createFeedJobs(deps: FeedDependencies, gamePool: RefreshDependencies['gamePool']): Job[] {
  const { tournamentApi, logger } = deps
  if (!tournamentApi) return []
  return [
    {
      name: 'refresh_meta',
      schedule: '*/10 * * * *',
      async run() {
        try {
          const { outcome, warnings } = await refreshMeta({ ...deps, tournamentApi, gamePool })
          for (const warning of warnings) logger.warn(warning)
          if (outcome === 'published') logger.info('Published a new tier list')
        } catch (error) {
          if (!(error instanceof RateLimitError)) throw error
          logger.info({ resumeAt: error.resumeAt }, 'Request quota exhausted. The next run resumes the download')
        }
      },
    },
  ]
}
