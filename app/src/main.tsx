import '@expo/metro-runtime'
import './adapters/abort-signal-polyfill.ts'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { openSettings } from 'expo-linking'
import { camera } from './adapters/camera.tsx'
import { clipboard } from './adapters/clipboard.ts'
import { createStoreServices } from './adapters/create-store-services.ts'
import { documents } from './adapters/documents.ts'
import { createExpoPush } from './adapters/expo-push.ts'
import { fileStorage } from './adapters/file-storage.ts'
import { pictures } from './adapters/pictures.ts'
import { secureStorage } from './adapters/secure-storage.ts'
import { shareSheet } from './adapters/share-sheet.ts'
import { App } from './App.tsx'
import type { Services } from './services/services.ts'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is bundled")

const services: Services = {
  apiUrl: apiUrl.replace(/\/+$/, ''),
  deviceStorage: AsyncStorage,
  fileStorage,
  secureStorage,
  shareSheet,
  camera,
  pictures,
  clipboard,
  documents,
  push: createExpoPush(),
  openSystemSettings: openSettings,
  ...createStoreServices(),
}

registerRootComponent(() => <App services={services} />)
