import { PENDING_STATUSES } from '@deck/contract/analyses'
import type { AdmissionOptions, AdmissionOutcome, AnalysisStore, NewAnalysis } from '../../features/analyses/stores.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import type { Database } from '../database/schema.ts'
import { completeAndCharge, enqueueAnalysis } from './analysis-queue.ts'

const SUMMARY_COLUMNS = [
  'id',
  'deckId',
  'deckName',
  'deck',
  'isOwnedOnly',
  'tierAtRun',
  'status',
  'headline',
  'createdAt',
] as const

function selectAnalyses(db: Database, userId: string) {
  return db.selectFrom('analyses').where('userId', '=', userId)
}

async function countUsage(db: Database, userId: string, usageDate: string): Promise<number> {
  // One statement reads one snapshot, so an analysis that finishes concurrently is counted exactly once.
  const { chargedCount, pendingCount } = await db
    .selectNoFrom([
      db
        .selectFrom('usageDays')
        .select('count')
        .where('userId', '=', userId)
        .where('date', '=', usageDate)
        .as('chargedCount'),
      selectAnalyses(db, userId)
        .select(db.fn.countAll().as('count'))
        .where('usageDate', '=', usageDate)
        .where('status', 'in', PENDING_STATUSES)
        .as('pendingCount'),
    ])
    .executeTakeFirstOrThrow()
  return (chargedCount ?? 0) + Number(pendingCount)
}

async function countQueued(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('analyses')
    .select(db.fn.countAll().as('count'))
    .where('status', '=', 'queued')
    .executeTakeFirstOrThrow()
  return Number(count)
}

async function admitAnalysis(
  transaction: Database,
  analysis: NewAnalysis,
  { dailyLimit, maxQueuedCount, cachedReport }: AdmissionOptions,
): Promise<AdmissionOutcome> {
  const { userId, id, usageDate, createdAt } = analysis
  // The row lock serialises one user's requests across servers.
  const [lockedId] = await lockUsers(transaction, [userId])
  if (!lockedId) return 'unknown_user'

  const existing = await selectAnalyses(transaction, userId).select('id').where('id', '=', id).executeTakeFirst()
  if (existing) return 'admitted'
  if ((await countUsage(transaction, userId, usageDate)) >= dailyLimit) return 'quota_exceeded'
  if (!cachedReport && (await countQueued(transaction)) >= maxQueuedCount) return 'queue_full'

  const { rowId } = await transaction
    .insertInto('analyses')
    .values({ ...analysis, heartbeatAt: createdAt })
    .returning('rowId')
    .executeTakeFirstOrThrow()
  if (cachedReport) await completeAndCharge(transaction, rowId, cachedReport)
  else await enqueueAnalysis(transaction, rowId)
  return 'admitted'
}

export function createAnalysisStore(db: Database): AnalysisStore {
  const selectSummaries = (userId: string) =>
    selectAnalyses(db, userId).select(SUMMARY_COLUMNS).orderBy('rowId', 'desc')

  return {
    async findProExpiry(userId) {
      const user = await db.selectFrom('users').select('proExpiresAt').where('id', '=', userId).executeTakeFirst()
      return user?.proExpiresAt ?? null
    },

    admitAnalysis: (analysis, options) =>
      db.transaction().execute((transaction) => admitAnalysis(transaction, analysis, options)),

    countUsage: (userId, usageDate) => countUsage(db, userId, usageDate),

    findAnalysis: (userId, id) =>
      selectSummaries(userId).select(['progress', 'report']).where('id', '=', id).executeTakeFirst(),

    listForDeck(userId, { deckId, cursor, limit }) {
      const query = selectSummaries(userId).where('deckId', '=', deckId).limit(limit)
      if (!cursor) return query.execute()
      const cursorRowId = selectAnalyses(db, userId).select('rowId').where('id', '=', cursor)
      return query.where('rowId', '<', cursorRowId).execute()
    },

    listLatestPerDeck(userId, limit) {
      const latestRowIds = selectAnalyses(db, userId)
        .select((row) => row.fn.max('rowId').as('rowId'))
        .where('status', '=', 'done')
        .groupBy('deckId')
      return selectSummaries(userId).where('rowId', 'in', latestRowIds).limit(limit).execute()
    },

    listPending: (userId) => selectSummaries(userId).where('status', 'in', PENDING_STATUSES).execute(),
  }
}
