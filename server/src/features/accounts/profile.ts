import type { Profile, ProfileChanges } from '@deck/contract/accounts'
import { isProActive, isProAvatar, resolveAvatarId } from '@deck/domain/accounts'
import type { Clock } from '../../clock.ts'
import { Refusal } from '../../http/refusal.ts'
import { isDisplayNameAllowed } from '../moderation/name-filter.ts'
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
  { acceptsTerms, ...changes }: ProfileChanges,
): Promise<Profile> {
  const profile = await loadProfile(deps, userId)
  if (changes.avatarId && isProAvatar(changes.avatarId) && !profile.isPro) throw new Refusal('avatar_locked')
  if (changes.displayName && changes.displayName !== profile.displayName) {
    // The display name is the first content that other players see.
    if (profile.displayName === null && !acceptsTerms) throw new Refusal('terms_not_accepted')
    if (!isDisplayNameAllowed(changes.displayName)) throw new Refusal('display_name_not_allowed')
  }
  await deps.users.updateProfile(userId, { ...changes, termsAcceptedAt: acceptsTerms && deps.clock.now() })
  return loadProfile(deps, userId)
}
