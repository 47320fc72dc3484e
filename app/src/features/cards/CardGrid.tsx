import { searchCards, type CardSearch, type CardSearchResult, type Printing } from '@deck/domain/cards'
import { countOwnedCopies } from '@deck/domain/collection'
import { LegendList, type LegendListRef } from '@legendapp/list/react-native'
import { createContext, memo, use, useCallback, useEffect, useMemo, useRef, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import {
  Button,
  EmptyState,
  getCardHeight,
  LIST_KEYBOARD_PROPS,
  spacing,
  useCardColumnCount,
  useCardWidth,
} from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CollectionPrompt } from '../collection/CollectionPrompt.tsx'
import { useCollectionState } from '../collection/use-collection.ts'
import type { BrowserFilters } from './CardFilterChips.tsx'

const COLUMN_COUNT = 3

export interface CatalogueCellProps extends CardSearchResult {
  width: number
}

export interface CardGridOptions {
  /** Renders one card. Cells are recycled, and read changing state themselves so that the grid need not render. */
  Cell: ComponentType<CatalogueCellProps>
  groupBy?: CardSearch['groupBy']
  /** Restricts the grid to some printings. It must be memoised. */
  includesPrinting?(printing: Printing): boolean
}

interface GridContent extends Pick<CardGridOptions, 'Cell'> {
  results: CardSearchResult[]
  columnCount: number
  cardWidth: number
}

/** LegendList renders changed items synchronously. Rows read this context instead, which keeps a search interruptible. */
const GridContentContext = createContext<GridContent | null>(null)

const GridRow = memo(function GridRow({ rowIndex }: { rowIndex: number }) {
  const { Cell, results, columnCount, cardWidth } = use(GridContentContext)!
  return (
    <View style={[styles.row, { height: getRowHeight(cardWidth) }]}>
      {results.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(({ card, printing }, columnIndex) => (
        <Cell key={columnIndex} card={card} printing={printing} width={cardWidth} />
      ))}
    </View>
  )
})

const getRowHeight = (cardWidth: number) => getCardHeight(cardWidth) + spacing.sm
const renderRow = ({ item }: { item: number }) => <GridRow rowIndex={item} />
const dismissKeyboard = () => Keyboard.dismiss()

interface CardGridProps extends CardGridOptions {
  query: string
  filters: BrowserFilters
  onClearSearch(): void
}

export const CardGrid = memo(function CardGrid({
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
  const rowHeight = getRowHeight(cardWidth)
  const listRef = useRef<LegendListRef>(null)

  const results = useMemo(() => {
    function passesOwnedFilter({ id }: Printing): boolean {
      if (!collection) return true
      return groupBy === 'printing' ? id in collection : countOwnedCopies(collection, id, catalogue) > 0
    }
    return searchCards({ ...filters, query, groupBy }, catalogue).filter(
      ({ printing }) => passesOwnedFilter(printing) && (includesPrinting?.(printing) ?? true),
    )
  }, [filters, query, groupBy, catalogue, collection, includesPrinting])
  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters, query])

  const rowCount = Math.ceil(results.length / columnCount)
  const rowIndexes = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount])
  const content = useMemo(() => ({ Cell, results, columnCount, cardWidth }), [Cell, results, columnCount, cardWidth])
  const getFixedRowHeight = useCallback(() => rowHeight, [rowHeight])

  return (
    <View style={styles.grid} testID="catalogue-grid">
      <GridContentContext value={content}>
        <LegendList
          ref={listRef}
          data={rowIndexes}
          extraData={rowHeight}
          renderItem={renderRow}
          keyExtractor={String}
          getFixedItemSize={getFixedRowHeight}
          estimatedItemSize={rowHeight}
          drawDistance={rowHeight}
          recycleItems
          ListEmptyComponent={
            <EmptyState title={t('browser.emptyTitle')} message={t('browser.emptyMessage')}>
              {collection && Object.keys(collection).length === 0 && <CollectionPrompt />}
              <Button variant="tonal" label={t('common:actions.clearFilters')} onPress={onClearSearch} />
            </EmptyState>
          }
          {...LIST_KEYBOARD_PROPS}
          onScrollBeginDrag={dismissKeyboard}
          style={styles.grid}
        />
      </GridContentContext>
    </View>
  )
})

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
})
