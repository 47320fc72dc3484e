import { createHash } from 'node:crypto'
import { memoize } from 'es-toolkit'
import { CompiledQuery, sql } from 'kysely'
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { RateLimit, RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Database } from './schema.ts'

/** Bounds the length of `key` and keeps e-mail and IP addresses out of the table. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url')
}

/** At least 1, because a block of 0 seconds never expires. */
function getRetryAfterSeconds({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / 1000))
}

/** Deletes the counters of `key` under every limit. */
export async function deleteRateLimitCounters(db: Database, key: string): Promise<void> {
  await sql`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ${hashKey(key)}`.execute(db)
}

export function createRateLimiter(db: Database): RateLimiter {
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) => db.executeQuery(CompiledQuery.raw(text, values)),
  }
  const getSharedCounter = memoize(
    ({ name, maxCount, windowSeconds }: RateLimit) =>
      new RateLimiterPostgres({
        storeClient,
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      }),
  )
  const getLocalCounter = memoize(
    ({ maxCount, windowSeconds }: RateLimit) => new RateLimiterMemory({ points: maxCount, duration: windowSeconds }),
  )

  async function consumeInBatches(limit: RateLimit, key: string, batchSize: number): Promise<void> {
    const localCounter = getLocalCounter(limit)
    const { consumedPoints } = await localCounter.consume(key)
    if (consumedPoints % batchSize !== 0) return
    try {
      await getSharedCounter(limit).consume(hashKey(key), batchSize)
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) await localCounter.block(key, getRetryAfterSeconds(rejection))
      throw rejection
    }
  }

  return {
    async consume(limit, key) {
      try {
        if (limit.batchSize) await consumeInBatches(limit, key, limit.batchSize)
        else await getSharedCounter(limit).consume(hashKey(key))
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection
        throw new Refusal('rate_limited', { retryAfterSeconds: getRetryAfterSeconds(rejection) })
      }
    },

    async refund(limit, key) {
      await getSharedCounter(limit).reward(hashKey(key))
    },

    async deleteExpiredCounters() {
      await sql`DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`.execute(db)
    },
  }
}
