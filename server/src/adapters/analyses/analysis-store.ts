import { PENDING_STATUSES } from '@deck/contract/analyses'
import { sql } from 'kysely'
import type { AdmissionOptions, AdmissionOutcome, AnalysisStore, NewAnalysis } from '../../features/analyses/stores.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { selectUser } from '../accounts/user-store.ts'
import { defineQuery } from '../database/define-query.ts'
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

function selectSummaries(db: Database, userId: string) {
  return selectAnalyses(db, userId).select(SUMMARY_COLUMNS).orderBy('rowId', 'desc')
}

/** Literals, because a prepared statement's plan can use the partial index only for known values. */
const IS_PENDING = sql<boolean>`status IN (${sql.join(PENDING_STATUSES.map(sql.lit))})`

const selectPending = defineQuery((db, { userId }: { userId: string }) => selectSummaries(db, userId).where(IS_PENDING))

const selectLatestPerDeck = defineQuery((db, { userId, limit }: { userId: string; limit: number }) => {
  const latestRowIds = selectAnalyses(db, userId)
    .select((row) => row.fn.max('rowId').as('rowId'))
    .where('status', '=', 'done')
    .groupBy('deckId')
  return selectSummaries(db, userId).where('rowId', 'in', latestRowIds).limit(limit)
})

/** One statement reads one snapshot, so an analysis that finishes concurrently is counted exactly once. */
const selectUsage = defineQuery((db, { userId, usageDate }: { userId: string; usageDate: string }) =>
  db.selectNoFrom([
    db
      .selectFrom('usageDays')
      .select('count')
      .where('userId', '=', userId)
      .where('date', '=', usageDate)
      .as('chargedCount'),
    selectAnalyses(db, userId)
      .select(db.fn.countAll().as('count'))
      .where('usageDate', '=', usageDate)
      .where(IS_PENDING)
      .as('pendingCount'),
  ]),
)

async function countUsage(db: Database, userId: string, usageDate: string): Promise<number> {
  const [usage] = await selectUsage(db, { userId, usageDate })
  return (usage?.chargedCount ?? 0) + Number(usage?.pendingCount)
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
  return {
    async findProExpiry(userId) {
      const [user] = await selectUser(db, { userId })
      return user?.proExpiresAt ?? null
    },

    admitAnalysis: (analysis, options) =>
      db.transaction().execute((transaction) => admitAnalysis(transaction, analysis, options)),

    countUsage: (userId, usageDate) => countUsage(db, userId, usageDate),

    findAnalysis: (userId, id) =>
      selectSummaries(db, userId).select(['progress', 'report']).where('id', '=', id).executeTakeFirst(),

    listForDeck(userId, { deckId, cursor, limit }) {
      const query = selectSummaries(db, userId).where('deckId', '=', deckId).limit(limit)
      if (!cursor) return query.execute()
      const cursorRowId = selectAnalyses(db, userId).select('rowId').where('id', '=', cursor)
      return query.where('rowId', '<', cursorRowId).execute()
    },

    listLatestPerDeck: (userId, limit) => selectLatestPerDeck(db, { userId, limit }),

    listPending: (userId) => selectPending(db, { userId }),
  }
}
