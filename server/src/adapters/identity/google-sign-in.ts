import { z } from 'zod'
import type { Clock } from '../../clock.ts'
import type { GoogleSignIn } from '../../features/accounts/provider-sign-in.ts'
import { getVerifiedEmail, idTokenClaimsSchema } from './id-token-claims.ts'
import { createJwtVerifier } from './jwt-verifier.ts'

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs'
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com']

/** `hd` is the domain of a Google Workspace account. */
const claimsSchema = idTokenClaimsSchema.extend({ hd: z.string().optional() })

interface GoogleSignInOptions {
  keySetUrl: string
  clientIds: string[]
  clock: Clock
}

export function createGoogleSignIn({ keySetUrl, clientIds, clock }: GoogleSignInOptions): GoogleSignIn {
  const verifyJwt = createJwtVerifier({ keySetUrl, issuer: GOOGLE_ISSUERS, audience: clientIds, clock })
  return {
    async verifyIdToken(idToken) {
      const claims = await verifyJwt(idToken, claimsSchema)
      if (!claims) return null
      const email = getVerifiedEmail(claims)
      // Google verifies an address at another mail host only once, and it may have changed owner since.
      const isHostedByGoogle = claims.hd !== undefined || email?.endsWith('@gmail.com')
      return { provider: 'google', subject: claims.sub, verifiedEmail: isHostedByGoogle ? email : null }
    },
  }
}
