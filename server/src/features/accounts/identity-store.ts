import type { User } from './user-store.ts'

export type ProviderName = 'apple' | 'google'

export interface IdentityKey {
  provider: ProviderName
  /** The provider's permanent id for the person. */
  subject: string
}

export interface VerifiedIdentity extends IdentityKey {
  /** Null unless the provider guarantees that the person owns the address. */
  verifiedEmail: string | null
}

export interface IdentityStore {
  saveNonce(nonce: string, expiresAt: Date): Promise<void>
  /** Deletes the unexpired `nonce`, and resolves to whether it existed. */
  consumeNonce(nonce: string, now: Date): Promise<boolean>
  deleteExpiredNonces(now: Date): Promise<void>
  /**
   * Resolves to the user of `identity`. A new identity joins the user of its `verifiedEmail`, or a new user. An
   * undefined `refreshToken` keeps the stored one.
   */
  recordSignIn(identity: VerifiedIdentity & { refreshToken?: string }, now: Date): Promise<User>
  /**
   * Deletes the identity's refresh token and sessions, and resolves to its user id. Resolves to undefined, with nothing
   * changed, when the identity is unknown or has signed in after `revokedAt`.
   */
  revokeIdentity(key: IdentityKey, revokedAt: Date): Promise<string | undefined>
  countIdentities(userId: string): Promise<number>
  deleteIdentity(key: IdentityKey): Promise<void>
}
