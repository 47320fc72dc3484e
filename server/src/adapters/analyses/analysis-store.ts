import { PENDING_STATUSES } from '@deck/contract/analyses'
import { sql } from 'kysely'
import type {
  AdmissionOptions,
  AdmissionOutcome,
  AnalysisStore,
  NewAnalysis,
  Usage,
} from '../../features/analyses/stores.ts'
import { lockUsers } from '../accounts/lock-users.ts'
import { selectUser } from '../accounts/user-store.ts'
import { bindValue, defineQuery } from '../database/define-query.ts'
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

const selectAnalysis = defineQuery((db, { userId, id }: { userId: string; id: string }) =>
  selectSummaries(db, userId).select(['progress', 'report']).where('id', '=', id),
)

const selectCurrentAnalyses = defineQuery((db, { userId, maxDeckCount }: { userId: string; maxDeckCount: number }) => {
  const latestRowIds = selectAnalyses(db, userId)
    .select((row) => row.fn.max('rowId').as('rowId'))
    .where('status', '=', 'done')
    .groupBy('deckId')
    .orderBy('rowId', 'desc')
    .limit(bindValue(maxDeckCount, 'integer').$castTo<number>())
  const pendingRowIds = selectAnalyses(db, userId).select('rowId').where(IS_PENDING)
  return selectSummaries(db, userId).where(sql<boolean>`row_id = ANY (ARRAY${latestRowIds} || ARRAY${pendingRowIds})`)
})

/** One statement reads one snapshot, so an analysis that finishes concurrently is counted exactly once. */
const selectUsage = defineQuery(
  (_db, { userId, usageDate }: { userId: string; usageDate: string }) => sql<Usage>`
    SELECT pro_expires_at,
      coalesce((SELECT count FROM usage_days WHERE user_id = users.id AND date = ${usageDate}), 0) +
      (SELECT count(*)::integer FROM analyses WHERE user_id = users.id AND usage_date = ${usageDate} AND ${IS_PENDING})
      AS used_count
    FROM users WHERE id = ${userId}`,
)

async function readUsage(db: Database, userId: string, usageDate: string): Promise<Usage> {
  const [usage] = await selectUsage(db, { userId, usageDate })
  return usage ?? { proExpiresAt: null, usedCount: 0 }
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

  const [existing] = await selectAnalysis(transaction, { userId, id })
  if (existing) return 'admitted'
  if ((await readUsage(transaction, userId, usageDate)).usedCount >= dailyLimit) return 'quota_exceeded'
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

    readUsage: (userId, usageDate) => readUsage(db, userId, usageDate),

    findAnalysis: async (userId, id) => (await selectAnalysis(db, { userId, id }))[0],

    listForDeck(userId, { deckId, cursor, limit }) {
      const query = selectSummaries(db, userId).where('deckId', '=', deckId).limit(limit)
      if (!cursor) return query.execute()
      const cursorRowId = selectAnalyses(db, userId).select('rowId').where('id', '=', cursor)
      return query.where('rowId', '<', cursorRowId).execute()
    },

    listCurrentAnalyses: (userId, maxDeckCount) => selectCurrentAnalyses(db, { userId, maxDeckCount }),
  }
}
