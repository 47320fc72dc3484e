import {
  EMPTY_CARD_FILTERS,
  searchCards,
  type CardSearch,
  type CardSearchResult,
  type Printing,
} from '@deck/domain/cards'
import { countOwnedCopies } from '@deck/domain/collection'
import { LegendList, type LegendListRef } from '@legendapp/list/react-native'
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import {
  Button,
  Column,
  EmptyState,
  getCardHeight,
  getPositionKey,
  SearchField,
  spacing,
  useCardColumnCount,
  useCardWidth,
} from '../../ui/index.ts'
import { useCardIndexing } from '../catalogue/use-card-indexing.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CollectionPrompt } from '../collection/CollectionPrompt.tsx'
import { useCollectionState } from '../collection/use-collection.ts'
import { CardFilterChips, type BrowserFilters } from './CardFilterChips.tsx'

const COLUMN_COUNT = 3
const EMPTY_FILTERS: BrowserFilters = { ...EMPTY_CARD_FILTERS, isOwnedOnly: false }

export interface CatalogueCellProps extends CardSearchResult {
  width: number
}

interface CatalogueBrowserProps {
  /** Renders one card. Cells are recycled, and read changing state themselves so that the grid need not render. */
  Cell: ComponentType<CatalogueCellProps>
  groupBy?: CardSearch['groupBy']
  /** Restricts the grid to some printings. It must be memoised. */
  includesPrinting?(printing: Printing): boolean
}

type GridRow = CardSearchResult[]

function splitIntoRows(results: CardSearchResult[], columnCount: number): GridRow[] {
  const rowCount = Math.ceil(results.length / columnCount)
  return Array.from({ length: rowCount }, (_, index) => results.slice(index * columnCount, (index + 1) * columnCount))
}

const dismissKeyboard = () => Keyboard.dismiss()

interface CardGridProps extends CatalogueBrowserProps {
  query: string
  filters: BrowserFilters
  onClearSearch(): void
}

const CardGrid = memo(function CardGrid({
  Cell,
  groupBy,
  includesPrinting,
  query,
  filters,
  onClearSearch,
}: CardGridProps) {
  const { t } = useTranslation(['cards', 'common'])
  const catalogue = useCatalogue()
  // Null without the Owned filter, so that marking a card does not render the grid.
  const collection = useCollectionState((state) => (filters.isOwnedOnly ? state.copies : null))
  const columnCount = useCardColumnCount(COLUMN_COUNT)
  const cardWidth = useCardWidth(columnCount)
  const rowHeight = getCardHeight(cardWidth) + spacing.sm
  const listRef = useRef<LegendListRef>(null)

  const rows = useMemo(() => {
    function passesOwnedFilter({ id }: Printing): boolean {
      if (!collection) return true
      return groupBy === 'printing' ? id in collection : countOwnedCopies(collection, id, catalogue) > 0
    }
    const results = searchCards({ ...filters, query, groupBy }, catalogue).filter(
      ({ printing }) => passesOwnedFilter(printing) && (includesPrinting?.(printing) ?? true),
    )
    return splitIntoRows(results, columnCount)
  }, [filters, query, groupBy, catalogue, columnCount, collection, includesPrinting])
  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters, query])

  const getRowHeight = useCallback(() => rowHeight, [rowHeight])
  const renderRow = useCallback(
    ({ item }: { item: GridRow }) => (
      <View style={[styles.row, { height: rowHeight }]}>
        {item.map(({ card, printing }, columnIndex) => (
          <Cell key={columnIndex} card={card} printing={printing} width={cardWidth} />
        ))}
      </View>
    ),
    [Cell, cardWidth, rowHeight],
  )

  return (
    <View style={styles.grid} testID="catalogue-grid">
      <LegendList
        ref={listRef}
        data={rows}
        extraData={renderRow}
        renderItem={renderRow}
        keyExtractor={getPositionKey}
        getFixedItemSize={getRowHeight}
        estimatedItemSize={rowHeight}
        drawDistance={rowHeight / 2}
        recycleItems
        ListEmptyComponent={
          <EmptyState title={t('browser.emptyTitle')} message={t('browser.emptyMessage')}>
            {collection && Object.keys(collection).length === 0 && <CollectionPrompt />}
            <Button variant="tonal" label={t('common:actions.clearFilters')} onPress={onClearSearch} />
          </EmptyState>
        }
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={dismissKeyboard}
        style={styles.grid}
      />
    </View>
  )
})

/** The whole catalogue as a grid with search and filters. It fills its parent's height. */
export function CatalogueBrowser(gridProps: CatalogueBrowserProps) {
  const { t } = useTranslation('cards')
  const [query, setQuery] = useState('')
  const [filters, setFilters] = useState(EMPTY_FILTERS)
  // The field and the chips respond first; the faces take longer.
  const deferredQuery = useDeferredValue(query)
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
      <CardGrid {...gridProps} query={deferredQuery} filters={deferredFilters} onClearSearch={clearSearch} />
    </Column>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
})
