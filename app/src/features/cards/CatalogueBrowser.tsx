import { EMPTY_CARD_FILTERS } from '@deck/domain/cards'
import { useCallback, useDeferredValue, useState } from 'react'
import { useTerms } from '../../i18n/index.ts'
import { Column, SearchField, spacing } from '../../ui/index.ts'
import { useCardIndexing } from '../catalogue/use-card-indexing.ts'
import { CardFilterChips, type BrowserFilters } from './CardFilterChips.tsx'
import { CardGrid, type CardGridOptions } from './CardGrid.tsx'

const EMPTY_FILTERS: BrowserFilters = { ...EMPTY_CARD_FILTERS, isOwnedOnly: false }

/** The whole catalogue as a grid with search and filters. It fills its parent's height. */
export function CatalogueBrowser(gridProps: CardGridOptions) {
  const t = useTerms('cards')
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(EMPTY_FILTERS)
  // A chip responds before the faces render. The query is not deferred, because a phone echoes typing natively.
  const deferredFilters = useDeferredValue(filters)
  const clearSearch = useCallback(() => {
    setQuery('')
    setFilters(EMPTY_FILTERS)
  }, [])
  useCardIndexing()

  return (
    <Column grow gap={spacing.xs}>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('browser.search')} />
      <CardFilterChips filters={filters} onChange={setFilters} />
      <CardGrid {...gridProps} query={query} filters={deferredFilters} onClearSearch={clearSearch} />
    </Column>
  )
}
