import type { Catalogue } from '@deck/domain/cards'
import { DECK_SIZE } from '@deck/domain/decks'
import { exceedsImportLimit, readDeck, readTextList, type DeckReading, type ReadFailure } from '@deck/domain/exchange'

/** Includes a 60-card list of the paper game, whose lines get their own message. */
const MAX_PREVIEW_ENTRIES = 3 * DECK_SIZE
/** Several times the length of a list with a link on every line. */
export const LONG_TEXT_LENGTH = 4096

export type PreviewFailure = ReadFailure | 'too_many_cards'

function hasTooManyCards({ cards, ambiguous, unresolved }: DeckReading): boolean {
  const hasOversizedEntry = [...cards, ...ambiguous].some(({ count }) => count > DECK_SIZE)
  return hasOversizedEntry || cards.length + ambiguous.length + unresolved.length > MAX_PREVIEW_ENTRIES
}

/** Returns neither a reading nor a failure for blank `text`. */
export function readPreview(text: string, catalogue: Catalogue): { reading?: DeckReading; failure?: PreviewFailure } {
  if (exceedsImportLimit(text)) return { failure: 'too_large' }
  if (text.trim() === '') return {}
  // The start of a pasted collection is enough to refuse it.
  if (text.length > LONG_TEXT_LENGTH && hasTooManyCards(readTextList(text.slice(0, LONG_TEXT_LENGTH), catalogue))) {
    return { failure: 'too_many_cards' }
  }
  const result = readDeck(text, catalogue)
  return result.reading && hasTooManyCards(result.reading) ? { failure: 'too_many_cards' } : result
}
