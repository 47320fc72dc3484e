import { TIERS, type Meta } from '@deck/domain/meta'
import { z } from 'zod'
import { cardIdSchema, deckEntrySchema, energyTypeSchema, timestampSchema } from './common.ts'
import { defineEndpoint } from './endpoint.ts'

const percentageSchema = z.number().min(0).max(100)

const archetypeSchema = z.object({
  id: z.guid(),
  name: z.string(),
  tier: z.enum(TIERS),
  winRate: percentageSchema,
  range: z.tuple([percentageSchema, percentageSchema]),
  matchCount: z.int(),
  priorWinRate: percentageSchema,
  share: percentageSchema,
  trend: z.object({ previousShare: percentageSchema, recentShare: percentageSchema }).nullable(),
  wins: z.int(),
  losses: z.int(),
  ties: z.int(),
  decklist: z.array(deckEntrySchema),
  energyTypes: z.array(energyTypeSchema),
  keyCardIds: z.array(cardIdSchema),
  flexibleCards: z.array(z.object({ cardId: cardIdSchema, share: percentageSchema.nullable() })),
  strategy: z.string(),
  updatedAt: timestampSchema,
})

export const metaSchema = z.object({
  version: z.string(),
  formatName: z.string(),
  firstResultDate: z.iso.date(),
  lastResultDate: z.iso.date(),
  eventCount: z.int(),
  entryCount: z.int(),
  isEarly: z.boolean(),
  sourceName: z.string(),
  sourceUrl: z.string(),
  archetypes: z.array(archetypeSchema),
}) satisfies z.ZodType<Meta>

export const getMeta = defineEndpoint({
  method: 'GET',
  path: '/meta',
  summary: 'The tier list, with the dates and source of its results',
  access: 'public',
  reply: metaSchema,
})
