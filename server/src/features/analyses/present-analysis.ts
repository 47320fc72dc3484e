import { createEnglishLocale } from '@deck/analysis'
import type { Analysis, AnalysisResult, AnalysisSummary } from '@deck/contract/analyses'
import {
  describeFinding,
  describeRecommendation,
  RECOMMENDATION_LIMIT,
  type AnalysisReport,
  type Plan,
} from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import type { AnalysisRecord, AnalysisSummaryRecord } from './stores.ts'

export function presentReport(report: AnalysisReport, plan: Plan, catalogue: Catalogue): AnalysisResult {
  const locale = createEnglishLocale(catalogue)
  return {
    ...report,
    synergies: report.synergies.map((finding) => describeFinding(finding, locale)),
    weaknesses: report.weaknesses.map((finding) => describeFinding(finding, locale)),
    synergyFindings: report.synergies,
    weaknessFindings: report.weaknesses,
    recommendations: report.recommendations.slice(0, RECOMMENDATION_LIMIT[plan]).map((recommendation) => ({
      ...recommendation,
      text: describeRecommendation(recommendation, locale),
      removeCardId: recommendation.changes[0]?.remove,
      addCardId: recommendation.changes[0]?.add,
    })),
    matchups: plan === 'pro' ? report.matchups : [],
  }
}

/** A report is complete when it was run as Pro or is read as Pro, so a lapse removes nothing that was paid for. */
export function presentAnalysis(record: AnalysisRecord, currentPlan: Plan, catalogue: Catalogue): Analysis {
  const { report, headline, createdAt, ...fields } = record
  const plan = record.tierAtRun === 'pro' ? 'pro' : currentPlan
  return { ...fields, createdAt: createdAt.toISOString(), result: report && presentReport(report, plan, catalogue) }
}

export function presentSummary(record: AnalysisSummaryRecord): AnalysisSummary {
  return { ...record, createdAt: record.createdAt.toISOString() }
}
