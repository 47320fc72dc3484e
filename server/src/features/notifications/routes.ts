import { registerPushDevice, unregisterPushDevice } from '@deck/contract/notifications'
import type { Router } from '../../http/router.ts'
import type { NotificationDependencies } from './send-notification.ts'

export function addNotificationRoutes(router: Router, { pushDevices, clock }: NotificationDependencies): void {
  router.addEndpoint(registerPushDevice, async ({ userId, body }) => {
    await pushDevices.saveDevice(userId, body, clock.now())
    return {}
  })
  router.addEndpoint(unregisterPushDevice, async ({ body }) => {
    await pushDevices.deleteDevice(body.token)
    return {}
  })
}
