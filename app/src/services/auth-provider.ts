import type { SignInReply } from '@deck/contract/accounts'
import type { Api } from './api.ts'

/** A one-tap way to sign in, offered beside e-mail. */
export interface AuthProvider {
  /** Shown on the button, as in "Continue with Google". */
  name: string
  /** Resolves to null when the player cancels. */
  signIn(api: Api): Promise<SignInReply | null>
}
