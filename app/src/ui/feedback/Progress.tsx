import { memo } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { mixColors } from '../theme/mix-colors.ts'
import { createStyles } from '../theme/ThemeProvider.tsx'

const BAR_HEIGHT = 6

interface ProgressSegmentsProps {
  value: number
  total: number
  /** The accessible name. */
  label: string
  /** Outlines the first unfilled segment. */
  highlightNext?: boolean
  style?: StyleProp<ViewStyle>
}

const Segment = memo(function Segment({ isFilled, isOutlined }: { isFilled: boolean; isOutlined?: boolean }) {
  const styles = useStyles()
  return <View style={[styles.track, styles.segment, isFilled && styles.filled, isOutlined && styles.next]} />
})

export function ProgressSegments({ value, total, label, highlightNext, style }: ProgressSegmentsProps) {
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.segments, style]}
    >
      {Array.from({ length: total }, (_, index) => (
        <Segment key={index} isFilled={index < value} isOutlined={highlightNext && index === value} />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  segments: { flexDirection: 'row', gap: 3 },
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: mixColors(colors.line, colors.accent, 0.12),
  },
  segment: { width: 16, flexGrow: 1, flexShrink: 1 },
  filled: { backgroundColor: colors.accent },
  next: { borderWidth: 1, borderColor: colors.warn, backgroundColor: 'transparent' },
}))
