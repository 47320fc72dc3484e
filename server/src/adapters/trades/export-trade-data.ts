import { getPartyView } from '../../features/trades/read-proposals.ts'
import type { Database } from '../database/schema.ts'

export async function exportTradeData(db: Database, userId: string) {
  const collection = await db.selectFrom('collections').select('copies').where('userId', '=', userId).executeTakeFirst()
  const proposals = await db
    .selectFrom('tradeProposals')
    .selectAll()
    .where((row) => row.or({ fromUserId: userId, toUserId: userId }))
    .orderBy('createdAt')
    .execute()

  return {
    collection: collection?.copies ?? {},
    proposals: proposals.map((proposal) => {
      const { role, give, get } = getPartyView(proposal, userId)
      const { id, state, createdAt, updatedAt } = proposal
      return { id, role, give, get, state, createdAt, updatedAt }
    }),
    listings: await db
      .selectFrom('tradeListings')
      .select(['id', 'kind', 'cardId', 'language', 'quantity', 'createdAt'])
      .where('userId', '=', userId)
      .execute(),
    blocks: await db.selectFrom('playerBlocks').select('blockedId').where('blockerId', '=', userId).execute(),
    reports: await db
      .selectFrom('playerReports')
      .select(['reportedName', 'reason', 'comment', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    pushDevices: await db
      .selectFrom('pushDevices')
      .select(['locale', 'registeredAt'])
      .where('userId', '=', userId)
      .execute(),
  }
}
