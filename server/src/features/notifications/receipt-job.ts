import type { Job } from '../../jobs/job.ts'
import type { NotificationDependencies } from './send-notification.ts'

/** Apple and Google report an uninstalled app only in a later receipt, and require senders to stop. */
export function createPushReceiptJob({ pushDevices, pushSender }: NotificationDependencies): Job {
  return {
    name: 'check_push_receipts',
    schedule: '41 * * * *',
    async run() {
      if (!pushSender) return
      const devices = await pushDevices.listUncheckedReceipts()
      const unregisteredIds = new Set(await pushSender.listUnregistered(devices.map(({ receiptId }) => receiptId)))
      for (const { token, receiptId } of devices) {
        if (unregisteredIds.has(receiptId)) await pushDevices.deleteDevice(token)
        else await pushDevices.setReceiptId(token, null)
      }
    },
  }
}
