import type { Clock } from '../../clock.ts'
import { RateLimitError } from '../../features/tournaments/tournament-api.ts'
import type { Database } from '../database/schema.ts'

export const QUOTA_WINDOW_SECONDS = 300

export interface RequestQuota {
  /** Counts one request, or throws `RateLimitError`. */
  reserveRequest(): Promise<void>
  /** Refuses requests for `seconds`, and returns the time at which they resume. */
  pauseRequests(seconds: number): Promise<Date>
}

function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + 1000 * seconds)
}

/** A sliding window shared by every process. A fixed window could straddle the API's and send twice the limit. */
export function createRequestQuota(db: Database, clock: Clock, requestLimit: number): RequestQuota {
  return {
    reserveRequest: () =>
      db.transaction().execute(async (transaction) => {
        const feed = await transaction.selectFrom('tournamentFeed').selectAll().forUpdate().executeTakeFirstOrThrow()
        const now = clock.now()
        if (feed.pausedUntil > now) throw new RateLimitError(feed.pausedUntil)

        const requestTimes = feed.requestTimes.filter((time) => addSeconds(time, QUOTA_WINDOW_SECONDS) > now)
        const lastRequestTime = requestTimes.at(-1) ?? now
        if (requestTimes.length >= requestLimit)
          throw new RateLimitError(addSeconds(lastRequestTime, QUOTA_WINDOW_SECONDS))
        await transaction
          .updateTable('tournamentFeed')
          .set({ requestTimes: [...requestTimes, now] })
          .execute()
      }),

    async pauseRequests(seconds) {
      const pausedUntil = addSeconds(clock.now(), seconds)
      await db.updateTable('tournamentFeed').set({ pausedUntil }).where('pausedUntil', '<', pausedUntil).execute()
      return pausedUntil
    },
  }
}
