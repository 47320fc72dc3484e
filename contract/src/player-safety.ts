import { z } from 'zod'
import { idParamsSchema, singleLineTextSchema } from './common.ts'
import { defineEndpoint } from './endpoint.ts'
import { traderSchema } from './trades.ts'

export const REPORT_REASONS = ['offensive_name', 'no_show', 'scam', 'other'] as const
export type ReportReason = (typeof REPORT_REASONS)[number]
export const MAX_REPORT_COMMENT_LENGTH = 500

const playerReportSchema = z.object({
  playerId: z.uuid(),
  reason: z.enum(REPORT_REASONS),
  comment: singleLineTextSchema.trim().max(MAX_REPORT_COMMENT_LENGTH).default(''),
})
export type PlayerReport = z.infer<typeof playerReportSchema>

export const createReport = defineEndpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Reports a player to the operator',
  access: 'player',
  body: playerReportSchema,
  reply: z.object({}),
})

export const listBlocks = defineEndpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'Returns the players whom the caller has blocked',
  access: 'player',
  reply: z.object({ players: z.array(traderSchema.pick({ id: true, displayName: true, avatarId: true })) }),
})

export const createBlock = defineEndpoint({
  method: 'PUT',
  path: '/blocks/:id',
  summary: 'Hides the caller and a player from each other, and cancels their open proposals',
  access: 'player',
  params: idParamsSchema,
  reply: z.object({}),
})

export const deleteBlock = defineEndpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: "Removes the caller's block of a player",
  access: 'player',
  params: idParamsSchema,
  reply: z.object({}),
})
