import type { RefusalBody, RefusalCode } from '@deck/contract/refusals'

/** A failed API call. `status` is 0 and `code` is `unreachable` when no reply arrived. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly details: Record<string, unknown>

  constructor(status: number, { code, message, details = {} }: RefusalBody) {
    super(message)
    this.status = status
    this.code = code
    this.details = details
  }
}

export function hasRefusalCode(error: unknown, code: RefusalCode): error is ApiError {
  return error instanceof ApiError && error.code === code
}

/** Returns whether the same request may succeed later: no connection, a rate limit or a server failure. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500 || error.code === 'rate_limited')
}
