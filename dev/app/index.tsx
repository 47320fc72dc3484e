import '@expo/metro-runtime'
import { App } from '@deck/app/App.tsx'
import type { Services } from '@deck/app/services/services.ts'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { downloadShareSheet } from './src/download-share-sheet.ts'
import { HouseAd, houseAds } from './src/HouseAd.tsx'
import { createProToggleBilling } from './src/pro-toggle-billing.ts'
import { testUserAuthProvider } from './src/test-user-auth-provider.ts'

const services: Services = {
  apiUrl: `${window.location.origin}/api`,
  deviceStorage: AsyncStorage,
  fileStorage: AsyncStorage,
  // A browser has no keychain.
  secureStorage: AsyncStorage,
  shareSheet: downloadShareSheet,
  authProviders: [testUserAuthProvider],
  billing: createProToggleBilling(AsyncStorage),
  ads: houseAds,
}

registerRootComponent(() => (
  <>
    <App services={services} />
    <HouseAd />
  </>
))
