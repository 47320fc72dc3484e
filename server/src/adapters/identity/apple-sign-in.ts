import type { KeyObject } from 'node:crypto'
import { MINUTE_MS } from '@deck/domain/time'
import { SignJWT } from 'jose'
import ky from 'ky'
import type { Logger } from 'pino'
import { z } from 'zod'
import type { Clock } from '../../clock.ts'
import type { AppleAccountEvent, AppleSignIn } from '../../features/accounts/provider-sign-in.ts'
import { jsonTextSchema } from '../../json-text-schema.ts'
import { getVerifiedEmail, idTokenClaimsSchema } from './id-token-claims.ts'
import { createJwtVerifier } from './jwt-verifier.ts'

export const APPLE_ID_URL = 'https://appleid.apple.com'

const REQUEST_TIMEOUT_MS = 5000
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS
/** A Unix time below this is in seconds: as milliseconds it would precede 1974. */
const MIN_MILLISECOND_TIMESTAMP = 1e11

// Apple's documentation and its observed notifications differ: in the name of the deletion event, in whether `events`
// is an object or JSON text, and in the unit of `event_time`.
const EVENT_TYPES: Record<string, AppleAccountEvent['type']> = {
  'consent-revoked': 'consentRevoked',
  'account-delete': 'accountDeleted',
  'account-deleted': 'accountDeleted',
}
const eventSchema = z.object({
  type: z.string(),
  sub: z.string(),
  event_time: z.number().transform((time) => new Date(time < MIN_MILLISECOND_TIMESTAMP ? time * 1000 : time)),
})
const notificationClaimsSchema = z.object({ events: z.union([eventSchema, jsonTextSchema.pipe(eventSchema)]) })

const signInClaimsSchema = idTokenClaimsSchema.extend({ nonce: z.hex() })
const tokenReplySchema = z.object({ refresh_token: z.string(), id_token: z.string() })

interface AppleSignInOptions {
  baseUrl: string
  bundleId: string
  teamId: string
  keyId: string
  privateKey: KeyObject
  clock: Clock
  logger: Logger
}

export function createAppleSignIn(options: AppleSignInOptions): AppleSignIn {
  const { baseUrl, bundleId, teamId, keyId, privateKey, clock, logger } = options
  const keySetUrl = `${baseUrl}/auth/keys`
  const verifyJwt = createJwtVerifier({ keySetUrl, issuer: APPLE_ID_URL, audience: bundleId, clock })

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ID_URL)
      .setIssuedAt(clock.now())
      .setExpirationTime(new Date(clock.now().getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey)
    const body = new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields })
    return ky.post(baseUrl + path, { body, timeout: REQUEST_TIMEOUT_MS })
  }

  return {
    async verifyIdToken(idToken) {
      const claims = await verifyJwt(idToken, signInClaimsSchema)
      if (!claims) return null
      return { provider: 'apple', subject: claims.sub, verifiedEmail: getVerifiedEmail(claims), nonce: claims.nonce }
    },

    async verifyNotification(signedPayload) {
      const claims = await verifyJwt(signedPayload, notificationClaimsSchema)
      if (!claims) return null
      const { type, sub: subject, event_time: occurredAt } = claims.events
      return { type: EVENT_TYPES[type] ?? 'other', subject, occurredAt }
    },

    async fetchRefreshToken(authorizationCode, subject) {
      try {
        const response = await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode })
        const tokens = tokenReplySchema.parse(await response.json())
        const claims = await verifyJwt(tokens.id_token, idTokenClaimsSchema)
        return claims?.sub === subject ? tokens.refresh_token : undefined
      } catch (error) {
        // The error object is not logged, because it contains the request with the client secret.
        logger.error({ reason: String(error) }, 'Apple did not issue a refresh token')
        return undefined
      }
    },

    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' })
    },
  }
}
