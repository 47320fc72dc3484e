import { createMemoryStorage } from './test-services.ts'

export const TEST_PROFILE = {
  id: '00000000-0000-4000-8000-00000000000a',
  email: 'robin@example.com',
  displayName: 'Robin',
  friendId: '0012345678901234',
  languages: ['en'],
  avatarId: 'novice',
  isPro: false,
  proExpiresAt: null,
  createdAt: '2027-01-08T12:00:00Z',
}

const serializeItem = (value) => JSON.stringify({ version: 1, value })

/** Returns the storage services of a device on which TEST_PROFILE is signed in. */
export function createSignedInStorage(profileOverrides = {}) {
  const credentials = { userId: TEST_PROFILE.id, accessToken: 'access-token', refreshToken: 'refresh-token' }
  return {
    secureStorage: createMemoryStorage({ session: serializeItem(credentials) }),
    deviceStorage: createMemoryStorage({ profile: serializeItem({ ...TEST_PROFILE, ...profileOverrides }) }),
  }
}
