import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { spacing } from '../theme/tokens.ts'

interface FlexProps extends ViewProps {
  gap?: number
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the remaining space in the parent. */
  grow?: boolean
}

const getLayoutStyle = memoizeByArguments(
  (gap?: number, alignItems?: FlexProps['align'], justifyContent?: FlexProps['justify']) =>
    StyleSheet.create({ layout: { gap, alignItems, justifyContent } }).layout,
)

export function Column({ gap, align, justify, grow, style, ...viewProps }: FlexProps) {
  return <View style={[getLayoutStyle(gap, align, justify), grow && styles.grow, style]} {...viewProps} />
}

export function Row(props: FlexProps & { wrap?: boolean }) {
  const { gap = spacing.sm, align = 'center', justify, grow, wrap, style, ...viewProps } = props
  return (
    <View
      style={[styles.row, getLayoutStyle(gap, align, justify), grow && styles.grow, wrap && styles.wrap, style]}
      {...viewProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
})
