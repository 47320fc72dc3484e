import { getCardsByNameKey, getSearchDocument, getSearchIndex, type Catalogue } from '@deck/domain/cards'
import { getCardsByName } from '@deck/domain/hints'
import { useEffect } from 'react'
import { useCatalogue } from './use-catalogue.ts'

/** Longer than a screen's opening transition. */
const START_DELAY_MS = 400
/** Few enough that a tap never waits long for a batch. */
const BATCH_SIZE = 50

/** Yields after each batch. */
function* buildIndexes(catalogue: Catalogue) {
  for (let startIndex = 0; startIndex < catalogue.cards.length; startIndex += BATCH_SIZE) {
    yield catalogue.cards.slice(startIndex, startIndex + BATCH_SIZE).map(getSearchDocument)
  }
  for (const getIndex of [getSearchIndex, getCardsByName, getCardsByNameKey]) yield getIndex(catalogue)
}

/** Indexes the cards in the background, which keeps that cost out of the first search, hint or import. */
export function useCardIndexing(): void {
  const catalogue = useCatalogue()
  useEffect(() => {
    const batches = buildIndexes(catalogue)
    function runBatch() {
      if (!batches.next().done) timer = setTimeout(runBatch)
    }
    let timer = setTimeout(runBatch, START_DELAY_MS)
    return () => clearTimeout(timer)
  }, [catalogue])
}
