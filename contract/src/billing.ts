import { z } from 'zod'
import { profileSchema } from './accounts.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

export const billingRefusals = {
  store_not_supported: { status: 400, message: 'This server has no verifier for the store' },
  purchase_already_claimed: { status: 409, message: 'The purchase belongs to another account' },
  purchase_invalid: { status: 422, message: 'The store did not confirm the purchase' },
  notification_invalid: { status: 401, message: 'The notification was not sent by the store for this app' },
  store_unavailable: { status: 503, message: 'The store could not be reached' },
} satisfies RefusalDefinitions

export const APP_STORE = 'app-store'
export const GOOGLE_PLAY = 'google-play'
/** The id of the monthly subscription in both stores. */
export const PRO_PRODUCT_ID = 'pro_monthly'

const purchaseSchema = z.object({ store: z.string().max(32), purchaseToken: z.string().min(1).max(32_768) })
export type Purchase = z.infer<typeof purchaseSchema>

export const verifySubscription = defineEndpoint({
  method: 'POST',
  path: '/subscriptions/verify',
  summary: "Verifies a purchase with its store and updates the caller's Pro status",
  access: 'player',
  body: purchaseSchema,
  reply: profileSchema,
})

export const receiveStoreNotification = defineEndpoint({
  method: 'POST',
  path: '/subscriptions/notifications/:store',
  summary: "Receives App Store Server Notifications V2 and Google Play's real-time developer notifications",
  access: 'public',
  params: purchaseSchema.pick({ store: true }),
  body: z.looseObject({}),
  reply: z.object({}),
})
