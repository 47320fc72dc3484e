import { MAX_DECK_NAME_LENGTH, MAX_DECKS_PER_USER } from '@deck/domain/decks'
import { z } from 'zod'
import { deckListSchema, idParamsSchema, singleLineTextSchema, timestampSchema } from './common.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

const MAX_REVISION = 2 ** 31 - 1

/** Each account has one counter, which every change to any of its decks increments. 0 precedes the first change. */
const revisionSchema = z.int().min(0).max(MAX_REVISION)
const revisionParameterSchema = z.coerce.number<number>().int().min(0).max(MAX_REVISION)

const hasNoDuplicates = (values: string[]) => new Set(values).size === values.length

/** Drafts are allowed, so the deck rules are not checked. */
export const deckContentSchema = z.object({
  name: singleLineTextSchema.trim().min(1).max(MAX_DECK_NAME_LENGTH),
  cards: deckListSchema.shape.cards.refine(
    (entries) => hasNoDuplicates(entries.map((entry) => entry.cardId)),
    'Each cardId may appear only once',
  ),
  energyTypes: deckListSchema.shape.energyTypes.refine(hasNoDuplicates, 'Each energy type may appear only once'),
})

export const deckSchema = deckContentSchema.extend({
  id: z.uuid(),
  revision: revisionSchema,
  updatedAt: timestampSchema,
})
export type ServerDeck = z.infer<typeof deckSchema>

const deckChangesSchema = z.object({
  decks: z.array(deckSchema),
  deletedIds: z.array(z.uuid()),
  revision: revisionSchema.describe('The `afterRevision` of the next request'),
})
export type DeckChanges = z.infer<typeof deckChangesSchema>

const changeReceiptSchema = z.object({ revision: revisionSchema })

/** The `details` of a `deck_conflict` refusal: the server's deck, or null if it was deleted. */
export const deckConflictSchema = z.object({ deck: deckSchema.nullable() })

export const listDecks = defineEndpoint({
  method: 'GET',
  path: '/decks',
  summary: "Lists the player's decks and deletions, or only those after a revision",
  access: 'player',
  query: z.object({ afterRevision: revisionParameterSchema.default(0) }),
  reply: deckChangesSchema,
})

export const putDeck = defineEndpoint({
  method: 'PUT',
  path: '/decks/:id',
  summary: 'Creates or replaces a deck under an id that the device generated',
  access: 'player',
  params: idParamsSchema,
  body: deckContentSchema.extend({
    baseRevision: revisionSchema.default(0).describe('The revision that was edited, or 0 for a new deck'),
    mutationId: z.uuid().optional().describe('A retry with the same id gets the first reply and changes nothing'),
  }),
  reply: changeReceiptSchema,
})

export const deleteDeck = defineEndpoint({
  method: 'DELETE',
  path: '/decks/:id',
  summary: 'Deletes a deck unless it changed after `baseRevision`',
  access: 'player',
  params: idParamsSchema,
  query: z.object({ baseRevision: revisionParameterSchema }),
  reply: changeReceiptSchema,
})

export const deckRefusals = {
  deck_not_found: { status: 404, message: 'No such deck' },
  deck_conflict: { status: 409, message: 'The deck was changed or deleted after baseRevision' },
  deck_limit_reached: { status: 409, message: `An account holds at most ${MAX_DECKS_PER_USER} decks` },
} satisfies RefusalDefinitions
