import { MAX_COLLECTION_ENTRIES, MAX_OWNED_COPIES } from '@deck/domain/collection'
import { z } from 'zod'
import { cardIdSchema } from './common.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

export const COLLECTION_BODY_LIMIT_BYTES = 512 * 1024

export const collectionSchema = z.record(cardIdSchema, z.int().min(0).max(MAX_OWNED_COPIES))

export const getCollection = defineEndpoint({
  method: 'GET',
  path: '/collection',
  summary: "Returns the player's owned copies by printing id",
  access: 'player',
  query: z.object({ knownRevision: z.coerce.number<number>().pipe(z.int32()).optional() }),
  reply: z.object({
    revision: z.int(),
    copies: collectionSchema.nullable().describe('Null when `revision` equals `knownRevision`'),
  }),
})

export const patchCollection = defineEndpoint({
  method: 'PATCH',
  path: '/collection',
  summary: 'Sets the owned copies of the given printings and keeps all others',
  access: 'player',
  body: z.object({ copies: collectionSchema }),
  bodyLimitBytes: COLLECTION_BODY_LIMIT_BYTES,
  reply: z.object({ revision: z.int() }),
})

export const collectionRefusals = {
  collection_limit_reached: { status: 409, message: `A collection holds at most ${MAX_COLLECTION_ENTRIES} printings` },
} satisfies RefusalDefinitions
