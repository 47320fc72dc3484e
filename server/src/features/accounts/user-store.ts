import type { ProfileChanges } from '@deck/contract/accounts'
import type { CardLanguage } from '@deck/domain/cards'

export interface User {
  id: string
  email: string | null
  displayName: string | null
  friendId: string | null
  languages: CardLanguage[]
  avatarId: string
  proExpiresAt: Date | null
  termsAcceptedAt: Date | null
  lastActiveAt: Date
  bannedAt: Date | null
  createdAt: Date
}

export type UserStatus = Pick<User, 'bannedAt' | 'lastActiveAt'>

export type UserChanges = Omit<ProfileChanges, 'acceptsTerms'> & { termsAcceptedAt?: Date }

export interface UserStore {
  findUser(userId: string): Promise<User | undefined>
  /** A cheaper `findUser` for the check that precedes every request. */
  findUserStatus(userId: string): Promise<UserStatus | undefined>
  findUserByEmail(email: string): Promise<User | undefined>
  /** A null `verifiedEmail` always creates a user. */
  findOrCreateUser(verifiedEmail: string | null, now: Date): Promise<User>
  updateProfile(userId: string, changes: UserChanges): Promise<void>
  recordActivity(userId: string, now: Date): Promise<void>
}
