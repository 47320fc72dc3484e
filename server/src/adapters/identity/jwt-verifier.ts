import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose'
import type { z } from 'zod'
import type { Clock } from '../../clock.ts'
import { Refusal } from '../../http/refusal.ts'

const CLOCK_TOLERANCE_SECONDS = 30

interface JwtVerifierOptions {
  keySetUrl: string
  issuer: string | string[]
  audience: string | string[]
  clock: Clock
}

/**
 * Returns a function that resolves to a token's claims, or to null when its signature, issuer, audience, expiry or
 * claims are invalid. It throws a `provider_unavailable` Refusal when the key set cannot be downloaded.
 */
export function createJwtVerifier({ keySetUrl, issuer, audience, clock }: JwtVerifierOptions) {
  const getRemoteKey = createRemoteJWKSet(new URL(keySetUrl))
  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      const isTokenError = error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys
      throw isTokenError ? error : new Refusal('provider_unavailable', { cause: error })
    })
  const options = { issuer, audience, algorithms: ['RS256'], clockTolerance: CLOCK_TOLERANCE_SECONDS }

  return async <Claims>(token: string, claimsSchema: z.ZodType<Claims>): Promise<Claims | null> => {
    try {
      const { payload } = await jwtVerify(token, getKey, { ...options, currentDate: clock.now() })
      return claimsSchema.safeParse(payload).data ?? null
    } catch (error) {
      if (error instanceof errors.JOSEError) return null
      throw error
    }
  }
}
