import { MINUTE_MS } from '@deck/domain/time'
import type { Clock } from '../../clock.ts'
import { parseBearerToken } from '../../http/bearer-token.ts'
import type { RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import { REQUESTS_PER_PLAYER } from '../../http/request-limits.ts'
import type { Authenticator } from '../../http/router.ts'
import type { UserStore } from './user-store.ts'

/** `lastActiveAt` is written at most this often for each user. */
const ACTIVITY_WRITE_INTERVAL_MS = 5 * MINUTE_MS

export interface AccessTokens {
  issueToken(userId: string): Promise<string>
  /** Resolves to the user id, or null when `token` is forged, malformed or expired. */
  verifyToken(token: string): Promise<string | null>
}

export interface AuthenticatorDependencies {
  accessTokens: AccessTokens
  users: UserStore
  rateLimiter: RateLimiter
  clock: Clock
}

export function createAuthenticator({
  accessTokens,
  users,
  rateLimiter,
  clock,
}: AuthenticatorDependencies): Authenticator {
  return async (authorization) => {
    const token = parseBearerToken(authorization)
    const userId = token && (await accessTokens.verifyToken(token))
    if (!userId) throw new Refusal('unauthorized')
    await rateLimiter.consume(REQUESTS_PER_PLAYER, userId)

    const user = await users.findUserStatus(userId)
    if (!user) throw new Refusal('unauthorized')
    if (user.bannedAt) throw new Refusal('account_banned')

    const now = clock.now()
    if (now.getTime() - user.lastActiveAt.getTime() >= ACTIVITY_WRITE_INTERVAL_MS)
      await users.recordActivity(userId, now)
    return userId
  }
}
