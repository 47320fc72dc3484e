import { z } from 'zod'
import { defineEndpoint } from './endpoint.ts'

const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[\x21-\x7e]{1,200}\]$/, 'Expected an Expo push token')

/** The data of a notification: the screen that a tap opens. */
export const pushTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('matches') }),
  z.object({ screen: z.literal('proposal'), proposalId: z.uuid() }),
])
export type PushTarget = z.infer<typeof pushTargetSchema>

export const registerPushDevice = defineEndpoint({
  method: 'PUT',
  path: '/push-devices',
  summary: "Sends the player's notifications to a device, in place of those of any earlier account",
  access: 'player',
  body: z.object({ token: pushTokenSchema, locale: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/) }),
  reply: z.object({}),
})

export const unregisterPushDevice = defineEndpoint({
  method: 'POST',
  path: '/push-devices/unregister',
  summary: 'Stops notifications to a device. The token is the credential, so that this works after sign-out',
  access: 'public',
  body: z.object({ token: pushTokenSchema }),
  reply: z.object({}),
})
