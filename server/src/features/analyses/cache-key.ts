import { ENGINE_VERSION, getDataVersion, type AnalysisData } from '@deck/analysis'
import { getDeckKey, type DeckList } from '@deck/domain/decks'

export function getCacheKey(deck: DeckList, data: AnalysisData): string {
  return [ENGINE_VERSION, getDataVersion(data), getDeckKey(deck, data.catalogue)].join('|')
}
