import type { CardSearchResult } from '@deck/domain/cards'
import { memo, type ComponentType } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { getCardHeight, spacing } from '../../ui/index.ts'
import { useDelayedValue } from './use-delayed-value.ts'

const OFFSCREEN_DELAY_FRAME_COUNT = 2

export interface CatalogueCellProps extends CardSearchResult {
  width: number
}

export function getRowHeight(cardWidth: number): number {
  return getCardHeight(cardWidth) + spacing.sm
}

interface CellContentProps {
  Cell: ComponentType<CatalogueCellProps>
  result: CardSearchResult
  width: number
}

const CellContent = memo(function CellContent({ Cell, result, width }: CellContentProps) {
  return <Cell {...result} width={width} />
})

/** Moving a row and drawing its faces would overrun one frame, so a cell that is out of sight draws its face later. */
export function GridCell({ result, isOffscreen, ...contentProps }: CellContentProps & { isOffscreen: boolean }) {
  const drawnResult = useDelayedValue(result, isOffscreen ? OFFSCREEN_DELAY_FRAME_COUNT : 0)
  return (
    <View style={{ height: getRowHeight(contentProps.width) }}>
      <View style={drawnResult !== result && styles.outdated}>
        <CellContent {...contentProps} result={drawnResult} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // A browser lays out a moved cell again unless it is hidden. A phone moves it at no cost, and would unmount it.
  outdated: Platform.OS === 'web' ? { display: 'none' } : {},
})
