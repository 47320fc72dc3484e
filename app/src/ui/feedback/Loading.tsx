import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Animated, type DimensionValue } from 'react-native'
import { createTiming } from '../motion/animation.ts'
import { useAnimatedValue } from '../motion/hooks.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { radii, type ColorName } from '../theme/tokens.ts'

const SKELETON_DELAY_MS = 200
const PULSE_DURATION_MS = 1200

interface SkeletonProps {
  width?: DimensionValue
  height: number
  radius?: number
  color?: ColorName
}

/** Reserves its space at once but appears only after a delay, so that fast loads do not flash. */
export function Skeleton({ width, height, radius = radii.panel, color = 'raised' }: SkeletonProps) {
  const { colors } = useTheme()
  const opacity = useAnimatedValue(0)

  useEffect(() => {
    const steps = [1, 0.5].map((targetOpacity) => createTiming(opacity, targetOpacity, PULSE_DURATION_MS / 2))
    const pulse = Animated.loop(Animated.sequence(steps), { resetBeforeIteration: false })
    const timer = setTimeout(() => pulse.start(), SKELETON_DELAY_MS)
    return () => {
      clearTimeout(timer)
      pulse.stop()
    }
  }, [opacity])

  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors[color] }}
    />
  )
}

export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  return <ActivityIndicator aria-label={t('loading')} size={size} color={colors.accent} />
}
