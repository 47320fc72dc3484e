export interface RateLimit {
  name: string
  maxCount: number
  windowSeconds: number
}

/** Counts requests across every server process. */
export interface RateLimiter {
  /** Counts one request of `key`. Throws a `rate_limited` Refusal when that exceeds `limit`. */
  consume(limit: RateLimit, key: string): Promise<void>
  /** Reverts one `consume` call. */
  refund(limit: RateLimit, key: string): Promise<void>
  deleteExpiredCounters(): Promise<void>
}
