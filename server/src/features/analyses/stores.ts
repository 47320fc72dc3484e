import type { AnalysisProgress } from '@deck/analysis'
import type { AnalysisHeadline, AnalysisRequestBody, AnalysisStatus } from '@deck/contract/analyses'
import type { AnalysisReport, Plan } from '@deck/domain/analyses'

/** The parts of a request that determine its report. */
export type AnalysisInput = Pick<AnalysisRequestBody, 'deck' | 'allowedCopies'>

export interface AnalysisSummaryRecord extends Omit<AnalysisRequestBody, 'allowedCopies'> {
  isOwnedOnly: boolean
  tierAtRun: Plan
  status: AnalysisStatus
  headline: AnalysisHeadline | null
  createdAt: Date
}

export interface AnalysisRecord extends AnalysisSummaryRecord {
  progress: AnalysisProgress | null
  report: AnalysisReport | null
}

export interface NewAnalysis extends AnalysisRequestBody {
  userId: string
  tierAtRun: Plan
  usageDate: string
  createdAt: Date
}

export interface AdmissionOptions {
  dailyLimit: number
  maxQueuedCount: number
  /** When present, the analysis is finished and charged at once instead of being queued. */
  cachedReport: AnalysisReport | undefined
}

/** `admitted` is also the outcome for an id that the user has submitted before. */
export type AdmissionOutcome = 'admitted' | 'quota_exceeded' | 'queue_full' | 'unknown_user'

export interface DeckHistoryQuery {
  deckId: string
  /** The id of the last analysis of the previous page. */
  cursor?: string
  limit: number
}

export interface Usage {
  proExpiresAt: Date | null
  /** The analyses of one day that are charged or pending. */
  usedCount: number
}

/** The operations of the API. Lists are newest first. */
export interface AnalysisStore {
  findProExpiry(userId: string): Promise<Date | null>
  /** Checks the limits and stores `analysis` atomically. */
  admitAnalysis(analysis: NewAnalysis, options: AdmissionOptions): Promise<AdmissionOutcome>
  readUsage(userId: string, usageDate: string): Promise<Usage>
  findAnalysis(userId: string, id: string): Promise<AnalysisRecord | undefined>
  listForDeck(userId: string, query: DeckHistoryQuery): Promise<AnalysisSummaryRecord[]>
  /** Lists the pending analyses and each deck's latest finished one, from one snapshot. */
  listCurrentAnalyses(userId: string, maxDeckCount: number): Promise<AnalysisSummaryRecord[]>
}

export interface Attempt extends AnalysisInput {
  rowId: string
  /** 1 for the first attempt. */
  attemptCount: number
}

export const RUN_ANALYSIS_JOB = 'run_analysis'
export const MAX_ATTEMPT_COUNT = 2

/** The operations of a worker. */
export interface AnalysisQueue {
  /** Marks a queued analysis as running. Resolves to undefined when it is not queued. */
  claimAttempt(rowId: string, now: Date): Promise<Attempt | undefined>
  saveHeartbeat(attempt: Attempt, progress: AnalysisProgress | null, now: Date): Promise<void>
  /** Stores `report` and charges the quota atomically, unless the analysis has already ended. */
  completeAttempt(attempt: Attempt, report: AnalysisReport): Promise<void>
  /** Queues the analysis again, or marks it as failed after `MAX_ATTEMPT_COUNT` attempts. */
  failAttempt(attempt: Attempt): Promise<void>
  /** Fails the attempts without a heartbeat since `cutoff`, and ensures that queued analyses have a job. */
  recoverStalled(cutoff: Date): Promise<void>
}

export interface ReportCache {
  findReport(key: string): Promise<AnalysisReport | undefined>
  saveReport(key: string, report: AnalysisReport, now: Date): Promise<void>
  deleteReportsBefore(cutoff: Date): Promise<void>
}
