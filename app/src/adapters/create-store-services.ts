import { APP_STORE, GOOGLE_PLAY } from '@deck/contract/billing'
import { Platform } from 'react-native'
import type { AuthProvider } from '../services/auth-provider.ts'
import type { Services } from '../services/services.ts'
import { appleAuthProvider } from './apple-auth-provider.tsx'
import { createGoogleAds } from './google-ads.ts'
import { createGoogleAuthProvider } from './google-auth-provider.tsx'
import { createStoreBilling } from './store-billing.ts'

const isIos = Platform.OS === 'ios'

function createAuthProviders(): AuthProvider[] {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
  const providers: AuthProvider[] = []
  if (isIos && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true') providers.push(appleAuthProvider)
  if (webClientId && (iosClientId || !isIos)) providers.push(createGoogleAuthProvider({ webClientId, iosClientId }))
  return providers
}

/** Creates the adapter of each service that had settings for this platform when the app was bundled. */
export function createStoreServices(): Pick<Services, 'authProviders' | 'billing' | 'ads'> {
  const hasBilling = process.env.EXPO_PUBLIC_BILLING_STORES?.includes(isIos ? APP_STORE : GOOGLE_PLAY)
  const adUnitId = isIos ? process.env.EXPO_PUBLIC_ADMOB_IOS_UNIT_ID : process.env.EXPO_PUBLIC_ADMOB_ANDROID_UNIT_ID
  return {
    authProviders: createAuthProviders(),
    billing: hasBilling ? createStoreBilling() : undefined,
    ads: adUnitId ? createGoogleAds(adUnitId) : undefined,
  }
}
