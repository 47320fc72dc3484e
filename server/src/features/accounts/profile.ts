import type { Profile, ProfileChanges } from '@deck/contract/accounts'
import { isProActive, isProAvatar, resolveAvatarId } from '@deck/domain/accounts'
import type { Clock } from '../../clock.ts'
import { Refusal } from '../../http/refusal.ts'
import type { User, UserStore } from './user-store.ts'

export interface ProfileDependencies {
  users: UserStore
  clock: Clock
}

export function convertToProfile(user: User, now: Date): Profile {
  const isPro = isProActive(user.proExpiresAt, now)
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    friendId: user.friendId,
    languages: user.languages,
    avatarId: resolveAvatarId(user.avatarId, isPro),
    isPro,
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  }
}

export async function loadProfile({ users, clock }: ProfileDependencies, userId: string): Promise<Profile> {
  const user = await users.findUser(userId)
  if (!user) throw new Refusal('unauthorized')
  return convertToProfile(user, clock.now())
}

export async function changeProfile(
  deps: ProfileDependencies,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  if (changes.avatarId && isProAvatar(changes.avatarId)) {
    const { isPro } = await loadProfile(deps, userId)
    if (!isPro) throw new Refusal('avatar_locked')
  }
  await deps.users.updateProfile(userId, changes)
  return loadProfile(deps, userId)
}
