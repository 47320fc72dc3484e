import type { Clock } from '../../clock.ts'
import type { Database } from '../database/schema.ts'
import { createAccountDataStore } from './account-data-store.ts'
import { createIdentityStore } from './identity-store.ts'
import { createReviewLinkStore } from './review-link-store.ts'
import { createSessionStore } from './session-store.ts'
import { createSignInChallengeStore } from './sign-in-challenge-store.ts'
import { createAccessTokens, createRefreshTokens } from './tokens.ts'
import { createUserStore } from './user-store.ts'

export function createAccountAdapters(db: Database, signingKey: string, clock: Clock) {
  return {
    users: createUserStore(db),
    accountData: createAccountDataStore(db),
    identities: createIdentityStore(db),
    reviewLinks: createReviewLinkStore(db),
    sessions: createSessionStore(db),
    signInChallenges: createSignInChallengeStore(db, signingKey),
    accessTokens: createAccessTokens(signingKey, clock),
    refreshTokens: createRefreshTokens(signingKey, clock),
  }
}
