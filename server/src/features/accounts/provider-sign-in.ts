import type { AppleCredential, SignInReply } from '@deck/contract/accounts'
import { SIGN_IN_LIFETIME_MINUTES } from '@deck/domain/accounts'
import { MINUTE_MS } from '@deck/domain/time'
import { Refusal } from '../../http/refusal.ts'
import type { AccountDataStore } from './account-data.ts'
import type { IdentityStore, VerifiedIdentity } from './identity-store.ts'
import { createRandomToken } from './random-token.ts'
import { startSession, type SessionDependencies } from './sessions.ts'

/** Addresses of Hide My Email, which stop forwarding when the Apple Account is deleted. */
const APPLE_RELAY_SUFFIX = '@privaterelay.appleid.com'

export interface AppleAccountEvent {
  type: 'consentRevoked' | 'accountDeleted' | 'other'
  subject: string
  occurredAt: Date
}

/** Each `verify` method resolves to null for a token that is forged, expired or issued to another app. */
export interface AppleSignIn {
  verifyIdToken(idToken: string): Promise<(VerifiedIdentity & { nonce: string }) | null>
  verifyNotification(signedPayload: string): Promise<AppleAccountEvent | null>
  /** Resolves to undefined when Apple is unreachable or does not confirm that the code belongs to `subject`. */
  fetchRefreshToken(authorizationCode: string, subject: string): Promise<string | undefined>
  revokeRefreshToken(refreshToken: string): Promise<void>
}

export interface GoogleSignIn {
  /** Resolves to null for a token that is forged, expired or issued to another app. */
  verifyIdToken(idToken: string): Promise<VerifiedIdentity | null>
}

export interface ProviderSignInDependencies extends SessionDependencies {
  appleSignIn?: AppleSignIn
  googleSignIn?: GoogleSignIn
  identities: IdentityStore
  accountData: AccountDataStore
}

export async function issueNonce({ identities, clock }: ProviderSignInDependencies): Promise<string> {
  const nonce = createRandomToken()
  await identities.saveNonce(nonce, new Date(clock.now().getTime() + SIGN_IN_LIFETIME_MINUTES * MINUTE_MS))
  return nonce
}

export async function redeemAppleCredential(
  deps: ProviderSignInDependencies,
  { idToken, authorizationCode }: AppleCredential,
): Promise<SignInReply> {
  const { appleSignIn, identities, clock } = deps
  if (!appleSignIn) throw new Refusal('provider_not_supported')
  const identity = await appleSignIn.verifyIdToken(idToken)
  const isNonceValid = identity !== null && (await identities.consumeNonce(identity.nonce, clock.now()))
  if (!isNonceValid) throw new Refusal('identity_token_invalid')

  const refreshToken = await appleSignIn.fetchRefreshToken(authorizationCode, identity.subject)
  return startSession(deps, await identities.recordSignIn({ ...identity, refreshToken }, clock.now()), 'apple')
}

export async function redeemGoogleIdToken(deps: ProviderSignInDependencies, idToken: string): Promise<SignInReply> {
  if (!deps.googleSignIn) throw new Refusal('provider_not_supported')
  const identity = await deps.googleSignIn.verifyIdToken(idToken)
  if (!identity) throw new Refusal('identity_token_invalid')
  return startSession(deps, await deps.identities.recordSignIn(identity, deps.clock.now()), 'google')
}

async function canSignInWithoutApple({ users, identities }: ProviderSignInDependencies, userId: string) {
  const email = (await users.findUser(userId))?.email
  if (email && !email.endsWith(APPLE_RELAY_SUFFIX)) return true
  return (await identities.countIdentities(userId)) > 1
}

/** Ignores an event older than the identity's last sign-in, so a late or repeated notification is harmless. */
export async function handleAppleNotification(deps: ProviderSignInDependencies, signedPayload: string): Promise<void> {
  if (!deps.appleSignIn) throw new Refusal('provider_not_supported')
  const event = await deps.appleSignIn.verifyNotification(signedPayload)
  if (!event) throw new Refusal('identity_token_invalid')
  if (event.type === 'other') return

  const key = { provider: 'apple', subject: event.subject } as const
  const userId = await deps.identities.revokeIdentity(key, event.occurredAt)
  if (!userId || event.type === 'consentRevoked') return
  if (await canSignInWithoutApple(deps, userId)) await deps.identities.deleteIdentity(key)
  else await deps.accountData.deleteAccount(userId)
}
