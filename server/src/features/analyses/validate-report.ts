import { analysisReportSchema } from '@deck/contract/analysis-report'
import { applyDeckEdit, listFindingCardIds, type AnalysisReport, type Recommendation } from '@deck/domain/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { findDeckProblems, type DeckList } from '@deck/domain/decks'

function isApplicable(recommendation: Recommendation, deck: DeckList, catalogue: Catalogue): boolean {
  const namedCardIds = recommendation.reasons.flatMap(listFindingCardIds)
  const editedDeck = applyDeckEdit(deck, recommendation, catalogue)
  if (!editedDeck) return false
  return namedCardIds.every(catalogue.findCard) && findDeckProblems(editedDeck, catalogue).length === 0
}

/**
 * Parses the engine's `output`, and drops recommendations that name an unknown card or make `deck` illegal.
 * Throws a ZodError when `output` is malformed or too few recommendations remain.
 */
export function validateReport(output: unknown, deck: DeckList, catalogue: Catalogue): AnalysisReport {
  const report = analysisReportSchema.parse(output)
  const applicable = report.recommendations.filter((recommendation) => isApplicable(recommendation, deck, catalogue))
  return { ...report, recommendations: analysisReportSchema.shape.recommendations.parse(applicable) }
}
