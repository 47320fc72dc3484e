import type { SignInReply } from '@deck/contract/accounts'
import { startSession, type SessionDependencies } from '@deck/server/features/accounts/sessions'

const TEST_USER_EMAIL = 'test-user@example.com'
const TEST_USER_PROFILE = { displayName: 'Test user', friendId: '0000111122223333' }

export async function signInTestUser(deps: SessionDependencies): Promise<SignInReply> {
  const user = await deps.users.findOrCreateUser(TEST_USER_EMAIL, deps.clock.now())
  if (user.displayName) return startSession(deps, user)
  await deps.users.updateProfile(user.id, TEST_USER_PROFILE)
  return startSession(deps, { ...user, ...TEST_USER_PROFILE })
}
