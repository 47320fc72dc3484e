import type { Proposal, ProposalFilter } from '@deck/contract/trades'
import {
  findCardPairProblem,
  getCurrentState,
  isProposalOpen,
  listAllowedActions,
  type ProposalRole,
  type TradeData,
} from '@deck/domain/trades'
import { Refusal } from '../../http/refusal.ts'
import type { ProposalRecord, TradeStores } from './stores.ts'
import { presentTrader, type TradeDependencies } from './trade-context.ts'

const PAGE_SIZE = 20

interface ViewContext {
  userId: string
  data: TradeData
}

/** Returns `proposal` from the side of `userId`, who must be one of its parties. */
export function getPartyView(proposal: ProposalRecord, userId: string) {
  const senderCard = { listingId: proposal.giveListingId, cardId: proposal.giveCardId, language: proposal.giveLanguage }
  const recipientCard = { listingId: proposal.getListingId, cardId: proposal.getCardId, language: proposal.getLanguage }
  const role: ProposalRole = proposal.fromUserId === userId ? 'sender' : 'recipient'
  return role === 'sender'
    ? { role, partnerId: proposal.toUserId, give: senderCard, get: recipientCard }
    : { role, partnerId: proposal.fromUserId, give: recipientCard, get: senderCard }
}

export async function loadOwnProposal({ proposals }: TradeStores, userId: string, id: string): Promise<ProposalRecord> {
  const proposal = await proposals.findProposal(id)
  if (!proposal || ![proposal.fromUserId, proposal.toUserId].includes(userId)) throw new Refusal('proposal_not_found')
  return proposal
}

/** Loads the partners of `proposals`, and resolves to the function that presents any of them to `userId`. */
async function loadPresenter(deps: TradeDependencies, { userId, data }: ViewContext, proposals: ProposalRecord[]) {
  const now = deps.clock.now()
  const partnerIds = proposals.flatMap((proposal) => getPartyView(proposal, userId).partnerId ?? [])
  const partners = await deps.traders.listVisibleContacts(userId, partnerIds)

  return (proposal: ProposalRecord): Proposal => {
    const { role, partnerId, give, get } = getPartyView(proposal, userId)
    const partner = partners.find(({ id }) => id === partnerId)
    const state = getCurrentState(proposal, now)
    const isAgreed = state === 'accepted' || state === 'completed'
    return {
      id: proposal.id,
      state,
      role,
      give,
      get,
      partner: partner ? presentTrader(partner, now) : null,
      partnerFriendId: partner && isAgreed ? partner.friendId : null,
      actions: listAllowedActions(proposal, role, now),
      problem: isProposalOpen(state) ? findCardPairProblem(give.cardId, get.cardId, data) : null,
      isUnread: proposal.unreadRoles.includes(role),
      createdAt: proposal.createdAt.toISOString(),
      updatedAt: (state === 'expired' ? proposal.expiresAt : proposal.updatedAt).toISOString(),
      expiresAt: proposal.expiresAt.toISOString(),
    }
  }
}

export async function presentProposal(deps: TradeDependencies, context: ViewContext, proposal: ProposalRecord) {
  const presentRecord = await loadPresenter(deps, context, [proposal])
  return presentRecord(proposal)
}

export async function readProposal(deps: TradeDependencies, userId: string, id: string): Promise<Proposal> {
  const [data, record] = await Promise.all([deps.getTradeData(), loadOwnProposal(deps, userId, id)])
  return presentProposal(deps, { userId, data }, record)
}

export async function readProposals(deps: TradeDependencies, userId: string, filter: ProposalFilter) {
  const [data, records] = await Promise.all([
    deps.getTradeData(),
    deps.proposals.listProposals(userId, { ...filter, limit: PAGE_SIZE + 1 }, deps.clock.now()),
  ])
  const page = records.slice(0, PAGE_SIZE)
  const last = page.at(-1)
  return {
    proposals: page.map(await loadPresenter(deps, { userId, data }, page)),
    nextCursor: last && records.length > PAGE_SIZE ? last.id : null,
  }
}
