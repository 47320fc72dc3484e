import { getSearchDocument } from '@deck/domain/cards'
import { useEffect } from 'react'
import { useCatalogue } from './use-catalogue.ts'

/** Longer than a screen's opening transition. */
const START_DELAY_MS = 400
/** Few enough that a tap never waits long for a batch. */
const BATCH_SIZE = 50

/** Indexes the cards' names and texts in the background, which keeps that cost out of the first search or import. */
export function useCardIndexing(): void {
  const { cards } = useCatalogue()
  useEffect(() => {
    function indexBatch(startIndex: number) {
      const endIndex = startIndex + BATCH_SIZE
      for (const card of cards.slice(startIndex, endIndex)) getSearchDocument(card)
      if (endIndex < cards.length) timer = setTimeout(() => indexBatch(endIndex))
    }
    let timer = setTimeout(() => indexBatch(0), START_DELAY_MS)
    return () => clearTimeout(timer)
  }, [cards])
}
