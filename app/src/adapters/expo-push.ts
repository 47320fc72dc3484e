import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '../i18n/i18n.ts'
import type { Push } from '../services/push.ts'

/** Android 13 shows its permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('trades:settings.push'),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

/** Returns undefined for a build without an EAS project, which cannot obtain a push token. */
export function createExpoPush(): Push | undefined {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId
  if (!projectId) return undefined

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    async requestPermission() {
      await createAndroidChannel()
      return (await Notifications.requestPermissionsAsync()).granted
    },

    async getToken() {
      if (!(await Notifications.getPermissionsAsync()).granted) return null
      await createAndroidChannel()
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return
        Notifications.clearLastNotificationResponse()
        listener(response.notification.request.content.data)
      }
      handleResponse(Notifications.getLastNotificationResponse())
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    },
  }
}
