export interface RateLimit {
  name: string
  maxCount: number
  windowSeconds: number
  /**
   * Each process counts in memory, and adds to the shared counter once per this many requests of a key. The limit can
   * then be exceeded by about one batch for each process.
   */
  batchSize?: number
}

/** Counts requests across every server process. */
export interface RateLimiter {
  /** Counts one request of `key`. Throws a `rate_limited` Refusal when that exceeds `limit`. */
  consume(limit: RateLimit, key: string): Promise<void>
  /** Reverts one `consume` call of a limit without `batchSize`. */
  refund(limit: RateLimit, key: string): Promise<void>
  deleteExpiredCounters(): Promise<void>
}
