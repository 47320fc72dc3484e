import { expect, test } from '@jest/globals'
import { createPushRegistration } from '../../src/features/notifications/push-registration.ts'
import { createMemoryStorage } from '../support/test-services.ts'

const TOKEN = 'ExponentPushToken[device]'

function createDevice({ hasPermission = true } = {}) {
  const device = { serverTokens: new Set(), isOnline: true }
  const deviceStorage = createMemoryStorage()
  const push = { requestPermission: async () => hasPermission, getToken: async () => (hasPermission ? TOKEN : null) }
  const api = {
    async call({ method }, { body }) {
      if (!device.isOnline) throw new Error('Network request failed')
      if (method === 'PUT') device.serverTokens.add(body.token)
      else device.serverTokens.delete(body.token)
    },
  }
  const createRegistration = (isSignedIn) =>
    createPushRegistration({ api, push, deviceStorage, isSignedIn, locale: 'en' })
  return Object.assign(device, { signedIn: createRegistration(true), signedOut: createRegistration(false) })
}

test('a device is not registered before the player has been asked', async () => {
  expect(await createDevice().signedIn.syncRegistration()).toBe(false)
})

test('a denied permission leaves notifications off', async () => {
  expect(await createDevice({ hasPermission: false }).signedIn.setEnabled(true)).toBe(false)
})

test('the switch registers and unregisters the token', async () => {
  const device = createDevice()
  await device.signedIn.setEnabled(true)
  expect([...device.serverTokens]).toEqual([TOKEN])
  await device.signedIn.setEnabled(false)
  expect([...device.serverTokens]).toEqual([])
})

test('after an offline sign-out, the next sync unregisters the token', async () => {
  const device = createDevice()
  await device.signedIn.setEnabled(true)
  device.isOnline = false
  await expect(device.signedOut.syncRegistration()).rejects.toThrow()
  device.isOnline = true
  await device.signedOut.syncRegistration()
  expect([...device.serverTokens]).toEqual([])
})
