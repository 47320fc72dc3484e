import type { AnalysisOverview, AnalysisSummary } from '@deck/contract/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { isSameDeck, type IdentifiedDeck } from '../use-last-analysis.ts'

/** Returns the analyses that give the answer that a new analysis of `deck` would give. */
export function findExistingAnalyses(
  overview: AnalysisOverview,
  { deck, isOwnedOnly }: { deck: IdentifiedDeck; isOwnedOnly: boolean },
  catalogue: Catalogue,
) {
  const hasSameList = (analysis: AnalysisSummary) =>
    analysis.deckId === deck.id && analysis.isOwnedOnly === isOwnedOnly && isSameDeck(analysis.deck, deck, catalogue)
  const hasCurrentVersions = ({ headline }: AnalysisSummary) =>
    headline?.engineVersion === overview.engineVersion && headline.dataVersion === overview.dataVersion

  return {
    pending: overview.pending.find(hasSameList),
    // The collection may have changed since a stored owned-only analysis.
    stored: isOwnedOnly ? undefined : overview.latest.filter(hasSameList).find(hasCurrentVersions),
  }
}
