import { createContext, use } from 'react'
import type { Ads } from './ads.ts'
import type { AuthProvider } from './auth-provider.ts'
import type { Billing } from './billing.ts'
import type { Camera } from './camera.ts'
import type { Clipboard } from './clipboard.ts'
import type { Documents } from './documents.ts'
import type { Pictures } from './pictures.ts'
import type { Push } from './push.ts'
import type { ShareSheet } from './share-sheet.ts'
import type { KeyValueStorage } from './storage.ts'

/** The platform adapters that an entry point passes to `<App>`. */
export interface Services {
  apiUrl: string
  deviceStorage: KeyValueStorage
  /** Holds the session tokens. */
  secureStorage: KeyValueStorage
  /** For large values: Android cannot read a value above 2 MB from `deviceStorage`. */
  fileStorage: KeyValueStorage
  shareSheet: ShareSheet
  camera: Camera
  pictures: Pictures
  clipboard: Clipboard
  documents: Documents
  /** Opens the app's page in the system settings, where the player grants permissions. */
  openSystemSettings(): Promise<void>
  authProviders?: AuthProvider[]
  /** Without it, Pro cannot be bought on this device. */
  billing?: Billing
  /** Without it, analyses run without an ad. */
  ads?: Ads
  /** Without it, push notifications are not offered. */
  push?: Push
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices must be called inside <App>')
  return services
}
