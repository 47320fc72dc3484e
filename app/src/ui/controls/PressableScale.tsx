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

/** A Pressable that dims and shrinks while pressed. With Reduce Motion it only dims. */
export function PressableScale({ role = 'button', style, ...pressableProps }: PressableScaleProps) {
  const scale = useAnimatedValue(1)
  const opacity = useAnimatedValue(1)

  function animatePress(targetScale: number, targetOpacity: number) {
    createTiming(opacity, targetOpacity, PRESS_DURATION_MS).start()
    if (!useReducedMotion.getState()) createTiming(scale, targetScale, PRESS_DURATION_MS).start()
  }

  return (
    <AnimatedPressable
      role={role}
      style={[{ opacity, transform: [{ scale }] }, style]}
      onPressIn={() => animatePress(PRESSED_SCALE, PRESSED_OPACITY)}
      onPressOut={() => animatePress(1, 1)}
      {...pressableProps}
    />
  )
}
