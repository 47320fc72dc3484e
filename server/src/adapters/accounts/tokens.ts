import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose'
import type { Clock } from '../../clock.ts'
import type { AccessTokens } from '../../features/accounts/authenticate.ts'
import type { RefreshTokens } from '../../features/accounts/sessions.ts'

const ISSUER = 'card-deck-analysis'
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000

/** `audience` keeps one kind of token from being accepted as the other. */
function createJwtCodec<Claims extends JWTPayload>(audience: 'access' | 'refresh', signingKey: string, clock: Clock) {
  const key = new TextEncoder().encode(signingKey)
  return {
    signClaims: (claims: Claims, expiresAt: Date) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(ISSUER)
        .setAudience(audience)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verifyClaims(token: string): Promise<Claims | null> {
      try {
        const options = { algorithms: ['HS256'], issuer: ISSUER, audience, currentDate: clock.now() }
        return (await jwtVerify<Claims>(token, key, options)).payload
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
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
