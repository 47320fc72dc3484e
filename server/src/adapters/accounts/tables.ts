import type { CardLanguage } from '@deck/domain/cards'
import type { Generated } from 'kysely'
import type { ProviderName } from '../../features/accounts/identity-store.ts'

export interface AccountTables {
  users: {
    id: Generated<string>
    email: string | null
    displayName: string | null
    friendId: string | null
    languages: Generated<CardLanguage[]>
    avatarId: Generated<string>
    proExpiresAt: Date | null
    termsAcceptedAt: Date | null
    lastActiveAt: Date
    bannedAt: Date | null
    createdAt: Date
  }
  signInChallenges: {
    email: string
    codeHash: string
    linkTokenHash: string
    attemptCount: number
    createdAt: Date
    expiresAt: Date
  }
  signInNonces: { nonce: string; expiresAt: Date }
  reviewLinks: { tokenHash: string; email: string; expiresAt: Date }
  identities: {
    provider: ProviderName
    subject: string
    userId: string
    refreshToken: string | null
    signedInAt: Date
  }
  sessions: {
    id: Generated<string>
    userId: string
    provider: ProviderName | null
    generation: Generated<number>
    expiresAt: Date
  }
}
