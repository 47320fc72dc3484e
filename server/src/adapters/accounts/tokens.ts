import { MINUTE_MS } from '@deck/domain/time'
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose'
import { LRUCache } from 'lru-cache'
import type { Clock } from '../../clock.ts'
import type { AccessTokens } from '../../features/accounts/authenticate.ts'
import type { RefreshTokens } from '../../features/accounts/sessions.ts'

const ISSUER = 'card-deck-analysis'
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS
const MAX_CACHED_TOKEN_COUNT = 10_000

/** `audience` keeps one kind of token from being accepted as the other. */
function createJwtCodec<Claims extends JWTPayload>(audience: 'access' | 'refresh', signingKey: string, clock: Clock) {
  // Given bytes, jose would import the key again for every token.
  const key = crypto.subtle.importKey('raw', Buffer.from(signingKey), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ])
  return {
    signClaims: async (claims: Claims, expiresAt: Date) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(ISSUER)
        .setAudience(audience)
        .setExpirationTime(expiresAt)
        .sign(await key),

    async verifyClaims(token: string): Promise<(Claims & { exp: number }) | null> {
      try {
        const options = {
          algorithms: ['HS256'],
          issuer: ISSUER,
          audience,
          requiredClaims: ['exp'],
          currentDate: clock.now(),
        }
        return (await jwtVerify<Claims & { exp: number }>(token, await key, options)).payload
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    },
  }
}

export function createAccessTokens(signingKey: string, clock: Clock): AccessTokens {
  const { signClaims, verifyClaims } = createJwtCodec<{ sub: string }>('access', signingKey, clock)
  // A player sends the same token with every request, so its signature is checked once.
  const verifiedClaims = new LRUCache<string, { sub: string; exp: number }>({ max: MAX_CACHED_TOKEN_COUNT })
  return {
    issueToken: (userId) => signClaims({ sub: userId }, new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS)),
    async verifyToken(token) {
      const claims = verifiedClaims.get(token) ?? (await verifyClaims(token))
      if (!claims || claims.exp * 1000 <= clock.now().getTime()) return null
      verifiedClaims.set(token, claims)
      return claims.sub
    },
  }
}

export function createRefreshTokens(signingKey: string, clock: Clock): RefreshTokens {
  const { signClaims, verifyClaims } = createJwtCodec<{ userId: string; sessionId: string; generation: number }>(
    'refresh',
    signingKey,
    clock,
  )
  return {
    issueToken: ({ id, userId, generation, expiresAt }) => signClaims({ userId, sessionId: id, generation }, expiresAt),
    verifyToken: verifyClaims,
  }
}
