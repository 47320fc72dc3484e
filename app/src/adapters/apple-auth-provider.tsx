import { createSignInNonce, signInWithApple } from '@deck/contract/accounts'
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication'
import type { AuthProvider, BrandedButtonProps } from '../services/auth-provider.ts'
import { radii, useTheme } from '../ui/index.ts'

const BUTTON_HEIGHT = 48

function AppleButton({ onPress }: BrandedButtonProps) {
  const { scheme } = useTheme()
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.control}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  )
}

/** Resolves to null when the player cancels. */
async function requestCredential(nonce: string) {
  try {
    // The real name is not requested, because players choose a display name.
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] })
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null
    throw error
  }
}

/** For iOS only. Every iOS version that the app supports has Sign in with Apple. */
export const appleAuthProvider: AuthProvider = {
  name: 'Apple',
  BrandedButton: AppleButton,
  async signIn(api) {
    const { nonce } = await api.call(createSignInNonce, {})
    const credential = await requestCredential(nonce)
    if (!credential) return null
    const { identityToken: idToken, authorizationCode } = credential
    if (!idToken || !authorizationCode) throw new Error('Apple returned no identityToken or authorizationCode')
    return api.call(signInWithApple, { body: { idToken, authorizationCode } })
  },
}
