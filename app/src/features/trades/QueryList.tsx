import { LegendList } from '@legendapp/list/react-native'
import { useState, type ReactElement } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { LIST_KEYBOARD_PROPS, spacing, Spinner } from '../../ui/index.ts'
import { QueryStatus, type QueryState } from './QueryStatus.tsx'

interface ListQuery<Item> extends QueryState {
  data: Item[] | undefined
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  fetchNextPage?(): Promise<unknown>
}

interface QueryListProps<Item> {
  query: ListQuery<Item>
  getKey(item: Item): string
  renderItem(item: Item, index: number): ReactElement
  estimatedItemHeight: number
  header?: ReactElement
  emptyState: ReactElement
}

/** A query's items, with pull to refresh and paging. It fills its parent's height. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  estimatedItemHeight,
  header,
  emptyState,
}: QueryListProps<Item>) {
  const { data: items, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshItems() {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage?.()
  }

  return (
    <>
      <QueryStatus query={query} />
      {items?.length === 0 && (
        <ScrollView
          contentContainerStyle={styles.emptyContent}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshItems} />}
        >
          {emptyState}
        </ScrollView>
      )}
      {items && items.length > 0 && (
        <LegendList
          data={items}
          extraData={renderItem}
          keyExtractor={getKey}
          renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
          estimatedItemSize={estimatedItemHeight}
          recycleItems={false}
          ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
          ListFooterComponent={isFetchingNextPage ? <Spinner /> : null}
          onEndReached={loadNextPage}
          refreshing={isRefreshing}
          onRefresh={refreshItems}
          {...LIST_KEYBOARD_PROPS}
          style={styles.list}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1 },
})
