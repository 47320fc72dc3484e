import type { NewProposal, Proposal, TradedCard } from '@deck/contract/trades'
import {
  countAvailableCopies,
  findTradeProblem,
  getExpiryTime,
  listAllowedActions,
  MAX_PENDING_PROPOSALS,
  STATE_AFTER_ACTION,
  type ProposalAction,
  type TradeData,
  type TradeSide,
} from '@deck/domain/trades'
import type { RateLimit } from '../../http/rate-limiter.ts'
import { Refusal } from '../../http/refusal.ts'
import { saveQuantity } from './listings.ts'
import { getPartyView, loadOwnProposal, presentProposal } from './read-proposals.ts'
import type { TraderRecord, TradeStores } from './stores.ts'
import { assertCanTrade, findOffer, loadCaller, presentTradedCard, type TradeDependencies } from './trade-context.ts'

/** Bounds the notifications that repeated proposing and cancelling can cause. */
const PROPOSAL_RATE_LIMIT: RateLimit = { name: 'proposals', maxCount: 100, windowSeconds: 3600 }

/** A player and the card that they give. */
interface Party {
  trader: TraderRecord
  card: TradedCard
}

function getTradeSide({ trader, card }: Party, recipient: Party): TradeSide {
  const availableCount = countAvailableCopies(findOffer(trader, card.listingId))
  return { ...card, availableCount, recipientLanguages: recipient.trader.languages }
}

function assertValidTrade(caller: Party, partner: Party, data: TradeData): void {
  assertCanTrade(caller.trader)
  if (!partner.trader.friendId) throw new Refusal('partner_unavailable')
  const problem = findTradeProblem([getTradeSide(caller, partner), getTradeSide(partner, caller)], data)
  if (problem) throw new Refusal(problem)
}

function getOfferingParty(trader: TraderRecord | undefined, listingId: string): Party {
  const offer = trader && findOffer(trader, listingId)
  if (!offer) throw new Refusal('listing_not_found')
  return { trader, card: presentTradedCard(offer) }
}

function loadBothTraders(stores: TradeStores, userId: string, partnerId: string) {
  return Promise.all([loadCaller(stores, userId), stores.traders.findTrader(partnerId)])
}

export async function proposeTrade(deps: TradeDependencies, userId: string, request: NewProposal): Promise<Proposal> {
  const [data, partnerId] = await Promise.all([
    deps.getTradeData(),
    deps.listings.findOwnerId(request.getListingId),
    deps.rateLimiter.consume(PROPOSAL_RATE_LIMIT, userId),
  ])
  if (!partnerId || partnerId === userId) throw new Refusal('listing_not_found')

  const record = await deps.runTradeTransaction([userId, partnerId], async (stores) => {
    const now = deps.clock.now()
    const [callerTrader, partnerTrader] = await loadBothTraders(stores, userId, partnerId)
    const sender = getOfferingParty(callerTrader, request.giveListingId)
    const recipient = getOfferingParty(partnerTrader, request.getListingId)
    if (sender.trader.blockedIds.includes(partnerId)) throw new Refusal('listing_not_found')
    const existing = await stores.proposals.findOpenProposal(userId, request, now)
    if (existing) return existing

    assertValidTrade(sender, recipient, data)
    const { pendingSentCount } = await stores.proposals.countProposals(userId, now)
    if (pendingSentCount >= MAX_PENDING_PROPOSALS) {
      throw new Refusal('proposal_limit_reached', { details: { limit: MAX_PENDING_PROPOSALS } })
    }

    await stores.traders.updateTrader(userId, { lastProposalActionAt: now })
    return stores.proposals.insertProposal({
      ...request,
      fromUserId: userId,
      toUserId: partnerId,
      giveCardId: sender.card.cardId,
      giveLanguage: sender.card.language,
      getCardId: recipient.card.cardId,
      getLanguage: recipient.card.language,
      state: 'pending',
      unreadRoles: ['recipient'],
      createdAt: now,
      updatedAt: now,
      expiresAt: getExpiryTime('pending', now),
    })
  })
  return presentProposal(deps, { userId, data }, record)
}

/** Removes one copy from the party's offer and from their want of `receivedCard`. */
async function recordCompletion(stores: TradeStores, { trader, card }: Party, receivedCard: TradedCard, now: Date) {
  const wants = trader.listings.filter(({ kind, cardId }) => kind === 'want' && cardId === receivedCard.cardId)
  const want = wants.find(({ language }) => language === receivedCard.language) ?? wants[0]
  for (const listing of [findOffer(trader, card.listingId), want]) {
    if (listing) await saveQuantity(stores, trader.id, { ...listing, quantity: listing.quantity - 1 }, now)
  }
  await stores.traders.incrementCompletedCount(trader.id)
}

export async function actOnProposal(
  deps: TradeDependencies,
  userId: string,
  { id, action }: { id: string; action: ProposalAction },
): Promise<Proposal> {
  const [data, unlockedProposal] = await Promise.all([deps.getTradeData(), loadOwnProposal(deps, userId, id)])
  const { role, partnerId, give, get } = getPartyView(unlockedProposal, userId)
  if (!partnerId) throw new Refusal('action_not_allowed')

  const record = await deps.runTradeTransaction([userId, partnerId], async (stores) => {
    const now = deps.clock.now()
    // The partner may have acted before the locks were acquired.
    const proposal = await loadOwnProposal(stores, userId, id)
    const [callerTrader, partnerTrader] = await loadBothTraders(stores, userId, partnerId)
    if (!partnerTrader || !listAllowedActions(proposal, role, now).includes(action)) {
      throw new Refusal('action_not_allowed')
    }
    const caller = { trader: callerTrader, card: give }
    const partner = { trader: partnerTrader, card: get }
    if (action === 'accept') assertValidTrade(caller, partner, data)

    const moved = await stores.proposals.moveProposal(proposal, {
      state: STATE_AFTER_ACTION[action],
      unreadRoles: [role === 'sender' ? 'recipient' : 'sender'],
      updatedAt: now,
      expiresAt: action === 'accept' ? getExpiryTime('accepted', now) : proposal.expiresAt,
    })
    // The expiry job takes no player's lock.
    if (!moved) throw new Refusal('action_not_allowed')

    if (action === 'complete') {
      await recordCompletion(stores, caller, partner.card, now)
      await recordCompletion(stores, partner, caller.card, now)
    }
    await stores.traders.updateTrader(userId, { lastProposalActionAt: now })
    return moved
  })
  return presentProposal(deps, { userId, data }, record)
}
