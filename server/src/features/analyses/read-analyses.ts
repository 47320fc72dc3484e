import { ENGINE_VERSION, getDataVersion } from '@deck/analysis'
import type { Analysis, AnalysisOverview } from '@deck/contract/analyses'
import { isProActive } from '@deck/domain/accounts'
import { DAILY_ANALYSIS_LIMIT, getQuotaResetTime, getUsageDate, type Plan } from '@deck/domain/analyses'
import { partition } from 'es-toolkit'
import type { Clock } from '../../clock.ts'
import { Refusal } from '../../http/refusal.ts'
import { loadAnalysisData, type AnalysisDataSource } from './analysis-data.ts'
import { presentAnalysis, presentSummary } from './present-analysis.ts'
import type { AnalysisRecord, AnalysisStore, DeckHistoryQuery } from './stores.ts'

export const HISTORY_PAGE_SIZE = 30
const MAX_OVERVIEW_DECK_COUNT = 1000

export interface ReadAnalysisDependencies extends AnalysisDataSource {
  analyses: AnalysisStore
  clock: Clock
}

function resolvePlan(proExpiresAt: Date | null, now: Date): Plan {
  return isProActive(proExpiresAt, now) ? 'pro' : 'free'
}

export async function getPlan({ analyses, clock }: ReadAnalysisDependencies, userId: string): Promise<Plan> {
  return resolvePlan(await analyses.findProExpiry(userId), clock.now())
}

export async function loadAnalysis(analyses: AnalysisStore, userId: string, id: string): Promise<AnalysisRecord> {
  const record = await analyses.findAnalysis(userId, id)
  if (!record) throw new Refusal('analysis_not_found')
  return record
}

export async function readAnalysis(deps: ReadAnalysisDependencies, userId: string, id: string): Promise<Analysis> {
  const [record, plan, catalogue] = await Promise.all([
    loadAnalysis(deps.analyses, userId, id),
    getPlan(deps, userId),
    deps.getCatalogue(),
  ])
  return presentAnalysis(record, plan, catalogue)
}

export async function readDeckHistory(
  { analyses }: ReadAnalysisDependencies,
  userId: string,
  query: Omit<DeckHistoryQuery, 'limit'>,
) {
  const records = await analyses.listForDeck(userId, { ...query, limit: HISTORY_PAGE_SIZE })
  return { analyses: records.map(presentSummary), nextCursor: records[HISTORY_PAGE_SIZE - 1]?.id ?? null }
}

export async function readOverview(deps: ReadAnalysisDependencies, userId: string): Promise<AnalysisOverview> {
  const { analyses, clock } = deps
  const now = clock.now()
  const [{ proExpiresAt, usedCount }, current, data] = await Promise.all([
    analyses.readUsage(userId, getUsageDate(now)),
    analyses.listCurrentAnalyses(userId, MAX_OVERVIEW_DECK_COUNT),
    loadAnalysisData(deps),
  ])
  const plan = resolvePlan(proExpiresAt, now)
  const [latest, pending] = partition(current, ({ status }) => status === 'done')
  return {
    quota: { limit: DAILY_ANALYSIS_LIMIT[plan], usedCount, resetsAt: getQuotaResetTime(now).toISOString() },
    latest: latest.map(presentSummary),
    pending: pending.map(presentSummary),
    engineVersion: ENGINE_VERSION,
    dataVersion: getDataVersion(data),
  }
}
