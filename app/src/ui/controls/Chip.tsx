import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Animated, ScrollView, StyleSheet, View } from 'react-native'
import { Icon } from '../Icon.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { useFade } from '../motion/hooks.ts'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens.ts'
import { PressableScale } from './PressableScale.tsx'

const CHIP_HEIGHT = 34
const TRAILING_ICONS = { dropdown: ChevronDown, clear: X }

interface ChipProps {
  label: string
  onPress: () => void
  selected?: boolean
  leading?: ReactNode
  trailing?: keyof typeof TRAILING_ICONS
  accessibilityLabel?: string
}

/** A chip with `selected` and no `trailing` icon has the checkbox role. Any other chip is a button. */
export function Chip({ label, onPress, selected, leading, trailing, accessibilityLabel }: ChipProps) {
  const styles = useStyles()
  const selectionOpacity = useFade(selected ?? false)
  const isToggle = selected !== undefined && !trailing
  const color = selected ? 'text' : 'text2'

  function handlePress() {
    playHaptic('selection')
    onPress()
  }

  return (
    <PressableScale
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={accessibilityLabel ?? label}
      style={styles.target}
      onPress={handlePress}
    >
      <View style={styles.chip}>
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.outline, styles.selection, { opacity: selectionOpacity }]}
        />
        {leading && <View>{leading}</View>}
        <Text variant="bodyMedium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailing && <Icon icon={TRAILING_ICONS[trailing]} color={color} size={14} />}
      </View>
    </PressableScale>
  )
}

/** Scrolls horizontally from one screen edge to the other, through the parent's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 11,
  },
  outline: { borderRadius: CHIP_HEIGHT, borderWidth: 1, borderColor: colors.line },
  selection: { borderColor: colors.accent, backgroundColor: colors.accentBg },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: 6, paddingHorizontal: spacing.lg },
}))
