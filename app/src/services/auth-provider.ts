import type { SignInReply } from '@deck/contract/accounts'
import type { ComponentType } from 'react'
import type { Api } from './api.ts'

export interface BrandedButtonProps {
  onPress(): void
}

/** A one-tap way to sign in, offered beside e-mail. */
export interface AuthProvider {
  /** As in "Continue with Google". */
  name: string
  /** The button that the provider's brand rules require. */
  BrandedButton?: ComponentType<BrandedButtonProps>
  /** Resolves to null when the player cancels. */
  signIn(api: Api): Promise<SignInReply | null>
}
