import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { createStyles } from '../theme/ThemeProvider.tsx'

/** Covers the first frames of a drag. */
const RESTING_DRAW_DISTANCE = 30
const SCROLLING_DRAW_DISTANCE = 250

type RecyclingListProps<Item> = LegendListProps<Item> & {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string
}

/** Fills a screen's remaining height. At its top it renders little beyond the viewport, so new data appears sooner. */
export function RecyclingList<Item>({ scrollResetKey, onScroll, style, ...listProps }: RecyclingListProps<Item>) {
  const styles = useStyles()
  const listRef = useRef<LegendListRef>(null)
  const [isScrolled, setIsScrolled] = useState(false)

  // A scroll request forces a layout, even at the top.
  const scrollToTop = useEffectEvent(() => {
    if (isScrolled) void listRef.current?.scrollToOffset({ offset: 0, animated: false })
  })
  useEffect(() => scrollToTop(), [scrollResetKey])

  return (
    <LegendList
      ref={listRef}
      recycleItems
      drawDistance={isScrolled ? SCROLLING_DRAW_DISTANCE : RESTING_DRAW_DISTANCE}
      onScroll={(event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0)
        onScroll?.(event)
      }}
      style={[styles.list, style]}
      {...listProps}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  // An opaque list can be scrolled without being painted again.
  list: { flex: 1, backgroundColor: colors.bg },
}))
