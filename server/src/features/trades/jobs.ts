import { HOUR_MS } from '@deck/domain/time'
import { PROPOSAL_ROLES } from '@deck/domain/trades'
import { z } from 'zod'
import type { Job } from '../../jobs/job.ts'
import { sendNotification, type NotificationDependencies } from '../notifications/send-notification.ts'
import { readMatches } from './matches.ts'
import { presentProposal } from './read-proposals.ts'
import { type TradeDependencies } from './trade-context.ts'

const MATCH_CHECKS_PER_RUN = 1000
const MATCH_NOTIFICATION_INTERVAL_MS = 12 * HOUR_MS

export type TradeJobDependencies = TradeDependencies & NotificationDependencies

const proposalChangeSchema = z.object({ proposalId: z.uuid(), role: z.enum(PROPOSAL_ROLES) })

async function announceProposalChange(deps: TradeJobDependencies, payload: unknown): Promise<void> {
  const { proposalId, role } = proposalChangeSchema.parse(payload)
  const record = await deps.proposals.findProposal(proposalId)
  const userId = role === 'sender' ? record?.fromUserId : record?.toUserId
  if (!record || !userId) return

  // An expiry, ban or deletion changes a proposal without this player's lock, so their offers are re-indexed here.
  await deps.runTradeTransaction([userId], async () => {})

  const data = await deps.getTradeData()
  const { state, isUnread, partner, get } = await presentProposal(deps, { userId, data }, record)
  if (!isUnread) return
  await sendNotification(deps, userId, {
    kind: state,
    playerName: partner?.displayName,
    cardId: get.cardId,
    target: { screen: 'proposal', proposalId },
  })
}

/** Polls each player's matches, because one offer of a popular card can match tens of thousands of wants. */
async function announceNewMatches(deps: TradeJobDependencies): Promise<void> {
  if (!deps.pushSender) return
  const { traders, matchIndex } = deps
  const now = deps.clock.now()
  const data = await deps.getTradeData()
  const notifiedBefore = new Date(now.getTime() - MATCH_NOTIFICATION_INTERVAL_MS)

  for (const userId of await traders.claimMatchChecks({ now, notifiedBefore, limit: MATCH_CHECKS_PER_RUN })) {
    const trader = await traders.findTrader(userId)
    if (!trader) continue
    const matchesSeenAt = new Date(Math.max(trader.matchesSeenAt.getTime(), trader.matchesNotifiedAt.getTime()))
    const { matches } = await readMatches({ data, now, matchIndex, viewer: { ...trader, matchesSeenAt } })
    const match = matches.find(({ isNew }) => isNew)
    if (!match) continue
    await sendNotification(deps, userId, {
      kind: 'match',
      playerName: match.trader.displayName,
      cardId: match.get.cardId,
      target: { screen: 'matches' },
    })
    await traders.updateTrader(userId, { matchesNotifiedAt: now })
  }
}

export function createTradeJobs(deps: TradeJobDependencies): Job[] {
  return [
    { name: 'announce_proposal_change', run: (payload) => announceProposalChange(deps, payload) },
    { name: 'announce_new_matches', schedule: '* * * * *', run: () => announceNewMatches(deps) },
    { name: 'expire_proposals', schedule: '* * * * *', run: () => deps.proposals.expireProposals(deps.clock.now()) },
  ]
}
