import { searchCards, type CardSearch, type CardSearchResult, type Printing } from '@deck/domain/cards'
import { countOwnedCopies } from '@deck/domain/collection'
import { memo, useCallback, useMemo, useRef, type ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native'
import {
  Button,
  EmptyState,
  LIST_KEYBOARD_PROPS,
  RecyclingList,
  spacing,
  useCardColumnCount,
  useCardWidth,
} from '../../ui/index.ts'
import { useCatalogue } from '../catalogue/use-catalogue.ts'
import { CollectionPrompt } from '../collection/CollectionPrompt.tsx'
import { useCollectionState } from '../collection/use-collection.ts'
import type { BrowserFilters } from './CardFilterChips.tsx'
import { getRowHeight, GridCell, type CatalogueCellProps } from './GridCell.tsx'

const COLUMN_COUNT = 3
/** A row that is farther than this from the last known viewport is the target of a jump, and about to be visible. */
const MAX_OFFSCREEN_DISTANCE = 750

export interface CardGridOptions {
  /** Renders one card. Cells are recycled, and read changing state themselves so that the grid need not render. */
  Cell: ComponentType<CatalogueCellProps>
  groupBy?: CardSearch['groupBy']
  /** Restricts the grid to some printings. It must be memoised. */
  includesPrinting?(printing: Printing): boolean
}

function isRowOffscreen(rowIndex: number, rowHeight: number, lastScroll: NativeScrollEvent | null): boolean {
  if (!lastScroll || lastScroll.contentOffset.y <= 0) return false
  const top = rowIndex * rowHeight - lastScroll.contentOffset.y
  const distance = Math.max(top - lastScroll.layoutMeasurement.height, -top - rowHeight)
  return distance > 0 && distance < MAX_OFFSCREEN_DISTANCE
}

function NoResults({ isOwnedOnly, onClearSearch }: { isOwnedOnly: boolean; onClearSearch(): void }) {
  const { t } = useTranslation(['cards', 'common'])
  const isCollectionEmpty = useCollectionState((state) => Object.keys(state.copies).length === 0)
  return (
    <EmptyState title={t('browser.emptyTitle')} message={t('browser.emptyMessage')}>
      {isOwnedOnly && isCollectionEmpty && <CollectionPrompt />}
      <Button variant="tonal" label={t('common:actions.clearFilters')} onPress={onClearSearch} />
    </EmptyState>
  )
}

/** A card that stays among the results keeps its cell, which then only moves. */
const getResultKey = ({ printing }: CardSearchResult) => printing.id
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
  const catalogue = useCatalogue()
  // Null without the Owned filter, so that marking a card does not render the grid.
  const collection = useCollectionState((state) => (filters.isOwnedOnly ? state.copies : null))
  const columnCount = useCardColumnCount(COLUMN_COUNT)
  const cardWidth = useCardWidth(columnCount)
  const rowHeight = getRowHeight(cardWidth)
  const getFixedItemSize = useCallback(() => rowHeight, [rowHeight])
  const lastScroll = useRef<NativeScrollEvent>(null)

  const results = useMemo(() => {
    function passesOwnedFilter({ id }: Printing): boolean {
      if (!collection) return true
      return groupBy === 'printing' ? id in collection : countOwnedCopies(collection, id, catalogue) > 0
    }
    const matches = searchCards({ ...filters, query, groupBy }, catalogue)
    if (!collection && !includesPrinting) return matches
    return matches.filter(({ printing }) => passesOwnedFilter(printing) && (includesPrinting?.(printing) ?? true))
  }, [filters, query, groupBy, catalogue, collection, includesPrinting])

  const renderCell = useCallback(
    ({ item, index }: { item: CardSearchResult; index: number }) => {
      const isOffscreen = isRowOffscreen(Math.floor(index / columnCount), rowHeight, lastScroll.current)
      return <GridCell Cell={Cell} result={item} width={cardWidth} isOffscreen={isOffscreen} />
    },
    [Cell, cardWidth, columnCount, rowHeight],
  )

  return (
    <View style={styles.grid} testID="catalogue-grid">
      <RecyclingList
        data={results}
        numColumns={columnCount}
        renderItem={renderCell}
        extraData={renderCell}
        keyExtractor={getResultKey}
        getFixedItemSize={getFixedItemSize}
        estimatedItemSize={rowHeight}
        maintainVisibleContentPosition={false}
        scrollResetKey={JSON.stringify([query, filters])}
        ListEmptyComponent={<NoResults isOwnedOnly={filters.isOwnedOnly} onClearSearch={onClearSearch} />}
        {...LIST_KEYBOARD_PROPS}
        onScroll={({ nativeEvent }) => (lastScroll.current = nativeEvent)}
        onScrollBeginDrag={dismissKeyboard}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  // Each column includes the gap after its card, so the last gap extends into the gutter.
  grid: { flex: 1, marginRight: -spacing.sm },
})
