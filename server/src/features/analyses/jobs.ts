import { DAY_MS } from '@deck/domain/time'
import { z } from 'zod'
import type { Clock } from '../../clock.ts'
import type { Job } from '../../jobs/job.ts'
import { runAnalysis, type RunAnalysisDependencies } from './run-analysis.ts'
import { RUN_ANALYSIS_JOB, type AnalysisQueue, type ReportCache } from './stores.ts'

/** Longer than the database timeout, so that one slow heartbeat does not restart an analysis. */
const HEARTBEAT_TIMEOUT_MS = 10_000
const CACHE_RETENTION_MS = 14 * DAY_MS

const payloadSchema = z.object({ rowId: z.string() })

export interface AnalysisMaintenanceDependencies {
  analysisQueue: AnalysisQueue
  reportCache: ReportCache
  clock: Clock
}

export function createAnalysisJob(deps: RunAnalysisDependencies): Job {
  return { name: RUN_ANALYSIS_JOB, run: (payload) => runAnalysis(deps, payloadSchema.parse(payload).rowId) }
}

export function createAnalysisMaintenanceJobs({
  analysisQueue,
  reportCache,
  clock,
}: AnalysisMaintenanceDependencies): Job[] {
  const getCutoff = (ageMs: number) => new Date(clock.now().getTime() - ageMs)
  return [
    {
      // Unlocking the job of a killed worker is not enough, because its analysis still has the status `running`.
      name: 'recover_analyses',
      schedule: '* * * * *',
      run: () => analysisQueue.recoverStalled(getCutoff(HEARTBEAT_TIMEOUT_MS)),
    },
    {
      name: 'prune_report_cache',
      schedule: '*/10 * * * *',
      run: () => reportCache.deleteReportsBefore(getCutoff(CACHE_RETENTION_MS)),
    },
  ]
}
