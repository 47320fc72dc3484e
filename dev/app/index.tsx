import '@expo/metro-runtime'
import { App } from '@deck/app/App.tsx'
import type { Services } from '@deck/app/services/services.ts'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'

const services: Services = {
  apiUrl: `${window.location.origin}/api`,
  deviceStorage: AsyncStorage,
  // A browser has no keychain.
  secureStorage: AsyncStorage,
}

registerRootComponent(() => <App services={services} />)
