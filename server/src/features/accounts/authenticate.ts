import { Refusal } from '../../http/refusal.ts'
import type { Authenticator } from '../../http/router.ts'

export interface AccessTokens {
  issueToken(userId: string): Promise<string>
  /** Resolves to the user id, or null when `token` is forged, malformed or expired. */
  verifyToken(token: string): Promise<string | null>
}

export interface AuthenticatorDependencies {
  accessTokens: AccessTokens
}

export function createAuthenticator({ accessTokens }: AuthenticatorDependencies): Authenticator {
  return async (authorization) => {
    const token = authorization?.match(/^Bearer (\S+)$/i)?.[1]
    const userId = token && (await accessTokens.verifyToken(token))
    if (!userId) throw new Refusal('unauthorized')
    return userId
  }
}
