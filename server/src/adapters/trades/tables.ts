import type { ReportReason } from '@deck/contract/player-safety'
import type { CardLanguage, Rarity } from '@deck/domain/cards'
import type { ListingKind } from '@deck/domain/trades'
import type { Generated } from 'kysely'
import type { ProposalRecord } from '../../features/trades/stores.ts'

export interface TradeTables {
  tradeRarities: { rarity: Rarity; isTradable: boolean; shinedustCost: number }
  tradeLockedSets: { setCode: string }
  traders: {
    userId: string
    completedCount: Generated<number>
    lastProposalActionAt: Generated<Date>
    matchesSeenAt: Generated<Date>
    matchesCheckedAt: Generated<Date>
    matchesNotifiedAt: Generated<Date>
  }
  tradeListings: {
    id: Generated<string>
    userId: string
    kind: ListingKind
    cardId: string
    language: CardLanguage
    quantity: number
    createdAt: Date
  }
  tradeProposals: Omit<ProposalRecord, 'id'> & { id: Generated<string>; isUnanswered: boolean }
  playerBlocks: { blockerId: string; blockedId: string }
  playerReports: {
    id: Generated<string>
    reporterId: string | null
    reportedId: string
    reportedName: string
    reason: ReportReason
    comment: Generated<string>
    createdAt: Date
    resolvedAt: Date | null
  }
}
