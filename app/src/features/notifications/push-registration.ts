import { registerPushDevice, unregisterPushDevice } from '@deck/contract/notifications'
import { z } from 'zod'
import type { Api } from '../../services/api.ts'
import type { Push } from '../../services/push.ts'
import type { KeyValueStorage } from '../../services/storage.ts'
import { createVersionedItem } from '../../services/versioned-storage.ts'

interface PushRegistrationOptions {
  api: Api
  push: Push
  deviceStorage: KeyValueStorage
  isSignedIn: boolean
  locale: string
}

export function createPushRegistration({ api, push, deviceStorage, isSignedIn, locale }: PushRegistrationOptions) {
  /** Empty until the player has been asked. */
  const isEnabledItem = createVersionedItem(deviceStorage, { key: 'is-push-enabled', version: 1, schema: z.boolean() })
  /** A token that the server may hold. It is kept until the server has confirmed its removal. */
  const tokenItem = createVersionedItem(deviceStorage, { key: 'push-token', version: 1, schema: z.string() })

  /** Resolves to whether this device now receives notifications. */
  async function syncRegistration(): Promise<boolean> {
    const token = isSignedIn && (await isEnabledItem.read()) ? await push.getToken() : null
    const registeredToken = await tokenItem.read()
    if (registeredToken && registeredToken !== token) {
      await api.call(unregisterPushDevice, { body: { token: registeredToken } })
      await tokenItem.remove()
    }
    if (!token) return false
    await tokenItem.write(token)
    await api.call(registerPushDevice, { body: { token, locale } })
    return true
  }

  async function setEnabled(isEnabled: boolean): Promise<boolean> {
    if (isEnabled) await push.requestPermission()
    await isEnabledItem.write(isEnabled)
    return syncRegistration()
  }

  return { syncRegistration, setEnabled, hasBeenAsked: async () => (await isEnabledItem.read()) !== null }
}
