import { Expo, type ExpoClientOptions, type ExpoPushErrorReceipt } from 'expo-server-sdk'
import type { Logger } from 'pino'
import type { PushSender } from '../../features/notifications/push.ts'

export function createExpoPushSender(options: Partial<ExpoClientOptions>, logger: Logger): PushSender {
  const expo = new Expo(options)

  function isUnregistered({ details }: ExpoPushErrorReceipt): boolean {
    return details?.error === 'DeviceNotRegistered'
  }

  /** Omits the service's message, which contains the token. */
  function logFailure(failure: ExpoPushErrorReceipt): void {
    if (!isUnregistered(failure)) logger.warn({ code: failure.details?.error }, 'Push notification failed')
  }

  return {
    async sendMessage({ token, title, body, target }) {
      const [ticket] = await expo.sendPushNotificationsAsync([
        { to: token, title, body, data: target, sound: 'default', channelId: 'default' },
      ])
      if (ticket?.status !== 'error') return { receiptId: ticket?.id ?? null, isUnregistered: false }
      logFailure(ticket)
      return { receiptId: null, isUnregistered: isUnregistered(ticket) }
    },

    async listUnregistered(receiptIds) {
      const unregisteredIds: string[] = []
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        for (const [receiptId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          if (receipt.status === 'ok') continue
          logFailure(receipt)
          if (isUnregistered(receipt)) unregisteredIds.push(receiptId)
        }
      }
      return unregisteredIds
    },
  }
}
