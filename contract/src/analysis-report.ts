import {
  GRADES,
  MIN_RECOMMENDATION_COUNT,
  RECOMMENDATION_KINDS,
  RECOMMENDATION_LIMIT,
  type AnalysisReport,
} from '@deck/domain/analyses'
import { COST_TYPES, POKEMON_TYPES } from '@deck/domain/cards'
import { z } from 'zod'
import { cardIdSchema, energyTypeSchema } from './common.ts'

const percentageSchema = z.number().min(0).max(100)
const percentageRangeSchema = z.tuple([percentageSchema, percentageSchema])
const pointsSchema = z.number().min(-100).max(100)

export const findingSchema = z.object({
  code: z.string(),
  parameters: z.record(
    z.string(),
    z.union([
      z.number(),
      z.string(),
      z.object({ cardIds: z.array(cardIdSchema) }),
      z.object({ types: z.array(z.enum(POKEMON_TYPES)) }),
    ]),
  ),
})

export const recommendationSchema = z.object({
  kind: z.enum(RECOMMENDATION_KINDS),
  changes: z.array(z.object({ remove: cardIdSchema, add: cardIdSchema })),
  energyTypes: z.array(energyTypeSchema).nullable(),
  gain: pointsSchema.nullable(),
  gainRange: z.tuple([pointsSchema, pointsSchema]).nullable(),
  reasons: z.array(findingSchema).min(1),
})

const matchupSchema = z.object({
  archetypeId: z.string(),
  name: z.string(),
  tier: z.enum(['S', 'A', 'B']),
  energyTypes: z.array(energyTypeSchema),
  winRate: percentageSchema,
  range: percentageRangeSchema,
  summary: findingSchema,
})

export const analysisReportSchema = z.object({
  score: z.int().min(0).max(100),
  grade: z.enum(GRADES),
  winRate: percentageSchema,
  range: percentageRangeSchema,
  basis: z.object({
    matchCount: z.int().min(0),
    nearestArchetype: z.object({ id: z.string(), name: z.string(), sharedCardCount: z.int().min(0) }).nullable(),
    summary: findingSchema,
  }),
  synergies: z.array(findingSchema),
  weaknesses: z.array(findingSchema),
  recommendations: z.array(recommendationSchema).min(MIN_RECOMMENDATION_COUNT).max(RECOMMENDATION_LIMIT.pro),
  matchups: z.array(matchupSchema),
  setup: z
    .object({
      cardId: cardIdSchema,
      attackName: z.string(),
      cost: z.array(z.enum(COST_TYPES)),
      readyByTurn: z.array(percentageSchema),
    })
    .nullable(),
  featuredCardIds: z.array(cardIdSchema).max(3),
  unsimulatedCardIds: z.array(cardIdSchema),
  gameCount: z.int().min(0),
  seed: z.int().min(0),
  engineVersion: z.string(),
  dataVersion: z.string(),
}) satisfies z.ZodType<AnalysisReport>
