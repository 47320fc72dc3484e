import { REFUSALS, type RefusalCode } from '@deck/contract/refusals'

interface RefusalOptions {
  /** Replaces the code's default message. */
  message?: string
  details?: Record<string, unknown>
  /** Sent as the Retry-After header and in `details`. */
  retryAfterSeconds?: number
  /** Logged with a 5xx reply, and never sent. */
  cause?: unknown
}

/** An expected failure that the error handler sends to the client. */
export class Refusal extends Error {
  readonly code: RefusalCode
  readonly details?: Record<string, unknown>
  readonly retryAfterSeconds?: number

  constructor(code: RefusalCode, { message, details, retryAfterSeconds, cause }: RefusalOptions = {}) {
    super(message ?? REFUSALS[code].message, { cause })
    this.code = code
    this.details = retryAfterSeconds === undefined ? details : { ...details, retryAfterSeconds }
    this.retryAfterSeconds = retryAfterSeconds
  }
}
