import { Animated, View } from 'react-native'
import { FontScaleLimit } from '../font-scale.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { useFade } from '../motion/hooks.ts'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, radii } from '../theme/tokens.ts'
import { PressableScale } from './PressableScale.tsx'

const INDICATOR_INSET = 3

interface SegmentProps {
  label: string
  count?: number
  isSelected: boolean
  onPress: () => void
}

function Segment({ label, count, isSelected, onPress }: SegmentProps) {
  const styles = useStyles()
  const indicatorOpacity = useFade(isSelected)
  const color = isSelected ? 'bg' : 'text2'
  return (
    <PressableScale role="tab" aria-selected={isSelected} style={styles.segment} onPress={onPress}>
      <Animated.View style={[styles.indicator, { opacity: indicatorOpacity }]} />
      <FontScaleLimit>
        <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="bodyMedium" color={color}>
            {count}
          </Text>
        )}
      </FontScaleLimit>
    </PressableScale>
  )
}

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedTabs<Value extends string>({ options, value, onChange }: SegmentedTabsProps<Value>) {
  const styles = useStyles()

  function selectValue(nextValue: Value) {
    if (nextValue === value) return
    playHaptic('selection')
    onChange(nextValue)
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 6,
  },
  indicator: {
    position: 'absolute',
    inset: INDICATOR_INSET,
    borderRadius: radii.control - INDICATOR_INSET,
    backgroundColor: colors.text,
  },
  label: { flexShrink: 1 },
}))
