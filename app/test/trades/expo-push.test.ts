import { expect, jest, test } from '@jest/globals'
import * as Notifications from 'expo-notifications'
import { createExpoPush } from '../../src/adapters/expo-push.ts'

jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project-id' } } } }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ type: 'expo', data: `ExponentPushToken[${projectId}]` }),
  getLastNotificationResponse: () => ({ notification: { request: { content: { data: { screen: 'matches' } } } } }),
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}))

test.each([
  [true, 'ExponentPushToken[project-id]'],
  [false, null],
])('with granted = %p, getToken resolves to %p', async (granted, expectedToken) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted })
  expect(await createExpoPush().getToken()).toBe(expectedToken)
})

test('the notification that launched the app reaches the listener', () => {
  const listener = jest.fn()
  createExpoPush().subscribeToTaps(listener)
  expect(listener).toHaveBeenCalledWith({ screen: 'matches' })
})
