import { Animated, StyleSheet, View } from 'react-native'
import type { IconComponent } from '../Icon.tsx'
import { ListRow } from '../layout/ListRow.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { useFade } from '../motion/hooks.ts'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { PressableScale } from './PressableScale.tsx'

const THUMB_SIZE = 20
const TRACK_PADDING = 4

interface SwitchRowProps {
  icon: IconComponent
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control, because the platform's Switch is smaller than a touch target. */
export function SwitchRow({ icon, title, subtitle, value, onChange }: SwitchRowProps) {
  const styles = useStyles()
  const progress = useFade(value)
  const translateX = Animated.multiply(progress, THUMB_SIZE)

  function toggleValue() {
    playHaptic('selection')
    onChange(!value)
  }

  const indicator = (
    <View style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.activeTrack, { opacity: progress }]} />
      <Animated.View style={[styles.thumb, value && styles.activeThumb, { transform: [{ translateX }] }]} />
    </View>
  )
  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={toggleValue}
    >
      <ListRow icon={icon} title={title} subtitle={subtitle} indicator={indicator} />
    </PressableScale>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 2 * (THUMB_SIZE + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, backgroundColor: colors.text3 },
  activeThumb: { backgroundColor: colors.onAccent },
}))
