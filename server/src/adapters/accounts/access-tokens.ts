import { errors, jwtVerify, SignJWT } from 'jose'
import type { Clock } from '../../clock.ts'
import type { AccessTokens } from '../../features/accounts/authenticate.ts'

const ISSUER = 'card-deck-analysis'
const LIFETIME_MS = 15 * 60_000

export function createAccessTokens(signingKey: string, clock: Clock): AccessTokens {
  const key = new TextEncoder().encode(signingKey)
  return {
    issueToken: (userId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuer(ISSUER)
        .setSubject(userId)
        .setExpirationTime(new Date(clock.now().getTime() + LIFETIME_MS))
        .sign(key),

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: ['HS256'],
          issuer: ISSUER,
          currentDate: clock.now(),
        })
        return payload.sub ?? null
      } catch (error) {
        if (error instanceof errors.JOSEError) return null
        throw error
      }
    },
  }
}
