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
  lastActiveAt: Date
  bannedAt: Date | null
  createdAt: Date
}

export interface UserStore {
  findUser(userId: string): Promise<User | undefined>
  findOrCreateUser(verifiedEmail: string, now: Date): Promise<User>
  updateProfile(userId: string, changes: ProfileChanges): Promise<void>
  recordActivity(userId: string, now: Date): Promise<void>
}
