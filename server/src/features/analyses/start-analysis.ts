import type { Analysis, AnalysisRequestBody } from '@deck/contract/analyses'
import { DAILY_ANALYSIS_LIMIT, getQuotaResetTime, getUsageDate } from '@deck/domain/analyses'
import { describeDeckProblem, findDeckProblems } from '@deck/domain/decks'
import { Refusal } from '../../http/refusal.ts'
import { loadAnalysisData } from './analysis-data.ts'
import { getCacheKey } from './cache-key.ts'
import type { AnalysisLimits } from './limits.ts'
import { presentAnalysis } from './present-analysis.ts'
import { getPlan, loadAnalysis, type ReadAnalysisDependencies } from './read-analyses.ts'
import type { ReportCache } from './stores.ts'

const QUEUE_RETRY_AFTER_SECONDS = 30

export interface StartAnalysisDependencies extends ReadAnalysisDependencies {
  analysisLimits: AnalysisLimits
  reportCache: ReportCache
}

function createQuotaRefusal(now: Date): Refusal {
  const resetsAt = getQuotaResetTime(now)
  return new Refusal('quota_exceeded', {
    details: { resetsAt: resetsAt.toISOString() },
    retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
  })
}

export async function startAnalysis(
  deps: StartAnalysisDependencies,
  userId: string,
  request: AnalysisRequestBody,
): Promise<Analysis> {
  const [data, plan] = await Promise.all([loadAnalysisData(deps), getPlan(deps, userId)])
  const deck = { cards: request.deck.cards, energyTypes: [...new Set(request.deck.energyTypes)] }
  const problems = findDeckProblems(deck, data.catalogue)
  if (problems.length > 0) {
    throw new Refusal('illegal_deck', { message: problems.map(describeDeckProblem).join('. '), details: { problems } })
  }

  const now = deps.clock.now()
  const outcome = await deps.analyses.admitAnalysis(
    { ...request, deck, userId, tierAtRun: plan, usageDate: getUsageDate(now), createdAt: now },
    {
      dailyLimit: DAILY_ANALYSIS_LIMIT[plan],
      maxQueuedCount: deps.analysisLimits.maxQueuedCount,
      cachedReport: await deps.reportCache.findReport(getCacheKey({ ...request, deck }, data)),
    },
  )

  switch (outcome) {
    case 'admitted':
      return presentAnalysis(await loadAnalysis(deps.analyses, userId, request.id), plan, data.catalogue)
    case 'quota_exceeded':
      throw createQuotaRefusal(now)
    case 'queue_full':
      throw new Refusal('analysis_queue_full', { retryAfterSeconds: QUEUE_RETRY_AFTER_SECONDS })
    case 'unknown_user':
      throw new Refusal('unauthorized')
  }
}
