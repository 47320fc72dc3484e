import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { spacing } from '../theme/tokens.ts'

interface FlexProps extends ViewProps {
  gap?: number
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the remaining space in the parent. */
  grow?: boolean
}

export function Column({ gap, align, justify, grow, style, ...viewProps }: FlexProps) {
  return (
    <View style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]} {...viewProps} />
  )
}

export function Row({ gap = spacing.sm, align = 'center', wrap, style, ...flexProps }: FlexProps & { wrap?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...flexProps} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
})
