import type { SignInReply, TokenPair } from '@deck/contract/accounts'
import { DAY_MS } from '@deck/domain/time'
import type { Clock } from '../../clock.ts'
import type { RateLimit, RateLimiter } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import type { AccessTokens } from './authenticate.ts'
import type { ProviderName } from './identity-store.ts'
import { convertToProfile } from './profile.ts'
import type { User, UserStore } from './user-store.ts'

/** A session ends after this long without a refresh. */
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS
/** An app in constant use refreshes four times an hour. */
export const REFRESHES_PER_SESSION: RateLimit = { name: 'refresh-session', maxCount: 60, windowSeconds: 3600 }

export interface Session {
  id: string
  userId: string
  /** The number of times that the refresh token has been rotated. */
  generation: number
  expiresAt: Date
}

export interface RefreshClaims {
  userId: string
  sessionId: string
  generation: number
}

export interface RefreshTokens {
  issueToken(session: Session): Promise<string>
  /** Resolves to null when `token` is forged, malformed or expired. */
  verifyToken(token: string): Promise<RefreshClaims | null>
}

export interface SessionStore {
  createSession(userId: string, expiresAt: Date, provider?: ProviderName): Promise<Session>
  /**
   * Sets the session's generation to `claims.generation + 1`. Succeeds when it already has that value, and resolves to
   * undefined when it has a later one or does not exist.
   */
  rotateSession(claims: RefreshClaims, expiresAt: Date): Promise<Session | undefined>
  deleteSession(sessionId: string): Promise<void>
  deleteExpiredSessions(now: Date): Promise<void>
}

export interface SessionDependencies {
  users: UserStore
  sessions: SessionStore
  accessTokens: AccessTokens
  refreshTokens: RefreshTokens
  rateLimiter: RateLimiter
  clock: Clock
}

function getSessionExpiry(clock: Clock): Date {
  return new Date(clock.now().getTime() + SESSION_IDLE_TIMEOUT_MS)
}

async function issueTokenPair(deps: SessionDependencies, session: Session): Promise<TokenPair> {
  return {
    accessToken: await deps.accessTokens.issueToken(session.userId),
    refreshToken: await deps.refreshTokens.issueToken(session),
  }
}

/** Signs in a `user` whose identity the caller has verified. `provider` is omitted for an e-mail sign-in. */
export async function startSession(
  deps: SessionDependencies,
  user: User,
  provider?: ProviderName,
): Promise<SignInReply> {
  if (user.bannedAt) throw new Refusal('account_banned')
  const session = await deps.sessions.createSession(user.id, getSessionExpiry(deps.clock), provider)
  return { ...(await issueTokenPair(deps, session)), profile: convertToProfile(user, deps.clock.now()) }
}

/**
 * A refresh token stays valid until its successor is used, which tolerates simultaneous requests and lost replies.
 * Any later use shows that the token was copied, and ends the session.
 */
export async function rotateTokens(deps: SessionDependencies, refreshToken: string): Promise<TokenPair> {
  const claims = await deps.refreshTokens.verifyToken(refreshToken)
  if (!claims) throw new Refusal('session_ended')
  const user = await deps.users.findUserStatus(claims.userId)
  if (!user) throw new Refusal('account_deleted')
  if (user.bannedAt) throw new Refusal('account_banned')

  const session = await deps.sessions.rotateSession(claims, getSessionExpiry(deps.clock))
  if (!session) {
    await deps.sessions.deleteSession(claims.sessionId)
    throw new Refusal('session_ended')
  }
  // After the reuse check, so that a copied token cannot disable that check by exhausting the limit.
  await deps.rateLimiter.consume(REFRESHES_PER_SESSION, session.id)
  return issueTokenPair(deps, session)
}

export async function endSession(deps: SessionDependencies, refreshToken: string): Promise<void> {
  const claims = await deps.refreshTokens.verifyToken(refreshToken)
  if (claims) await deps.sessions.deleteSession(claims.sessionId)
}
