import type { PlayerReport } from '@deck/contract/player-safety'
import type { Listing, NewListing, NewProposal, ProposalFilter, TradedCard, TradeSummary } from '@deck/contract/trades'
import type { CardLanguage } from '@deck/domain/cards'
import type { ProposalRole, ProposalTiming, TradeData } from '@deck/domain/trades'

export interface TraderProfile {
  id: string
  displayName: string | null
  avatarId: string
  proExpiresAt: Date | null
  languages: CardLanguage[]
  lastActiveAt: Date
  completedCount: number
}

export interface TraderContact extends TraderProfile {
  friendId: string | null
}

export type ListingRecord = Omit<Listing, 'active'>

export interface TraderRecord extends TraderContact {
  /** Newest first. */
  listings: ListingRecord[]
  /** The players whom this one has blocked or is blocked by. */
  blockedIds: string[]
  matchesSeenAt: Date
  matchesNotifiedAt: Date
}

export interface TraderStore {
  /** Resolves to undefined for a deleted or banned player. */
  findTrader(userId: string): Promise<TraderRecord | undefined>
  /** Omits the players who are banned, or hidden from `viewerId` by a block. */
  listVisibleContacts(viewerId: string, userIds: string[]): Promise<TraderContact[]>
  updateTrader(
    userId: string,
    times: Partial<Record<'matchesSeenAt' | 'matchesNotifiedAt' | 'lastProposalActionAt', Date>>,
  ): Promise<void>
  incrementCompletedCount(userId: string): Promise<void>
  /** Marks as checked, and resolves to, the players with a push device whose matches were checked longest ago. */
  claimMatchChecks(options: { now: Date; notifiedBefore: Date; limit: number }): Promise<string[]>
}

export interface ListingStore {
  findOwnerId(listingId: string): Promise<string | undefined>
  /** Inserts `listing`, or sets the quantity of its duplicate. Resolves to the id. */
  saveListing(userId: string, listing: NewListing, now: Date): Promise<string>
  deleteListing(listingId: string): Promise<void>
}

/** `give` and `get` are from the sender's side. The id of a deleted account is null. */
export interface ProposalRecord extends NewProposal, ProposalTiming {
  id: string
  fromUserId: string | null
  toUserId: string | null
  giveCardId: string
  giveLanguage: CardLanguage
  getCardId: string
  getLanguage: CardLanguage
  unreadRoles: ProposalRole[]
  createdAt: Date
}

export interface ProposalCounts extends Pick<
  TradeSummary,
  'openProposalCount' | 'proposalAlertCount' | 'isHiddenFromMatches'
> {
  pendingSentCount: number
}

/** Every change of state enqueues `announce_proposal_change` for each role in `unreadRoles`. */
export interface ProposalStore {
  findProposal(id: string): Promise<ProposalRecord | undefined>
  /** Finds a proposal of either direction. */
  findOpenProposal(userId: string, listingIds: NewProposal, now: Date): Promise<ProposalRecord | undefined>
  listProposals(userId: string, filter: ProposalFilter & { limit: number }, now: Date): Promise<ProposalRecord[]>
  countProposals(userId: string, now: Date): Promise<ProposalCounts>
  insertProposal(proposal: Omit<ProposalRecord, 'id'>): Promise<ProposalRecord>
  /** Resolves to undefined when the stored state is no longer that of `proposal`. */
  moveProposal(
    proposal: ProposalRecord,
    changes: ProposalTiming & Pick<ProposalRecord, 'unreadRoles'>,
  ): Promise<ProposalRecord | undefined>
  markSeen(id: string, role: ProposalRole): Promise<void>
  cancelForListing(userId: string, listingId: string, now: Date): Promise<void>
  cancelWithPartner(userId: string, partnerId: string, now: Date): Promise<void>
  expireProposals(now: Date): Promise<void>
}

/** An offer's position in the order of matches, which is descending. */
export interface OfferRank {
  activeDate: string
  completedCount: number
  listingId: string
}

export interface OfferRecord extends TraderProfile, OfferRank, TradedCard {
  listedAt: Date
  giveListingId: string | null
}

export interface OfferScope {
  viewer: TraderRecord
  now: Date
}

export const MATCH_PAGE_SIZE = 20
/** The most offers that a search returns. The one beyond a page shows whether another page follows. */
export const OFFER_SEARCH_LIMIT = MATCH_PAGE_SIZE + 1

export interface OfferSearch extends OfferScope {
  printingIds: string[]
  /** The viewer's offers that could be given for each printing. */
  swaps: { printingId: string; offer: ListingRecord }[]
  /** Selects the offers whose owner wants one of `swaps`, or all the others. */
  isTwoWay: boolean
  after: OfferRank | undefined
}

export interface OfferingTrader extends TraderProfile {
  cardId: string
  playerCount: number
}

/** The offers of active, responsive players, in a viewer's languages. */
export interface MatchIndex {
  searchOffers(search: OfferSearch): Promise<OfferRecord[]>
  /** Resolves to the highest-ranked few players for each `cardId`. */
  listOfferingTraders(scope: OfferScope, printings: { cardId: string; printingId: string }[]): Promise<OfferingTrader[]>
}

export interface SafetyStore {
  listBlockedPlayers(userId: string): Promise<TraderProfile[]>
  insertBlock(blockerId: string, blockedId: string): Promise<void>
  deleteBlock(blockerId: string, blockedId: string): Promise<void>
  insertReport(reporterId: string, report: PlayerReport & { reportedName: string; createdAt: Date }): Promise<void>
}

export interface TradeStores {
  traders: TraderStore
  listings: ListingStore
  proposals: ProposalStore
  playerSafety: SafetyStore
}

export interface TradeAdapters extends TradeStores {
  matchIndex: MatchIndex
  getTradeData(): Promise<TradeData>
  /** Runs `operation` while no other trade transaction involves any of `userIds`, then re-indexes their offers. */
  runTradeTransaction<Result>(userIds: string[], operation: (stores: TradeStores) => Promise<Result>): Promise<Result>
  /** Resolves to the player's collection and trading data, without other players' contact details. */
  exportTradeData(userId: string): Promise<Record<string, unknown>>
}
