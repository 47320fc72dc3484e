import type { AuthProvider } from '@deck/app/services/auth-provider.ts'
import { signInReplySchema } from '@deck/contract/accounts'
import { defineEndpoint } from '@deck/contract/endpoint'

const signInTestUser = defineEndpoint({
  method: 'POST',
  path: '/dev/sign-in',
  summary: 'Signs in the fixed test user. Only the development backend has this route.',
  access: 'public',
  reply: signInReplySchema,
})

export const testUserAuthProvider: AuthProvider = {
  name: 'test user',
  signIn: (api) => api.call(signInTestUser, {}),
}
