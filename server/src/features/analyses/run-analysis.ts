import { setTimeout as sleep } from 'node:timers/promises'
import type { AnalysisData, AnalysisEngine, AnalysisProgress, AnalysisRequest } from '@deck/analysis'
import type { AnalysisReport } from '@deck/domain/analyses'
import pTimeout from 'p-timeout'
import type { Logger } from 'pino'
import type { Clock } from '../../clock.ts'
import { loadAnalysisData, type AnalysisDataSource } from './analysis-data.ts'
import { getCacheKey } from './cache-key.ts'
import type { AnalysisLimits } from './limits.ts'
import type { AnalysisInput, AnalysisQueue, Attempt, ReportCache } from './stores.ts'
import { validateReport } from './validate-report.ts'

const HEARTBEAT_INTERVAL_MS = 400

export interface RunAnalysisDependencies extends AnalysisDataSource {
  analysisEngine: AnalysisEngine
  /** Returns earlier data with its engine while `analysisEngine` is still fitting the tournament results of `data`. */
  findFallbackEngine?(data: AnalysisData): { data: AnalysisData; engine: AnalysisEngine } | undefined
  analysisLimits: AnalysisLimits
  analysisQueue: AnalysisQueue
  reportCache: ReportCache
  clock: Clock
  logger: Logger
}

/** Periodically stores the latest progress of `attempt`, which also shows that its worker is running. */
function startHeartbeat({ analysisQueue, clock, logger }: RunAnalysisDependencies, attempt: Attempt) {
  let latestProgress: AnalysisProgress | null = null
  let isStopped = false

  async function sendHeartbeats() {
    while (!isStopped) {
      await analysisQueue
        .saveHeartbeat(attempt, latestProgress, clock.now())
        .catch((error) => logger.warn({ err: error, rowId: attempt.rowId }, 'Analysis heartbeat failed'))
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false })
    }
  }
  void sendHeartbeats()

  return {
    setProgress(progress: AnalysisProgress) {
      latestProgress = progress
    },
    stop() {
      isStopped = true
    },
  }
}

/** Rejects at the timeout even when the engine ignores the signal. */
function analyseWithTimeout(engine: AnalysisEngine, request: AnalysisRequest, { timeoutMs }: AnalysisLimits) {
  const signal = AbortSignal.timeout(timeoutMs)
  return pTimeout(engine.analyse({ ...request, signal }), { milliseconds: timeoutMs })
}

async function produceReport(
  deps: RunAnalysisDependencies,
  { deck, allowedCopies }: AnalysisInput,
  onProgress: AnalysisRequest['onProgress'],
): Promise<AnalysisReport> {
  const latest = { data: await loadAnalysisData(deps), engine: deps.analysisEngine }
  const { data, engine } = deps.findFallbackEngine?.(latest.data) ?? latest
  const cacheKey = getCacheKey({ deck, allowedCopies }, data)
  // The same deck may have been ahead of this one in the queue.
  const cachedReport = await deps.reportCache.findReport(cacheKey)
  if (cachedReport) return cachedReport

  const output = await analyseWithTimeout(engine, { ...data, deck, allowedCopies, onProgress }, deps.analysisLimits)
  const report = validateReport(output, deck, data.catalogue)
  await deps.reportCache.saveReport(cacheKey, report, deps.clock.now())
  return report
}

async function runAttempt(deps: RunAnalysisDependencies, attempt: Attempt): Promise<void> {
  const heartbeat = startHeartbeat(deps, attempt)
  try {
    const report = await produceReport(deps, attempt, heartbeat.setProgress)
    await deps.analysisQueue.completeAttempt(attempt, report)
  } catch (error) {
    const { allowedCopies, ...loggedFields } = attempt
    deps.logger.error({ err: error, ...loggedFields }, 'Analysis attempt failed')
    await deps.analysisQueue.failAttempt(attempt)
  } finally {
    heartbeat.stop()
  }
}

/** Runs attempts until the analysis is done or has failed. Does nothing when another worker has claimed it. */
export async function runAnalysis(deps: RunAnalysisDependencies, rowId: string): Promise<void> {
  const claimAttempt = () => deps.analysisQueue.claimAttempt(rowId, deps.clock.now())
  for (let attempt = await claimAttempt(); attempt; attempt = await claimAttempt()) {
    await runAttempt(deps, attempt)
  }
}
