import { MINUTE_MS } from '@deck/domain/time'
import { createSigner, createVerifier, TokenError } from 'fast-jwt'
import type { Clock } from '../../clock.ts'
import type { AccessTokens } from '../../features/accounts/authenticate.ts'
import type { RefreshTokens } from '../../features/accounts/sessions.ts'

const ISSUER = 'card-deck-analysis'
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS

/**
 * `audience` keeps one kind of token from being accepted as the other. Every request verifies a token, so this uses
 * fast-jwt, which is synchronous, rather than jose, which dispatches each signature to a thread.
 */
function createJwtCodec<Claims extends object>(audience: 'access' | 'refresh', key: string, clock: Clock) {
  const signToken = createSigner({ key, algorithm: 'HS256', iss: ISSUER, aud: audience, noTimestamp: true })
  const verifyToken = createVerifier({
    key,
    algorithms: ['HS256'],
    allowedIss: ISSUER,
    allowedAud: audience,
    requiredClaims: ['iss', 'aud', 'exp'],
    // `exp` is compared with `clock` below.
    ignoreExpiration: true,
  })
  return {
    signClaims: async (claims: Claims, expiresAt: Date) =>
      signToken({ ...claims, exp: Math.floor(expiresAt.getTime() / 1000) }),

    async verifyClaims(token: string): Promise<Claims | null> {
      try {
        const claims: Claims & { exp: number } = verifyToken(token)
        return claims.exp * 1000 > clock.now().getTime() ? claims : null
      } catch (error) {
        if (error instanceof TokenError) return null
        throw error
      }
    },
  }
}

export function createAccessTokens(signingKey: string, clock: Clock): AccessTokens {
  const { signClaims, verifyClaims } = createJwtCodec<{ sub: string }>('access', signingKey, clock)
  return {
    issueToken: (userId) => signClaims({ sub: userId }, new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS)),
    verifyToken: async (token) => (await verifyClaims(token))?.sub ?? null,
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
