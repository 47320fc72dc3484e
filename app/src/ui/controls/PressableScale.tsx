import { useState } from 'react'
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { createTiming, useReducedMotion } from '../motion/animation.ts'
import { useAnimatedValue } from '../motion/hooks.ts'

const PRESSED_SCALE = 0.97
const PRESSED_OPACITY = 0.75
const PRESS_DURATION_MS = 90

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>
}

function createPressStyle(progress: Animated.Value) {
  const interpolateTo = (pressedValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] })
  const opacity = interpolateTo(PRESSED_OPACITY)
  return useReducedMotion.getState() ? { opacity } : { opacity, transform: [{ scale: interpolateTo(PRESSED_SCALE) }] }
}

/** A Pressable that dims and shrinks while pressed. With Reduce Motion it only dims. */
export function PressableScale({ role = 'button', style, ...pressableProps }: PressableScaleProps) {
  const progress = useAnimatedValue(0)
  // Most pressables are never pressed, so the animated nodes are attached on the first press.
  const [pressStyle, setPressStyle] = useState<ReturnType<typeof createPressStyle>>()

  function startPress() {
    if (!pressStyle) setPressStyle(createPressStyle(progress))
    createTiming(progress, 1, PRESS_DURATION_MS).start()
  }

  return (
    <AnimatedPressable
      role={role}
      style={pressStyle ? [pressStyle, style] : style}
      onPressIn={startPress}
      onPressOut={() => createTiming(progress, 0, PRESS_DURATION_MS).start()}
      {...pressableProps}
    />
  )
}
