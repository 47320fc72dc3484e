import { headlineSchema, PENDING_STATUSES, type AnalysisStatus } from '@deck/contract/analyses'
import type { AnalysisReport } from '@deck/domain/analyses'
import { sql } from 'kysely'
import { MAX_ATTEMPT_COUNT, RUN_ANALYSIS_JOB, type AnalysisQueue } from '../../features/analyses/stores.ts'
import { enqueueJob } from '../database/enqueue-job.ts'
import type { Database } from '../database/schema.ts'

const FAILED_ATTEMPT_COLUMNS = {
  status: sql<AnalysisStatus>`CASE WHEN attempt_count < ${MAX_ATTEMPT_COUNT} THEN 'queued' ELSE 'failed' END`,
  progress: null,
}

export function enqueueAnalysis(db: Database, rowId: string): Promise<void> {
  return enqueueJob(db, { name: RUN_ANALYSIS_JOB, payload: { rowId }, key: `${RUN_ANALYSIS_JOB}:${rowId}` })
}

/** The only code that charges the quota. It is one statement, and its status condition makes a second call a no-op. */
export async function completeAndCharge(db: Database, rowId: string, report: AnalysisReport): Promise<void> {
  await sql`
    WITH completed AS (
      UPDATE analyses SET status = 'done', progress = NULL, report = ${report}, headline = ${headlineSchema.parse(report)}
      WHERE row_id = ${rowId} AND status = ANY (${PENDING_STATUSES})
      RETURNING user_id, usage_date
    )
    INSERT INTO usage_days (user_id, date, count) SELECT user_id, usage_date, 1 FROM completed
    ON CONFLICT (user_id, date) DO UPDATE SET count = usage_days.count + 1`.execute(db)
}

export function createAnalysisQueue(db: Database): AnalysisQueue {
  const updateRunning = () => db.updateTable('analyses').where('status', '=', 'running')

  return {
    async claimAttempt(rowId, now) {
      const row = await db
        .updateTable('analyses')
        .set({ status: 'running', heartbeatAt: now, attemptCount: sql`attempt_count + 1` })
        .where('rowId', '=', rowId)
        .where('status', '=', 'queued')
        .returning(['rowId', 'attemptCount', 'deck', 'allowedCopies'])
        .executeTakeFirst()
      return row && { ...row, allowedCopies: row.allowedCopies ?? undefined }
    },

    async saveHeartbeat({ rowId, attemptCount }, progress, now) {
      await updateRunning()
        .set({ progress, heartbeatAt: now })
        .where((row) => row.and({ rowId, attemptCount }))
        .execute()
    },

    completeAttempt: ({ rowId }, report) => completeAndCharge(db, rowId, report),

    async failAttempt({ rowId, attemptCount }) {
      await updateRunning()
        .set(FAILED_ATTEMPT_COLUMNS)
        .where((row) => row.and({ rowId, attemptCount }))
        .execute()
    },

    async recoverStalled(cutoff) {
      await updateRunning().set(FAILED_ATTEMPT_COLUMNS).where('heartbeatAt', '<', cutoff).execute()
      const queued = await db
        .selectFrom('analyses')
        .select('rowId')
        .where('status', '=', 'queued')
        .where('heartbeatAt', '<', cutoff)
        .orderBy('rowId')
        .execute()
      for (const { rowId } of queued) await enqueueAnalysis(db, rowId)
    },
  }
}
