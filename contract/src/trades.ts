import { CARD_LANGUAGES, RARITIES } from '@deck/domain/cards'
import {
  LISTING_KINDS,
  MAX_LISTING_QUANTITY,
  MAX_LISTINGS,
  MAX_PENDING_PROPOSALS,
  PROPOSAL_ACTIONS,
  PROPOSAL_ROLES,
  PROPOSAL_STATES,
  TRADE_PROBLEMS,
} from '@deck/domain/trades'
import { z } from 'zod'
import { cardIdSchema, idParamsSchema, timestampSchema } from './common.ts'
import { defineEndpoint, type RefusalDefinitions } from './endpoint.ts'

/** Radar stops counting the players who offer a card at this number. */
export const MAX_RADAR_PLAYER_COUNT = 20
const MAX_RADAR_CARDS = 60

export const tradeRefusals = {
  friend_id_required: { status: 409, message: 'Trading requires a display name and a friend ID' },
  listing_not_found: { status: 404, message: 'No such listing' },
  listing_limit_reached: { status: 409, message: `A player has at most ${MAX_LISTINGS} listings` },
  quantity_limit_reached: { status: 409, message: `A listing holds at most ${MAX_LISTING_QUANTITY} copies` },
  copies_reserved: { status: 409, message: 'An accepted trade has reserved these copies' },
  card_not_tradable: { status: 422, message: 'The card cannot be traded' },
  rarity_mismatch: { status: 422, message: 'Both cards must have the same rarity' },
  language_not_accepted: { status: 422, message: "The card's language is not in its recipient's profile" },
  card_unavailable: { status: 409, message: 'A card has no unreserved copy left' },
  partner_unavailable: { status: 409, message: 'The partner has no friend ID' },
  proposal_not_found: { status: 404, message: 'No such proposal' },
  proposal_limit_reached: { status: 409, message: `A player has at most ${MAX_PENDING_PROPOSALS} pending proposals` },
  action_not_allowed: { status: 409, message: "The proposal's state does not allow this action" },
  player_not_found: { status: 404, message: 'No such player' },
} satisfies RefusalDefinitions

const languageSchema = z.enum(CARD_LANGUAGES)
const quantitySchema = z.int().min(1).max(MAX_LISTING_QUANTITY)

const newListingSchema = z.object({
  cardId: cardIdSchema.describe('The id of a printing'),
  kind: z.enum(LISTING_KINDS),
  language: languageSchema,
  quantity: quantitySchema,
})
export type NewListing = z.infer<typeof newListingSchema>

const listingSchema = newListingSchema.extend({
  id: z.uuid(),
  reservedCount: z.int(),
  active: z.boolean().describe("False while the card's rarity or expansion is not tradable"),
  createdAt: timestampSchema,
})
export type Listing = z.infer<typeof listingSchema>
const listingsReplySchema = z.object({ listings: z.array(listingSchema) })

/** All that one player can see of another before a proposal is accepted. */
export const traderSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  avatarId: z.string(),
  languages: z.array(languageSchema),
  lastActiveAt: timestampSchema,
  completedCount: z.int(),
})
export type Trader = z.infer<typeof traderSchema>

const tradedCardSchema = z.object({ listingId: z.uuid(), cardId: cardIdSchema, language: languageSchema })
export type TradedCard = z.infer<typeof tradedCardSchema>

const matchSchema = z.object({
  trader: traderSchema,
  get: tradedCardSchema,
  give: tradedCardSchema.nullable().describe("An offer of the caller's that the trader wants in return"),
  isNew: z.boolean(),
})
export type Match = z.infer<typeof matchSchema>

const matchCursorSchema = z.string().max(100).optional()
const matchPageSchema = z.object({ matches: z.array(matchSchema), nextCursor: z.string().nullable() })
export type MatchPage = z.infer<typeof matchPageSchema>

const radarCardSchema = z.object({
  cardId: cardIdSchema,
  playerCount: z.int().max(MAX_RADAR_PLAYER_COUNT),
  traders: z.array(traderSchema).describe('The first few of those players'),
})
export type RadarCard = z.infer<typeof radarCardSchema>

/** `give` and `get` are from the caller's side. */
const proposalSchema = z.object({
  id: z.uuid(),
  state: z.enum(PROPOSAL_STATES),
  role: z.enum(PROPOSAL_ROLES),
  partner: traderSchema.nullable().describe('Null after a block, a ban or the deletion of the account'),
  partnerFriendId: z.string().nullable().describe('Null unless the state is accepted or completed'),
  give: tradedCardSchema,
  get: tradedCardSchema,
  actions: z.array(z.enum(PROPOSAL_ACTIONS)),
  problem: z.enum(TRADE_PROBLEMS).nullable().describe('Set when a catalogue change has invalidated an open trade'),
  isUnread: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  expiresAt: timestampSchema,
})
export type Proposal = z.infer<typeof proposalSchema>

const newProposalSchema = z.object({ giveListingId: z.uuid().toLowerCase(), getListingId: z.uuid().toLowerCase() })
export type NewProposal = z.infer<typeof newProposalSchema>

const proposalFilterSchema = z.object({ status: z.enum(['open', 'past']).default('open'), cursor: z.uuid().optional() })
export type ProposalFilter = z.infer<typeof proposalFilterSchema>

const tradeSummarySchema = z.object({
  newMatchCount: z.int().describe('Within the first page of matches'),
  topMatches: z.array(matchSchema).describe('New ones first'),
  openProposalCount: z.int(),
  proposalAlertCount: z.int().describe('Proposals that have changed unseen or await an answer from the caller'),
  isHiddenFromMatches: z.boolean(),
})
export type TradeSummary = z.infer<typeof tradeSummarySchema>

export const getTradeRules = defineEndpoint({
  method: 'GET',
  path: '/trade-rules',
  summary: 'Returns the tradable rarities with their Shinedust costs, and the locked expansions',
  access: 'public',
  reply: z.object({ shinedustCosts: z.partialRecord(z.enum(RARITIES), z.int()), lockedSetCodes: z.array(z.string()) }),
})

export const listListings = defineEndpoint({
  method: 'GET',
  path: '/listings',
  summary: "Returns the player's offers and wants, newest first",
  access: 'player',
  reply: listingsReplySchema,
})

export const createListing = defineEndpoint({
  method: 'POST',
  path: '/listings',
  summary: 'Creates a listing, or adds its quantity to the one with the same card, kind and language',
  access: 'player',
  body: newListingSchema,
  reply: listingSchema,
})

export const ensureWants = defineEndpoint({
  method: 'PUT',
  path: '/listings/wants',
  summary: 'Ensures a want of at least the given quantity for every card, or changes nothing',
  access: 'player',
  body: z.object({ wants: z.array(newListingSchema.pick({ cardId: true, quantity: true })).max(MAX_LISTINGS) }),
  reply: listingsReplySchema,
})

export const updateListing = defineEndpoint({
  method: 'PATCH',
  path: '/listings/:id',
  summary: 'Sets the quantity of a listing',
  access: 'player',
  params: idParamsSchema,
  body: z.object({ quantity: quantitySchema }),
  reply: listingSchema,
})

export const deleteListing = defineEndpoint({
  method: 'DELETE',
  path: '/listings/:id',
  summary: 'Deletes a listing and cancels its pending proposals',
  access: 'player',
  params: idParamsSchema,
  reply: z.object({}),
})

export const listMatches = defineEndpoint({
  method: 'GET',
  path: '/matches',
  summary: "Returns one page of the offers that meet the player's wants, two-way matches first",
  access: 'player',
  query: z.object({ cursor: matchCursorSchema }),
  reply: matchPageSchema,
})

export const markMatchesSeen = defineEndpoint({
  method: 'POST',
  path: '/matches/seen',
  summary: 'Marks the current matches as no longer new',
  access: 'player',
  reply: z.object({}),
})

export const getTradeSummary = defineEndpoint({
  method: 'GET',
  path: '/trade-summary',
  summary: 'Returns the new matches and proposal changes for Home and the tab badge',
  access: 'player',
  reply: tradeSummarySchema,
})

export const getRadar = defineEndpoint({
  method: 'GET',
  path: '/radar',
  summary: 'Counts the players who offer any tradable printing of each card',
  access: 'player',
  query: z.object({
    cardIds: z
      .string()
      .describe('Comma-separated')
      .transform((text) => text.split(','))
      .pipe(z.array(cardIdSchema).max(MAX_RADAR_CARDS)),
  }),
  reply: z.object({ cards: z.array(radarCardSchema) }),
})

export const listCardOffers = defineEndpoint({
  method: 'GET',
  path: '/radar/:cardId',
  summary: 'Returns one page of the offers of any tradable printing of a card, cheapest first',
  access: 'player',
  params: z.object({ cardId: cardIdSchema }),
  query: z.object({ cursor: matchCursorSchema }),
  reply: matchPageSchema,
})

const offerDetailSchema = z.object({
  trader: traderSchema,
  get: tradedCardSchema,
  availableCount: z.int(),
  wantCardIds: z.array(cardIdSchema).describe("The trader's wants of the same rarity"),
})
export type OfferDetail = z.infer<typeof offerDetailSchema>

export const getOffer = defineEndpoint({
  method: 'GET',
  path: '/offers/:id',
  summary: "Returns another player's offer and what they want for it",
  access: 'player',
  params: idParamsSchema,
  reply: offerDetailSchema,
})

export const createProposal = defineEndpoint({
  method: 'POST',
  path: '/proposals',
  summary: 'Proposes a trade, or returns the open proposal for the same two listings',
  access: 'player',
  body: newProposalSchema,
  reply: proposalSchema,
})

export const listProposals = defineEndpoint({
  method: 'GET',
  path: '/proposals',
  summary: "Returns one page of the player's open or past proposals, newest first",
  access: 'player',
  query: proposalFilterSchema,
  reply: z.object({ proposals: z.array(proposalSchema), nextCursor: z.uuid().nullable() }),
})

export const getProposal = defineEndpoint({
  method: 'GET',
  path: '/proposals/:id',
  summary: 'Returns a proposal that the player sent or received',
  access: 'player',
  params: idParamsSchema,
  reply: proposalSchema,
})

export const updateProposal = defineEndpoint({
  method: 'PATCH',
  path: '/proposals/:id',
  summary: 'Accepts, declines, cancels or completes a proposal',
  access: 'player',
  params: idParamsSchema,
  body: z.object({ action: z.enum(PROPOSAL_ACTIONS) }),
  reply: proposalSchema,
})

export const markProposalSeen = defineEndpoint({
  method: 'POST',
  path: '/proposals/:id/seen',
  summary: "Clears a proposal's unread flag for the player",
  access: 'player',
  params: idParamsSchema,
  reply: z.object({}),
})
