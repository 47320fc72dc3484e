import { useEffect, type ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { createLoop, HERO_COLORS, useAnimatedValue, useReducedMotion } from '../../ui/index.ts'

const STROKE_WIDTH = 8
const ROTATION_PERIOD_MS = 1400

interface ScoreRingProps {
  size: number
  /** The filled part of the ring, from 0 to 1. */
  fraction: number
  color: string
  isSpinning?: boolean
  children: ReactNode
}

function useRotation(isSpinning: boolean) {
  const turn = useAnimatedValue(0)
  const isMotionReduced = useReducedMotion()
  useEffect(() => {
    if (!isSpinning || isMotionReduced) return
    const animation = createLoop(turn, ROTATION_PERIOD_MS)
    animation.start()
    return () => animation.stop()
  }, [isSpinning, isMotionReduced, turn])
  // An SVG circle starts at its rightmost point, and the ring starts at the top.
  return turn.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '270deg'] })
}

export function ScoreRing({ size, fraction, color, isSpinning = false, children }: ScoreRingProps) {
  const rotate = useRotation(isSpinning)
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' }
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]} aria-hidden>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={HERO_COLORS.border} />
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } })
