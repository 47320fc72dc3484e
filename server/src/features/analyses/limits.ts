export interface AnalysisLimits {
  /** The timeout of one attempt. */
  timeoutMs: number
  /** Requests are refused while this many analyses wait for a worker. */
  maxQueuedCount: number
}

export const DEFAULT_ANALYSIS_LIMITS: AnalysisLimits = { timeoutMs: 30_000, maxQueuedCount: 50 }
