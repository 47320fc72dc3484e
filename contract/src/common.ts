import { ENERGY_TYPES } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import { z } from 'zod'

/** Above the deck size, so that a draft imported with surplus cards can be stored. */
const MAX_DECK_ENTRIES = 3 * DECK_SIZE

export const idParamsSchema = z.object({ id: z.uuid() })
export const timestampSchema = z.iso.datetime()
export const cardIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,12}-\d{3,4}$/, 'Expected a card id such as A1-036')
export const energyTypeSchema = z.enum(ENERGY_TYPES)

/** One line of user text. PostgreSQL rejects NUL and unpaired surrogates. */
export const singleLineTextSchema = z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Control characters are not allowed')

export const deckEntrySchema = z.object({ cardId: cardIdSchema, count: z.int().min(1).max(DECK_SIZE) })

export const deckListSchema = z.object({
  cards: z.array(deckEntrySchema).max(MAX_DECK_ENTRIES),
  energyTypes: z.array(energyTypeSchema).max(ENERGY_TYPES.length),
})
