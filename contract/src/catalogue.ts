import {
  CARD_LANGUAGES,
  COST_TYPES,
  POKEMON_TYPES,
  RARITIES,
  STAGES,
  TRAINER_KINDS,
  type CatalogueData,
} from '@deck/domain/cards'
import { z } from 'zod'
import { cardIdSchema } from './common.ts'
import { defineEndpoint } from './endpoint.ts'

const pokemonTypeSchema = z.enum(POKEMON_TYPES)

const effectSchema = z.object({
  script: z.string().nullable(),
  parameters: z.record(z.string(), z.union([z.number(), z.string(), z.array(z.string())])),
  description: z.string().nullable(),
})

const attackSchema = z.object({
  name: z.string(),
  cost: z.array(z.enum(COST_TYPES)),
  damage: z.int(),
  modifier: z.enum(['+', 'x']).nullable(),
  effect: effectSchema.nullable(),
})

const cardSchema = z.object({
  id: cardIdSchema,
  name: z.string(),
  names: z.partialRecord(z.enum(CARD_LANGUAGES), z.string()),
  type: z.enum(['pokemon', 'trainer']),
  trainerKind: z.enum(TRAINER_KINDS).nullable(),
  energyType: pokemonTypeSchema.nullable(),
  secondEnergyType: pokemonTypeSchema.nullable(),
  stage: z.enum(STAGES).nullable(),
  evolvesFrom: z.string().nullable(),
  hp: z.int().nullable(),
  weakness: pokemonTypeSchema.nullable(),
  retreat: z.int().nullable(),
  isEx: z.boolean(),
  isMega: z.boolean(),
  tags: z.array(z.string()),
  attacks: z.array(attackSchema),
  ability: z.object({ name: z.string(), effect: effectSchema }).nullable(),
  effect: effectSchema.nullable(),
  deckBuilderNr: z.int(),
})

const printingSchema = z.object({
  id: cardIdSchema,
  baseId: cardIdSchema,
  setCode: z.string(),
  number: z.int(),
  rarity: z.enum(RARITIES),
  packs: z.array(z.string()),
})

const expansionSchema = z.object({
  code: z.string(),
  name: z.string(),
  releasedAt: z.iso.date(),
  isPromo: z.boolean(),
  packs: z.array(z.string()),
})

export const catalogueSchema = z.object({
  version: z.string(),
  expansions: z.array(expansionSchema),
  cards: z.array(cardSchema),
  printings: z.array(printingSchema),
  imageUrlTemplate: z.string().optional(),
}) satisfies z.ZodType<CatalogueData>

export const getCatalogue = defineEndpoint({
  method: 'GET',
  path: '/catalogue',
  summary: 'Every expansion, playable card and printing',
  access: 'public',
  reply: catalogueSchema,
})
