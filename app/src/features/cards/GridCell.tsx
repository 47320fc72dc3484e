import type { CardSearchResult } from '@deck/domain/cards'
import { memo, type ComponentType } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../ui/index.ts'
import { useDelayedValue } from './use-delayed-value.ts'

const OFFSCREEN_DELAY_FRAME_COUNT = 2

export interface CatalogueCellProps extends CardSearchResult {
  width: number
}

interface CellContentProps {
  Cell: ComponentType<CatalogueCellProps>
  result: CardSearchResult
  width: number
}

const CellContent = memo(function CellContent({ Cell, result, width }: CellContentProps) {
  return (
    <View style={styles.cell}>
      <Cell {...result} width={width} />
    </View>
  )
})

/** Moving a row and drawing its faces would overrun one frame, so a cell that is out of sight draws its face later. */
export function GridCell({ result, isOffscreen, ...contentProps }: CellContentProps & { isOffscreen: boolean }) {
  const drawnResult = useDelayedValue(result, isOffscreen ? OFFSCREEN_DELAY_FRAME_COUNT : 0)
  return <CellContent {...contentProps} result={drawnResult} />
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.sm } })
