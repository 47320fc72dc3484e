export const FREE_AVATAR_IDS = ['novice', 'moss', 'tide', 'clay'] as const
export const PRO_AVATAR_IDS = ['ember', 'void', 'storm', 'prism'] as const
export const AVATAR_IDS = [...FREE_AVATAR_IDS, ...PRO_AVATAR_IDS] as const
export type AvatarId = (typeof AVATAR_IDS)[number]

const DEFAULT_AVATAR_ID: AvatarId = 'novice'

export function isProAvatar(avatarId: string): boolean {
  return PRO_AVATAR_IDS.some((id) => id === avatarId)
}

/** Returns the avatar to display: `storedAvatarId`, or the default when it is unknown or locked. */
export function resolveAvatarId(storedAvatarId: string, isPro: boolean): AvatarId {
  const unlockedIds = isPro ? AVATAR_IDS : FREE_AVATAR_IDS
  return unlockedIds.find((id) => id === storedAvatarId) ?? DEFAULT_AVATAR_ID
}
