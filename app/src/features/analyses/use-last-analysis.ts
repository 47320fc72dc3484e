import type { AnalysisSummary } from '@deck/contract/analyses'
import type { Catalogue } from '@deck/domain/cards'
import { getDeckKey, type DeckList } from '@deck/domain/decks'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { useAnalysisOverview } from './use-analysis-overview.ts'

export type IdentifiedDeck = DeckList & { id: string }

export interface LastAnalysis {
  analysis: AnalysisSummary
  /** Whether the deck has been edited since `analysis`. */
  isOutOfDate: boolean
}

export function isSameDeck(left: DeckList, right: DeckList, catalogue: Catalogue): boolean {
  return getDeckKey(left, catalogue) === getDeckKey(right, catalogue)
}

export function useLastAnalysis(deck: IdentifiedDeck): LastAnalysis | undefined {
  const catalogue = useCatalogue()
  const analysis = useAnalysisOverview().overview?.latest.find(({ deckId }) => deckId === deck.id)
  return analysis && { analysis, isOutOfDate: !isSameDeck(analysis.deck, deck, catalogue) }
}
