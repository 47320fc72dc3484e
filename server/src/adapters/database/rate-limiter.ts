import { createHash } from 'node:crypto'
import { CompiledQuery, sql } from 'kysely'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { RateLimit, RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import type { Database } from './schema.ts'

/** Bounds the length of `key` and keeps e-mail and IP addresses out of the table. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url')
}

/** Deletes the counters of `key` under every limit. */
export async function deleteRateLimitCounters(db: Database, key: string): Promise<void> {
  await sql`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ${hashKey(key)}`.execute(db)
}

export function createRateLimiter(db: Database): RateLimiter {
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) => db.executeQuery(CompiledQuery.raw(text, values)),
  }
  const createCounter = ({ name, maxCount, windowSeconds }: RateLimit) =>
    new RateLimiterPostgres({
      storeClient,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    })

  return {
    async consume(limit, key) {
      try {
        await createCounter(limit).consume(hashKey(key))
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection
        throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) })
      }
    },

    async refund(limit, key) {
      await createCounter(limit).reward(hashKey(key))
    },

    async deleteExpiredCounters() {
      await sql`DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`.execute(db)
    },
  }
}
