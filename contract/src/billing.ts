import { z } from 'zod'
import { profileSchema } from './accounts.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

export const billingRefusals = {
  store_not_supported: { status: 400, message: 'This server has no verifier for the store' },
  purchase_already_claimed: { status: 409, message: 'The purchase belongs to another account' },
  purchase_invalid: { status: 422, message: 'The store did not confirm the purchase' },
} satisfies RefusalDefinitions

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
