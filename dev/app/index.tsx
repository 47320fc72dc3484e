import '@expo/metro-runtime'
import { camera } from '@deck/app/adapters/camera.tsx'
import { clipboard } from '@deck/app/adapters/clipboard.ts'
import { App } from '@deck/app/App.tsx'
import type { Services } from '@deck/app/services/services.ts'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { browserDocuments } from './src/browser-documents.ts'
import { browserPictures } from './src/browser-pictures.ts'
import { consolePush } from './src/console-push.ts'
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
  camera,
  pictures: browserPictures,
  clipboard,
  documents: browserDocuments,
  push: consolePush,
  openSystemSettings: async () => window.alert("Change this site's permissions from the browser's address bar."),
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
