import { signInWithGoogle } from '@deck/contract/accounts'
import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin'
import type { AuthProvider, BrandedButtonProps } from '../services/auth-provider.ts'

function GoogleButton({ onPress }: BrandedButtonProps) {
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} style={{ width: '100%' }} onPress={onPress} />
}

/** `webClientId` becomes the audience of the ID token. */
export function createGoogleAuthProvider(clientIds: { webClientId: string; iosClientId?: string }): AuthProvider {
  return {
    name: 'Google',
    BrandedButton: GoogleButton,
    async signIn(api) {
      GoogleSignin.configure(clientIds)
      await GoogleSignin.hasPlayServices()
      const response = await GoogleSignin.signIn()
      if (response.type === 'cancelled') return null
      // The app has its own session. Keeping Google's would skip the account picker next time.
      await GoogleSignin.signOut()
      const { idToken } = response.data
      if (!idToken) throw new Error('Google returned no idToken: webClientId must be a client of type Web')
      return api.call(signInWithGoogle, { body: { idToken } })
    },
  }
}
