import ky from 'ky'
import { z } from 'zod'
import {
  detailsSchema,
  pairingSchema,
  RateLimitError,
  standingSchema,
  tournamentPageSchema,
  UnusableResponseError,
  type TournamentApi,
} from '../../features/tournaments/tournament-api.ts'
import { QUOTA_WINDOW_SECONDS, type RequestQuota } from './request-quota.ts'

const PAGE_SIZE = 500
const REQUEST_TIMEOUT_MS = 30_000
const MAX_PAUSE_SECONDS = 24 * 60 * 60
const TOO_MANY_REQUESTS = 429

/** Reads a parameter of `RateLimit: "50-in-5min"; r=49; t=300`: the remaining requests, or the seconds to the reset. */
function readRateLimitParameter(headers: Headers, name: 'r' | 't'): number | undefined {
  const value = new RegExp(`;\\s*${name}=(\\d+)`).exec(headers.get('ratelimit') ?? '')?.[1]
  return value === undefined ? undefined : Number(value)
}

function getPauseSeconds(headers: Headers): number {
  const seconds = Number(headers.get('retry-after')) || readRateLimitParameter(headers, 't') || QUOTA_WINDOW_SECONDS
  return Math.min(seconds, MAX_PAUSE_SECONDS)
}

export function createLimitlessApi(apiUrl: string, accessKey: string | undefined, quota: RequestQuota): TournamentApi {
  const client = ky.create({
    prefixUrl: apiUrl,
    headers: accessKey ? { 'x-access-key': accessKey } : {},
    // A redirect would carry the access key to another address.
    redirect: 'error',
    // Every request must pass through `quota`.
    retry: 0,
    throwHttpErrors: false,
    timeout: false,
  })

  async function fetchJson<Body>(path: string, schema: z.ZodType<Body>): Promise<Body> {
    await quota.reserveRequest()
    // Unlike ky's `timeout`, the signal also covers the body.
    const response = await client.get(path, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch((error) => {
      throw new Error(`GET ${path} failed: ${error.cause?.message ?? error.message}`, { cause: error })
    })
    const { status, headers } = response
    const bodyText = await response.text()

    if (status === TOO_MANY_REQUESTS) throw new RateLimitError(await quota.pauseRequests(getPauseSeconds(headers)))
    if (readRateLimitParameter(headers, 'r') === 0) await quota.pauseRequests(getPauseSeconds(headers))
    if (status >= 500) throw new Error(`GET ${path} returned status ${status}`)
    if (!response.ok) throw new UnusableResponseError(`GET ${path} returned status ${status}`)

    const body = schema.safeParse(JSON.parse(bodyText))
    if (body.success) return body.data
    throw new UnusableResponseError(`GET ${path}: ${z.prettifyError({ issues: body.error.issues.slice(0, 1) })}`)
  }

  return {
    listTournaments: (page) =>
      fetchJson(`tournaments?game=POCKET&limit=${PAGE_SIZE}&page=${page}`, tournamentPageSchema),
    getDetails: (id) => fetchJson(`tournaments/${id}/details`, detailsSchema),
    getStandings: (id) => fetchJson(`tournaments/${id}/standings`, standingSchema.array()),
    getPairings: (id) => fetchJson(`tournaments/${id}/pairings`, pairingSchema.array()),
  }
}
