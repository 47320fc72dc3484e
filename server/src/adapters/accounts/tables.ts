import type { CardLanguage } from '@deck/domain/cards'
import type { Generated } from 'kysely'

export interface AccountTables {
  users: {
    id: Generated<string>
    email: string | null
    displayName: string | null
    friendId: string | null
    languages: Generated<CardLanguage[]>
    avatarId: Generated<string>
    proExpiresAt: Date | null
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
  sessions: {
    id: Generated<string>
    userId: string
    generation: Generated<number>
    expiresAt: Date
  }
}
