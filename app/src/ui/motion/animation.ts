import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native'
import { create } from 'zustand'

const useNativeDriver = Platform.OS !== 'web'

export const FADE_DURATION_MS = 150

/** Returns the system's Reduce Motion setting. Event handlers read it with `getState()`, without subscribing. */
export const useReducedMotion = create<boolean>(() => false)

const setReducedMotion = (isEnabled: boolean) => useReducedMotion.setState(isEnabled, true)
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion)
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion)

export function createTiming(value: Animated.Value, toValue: number, duration: number, delay = 0) {
  return Animated.timing(value, { toValue, duration, delay, useNativeDriver })
}

/** Repeats a linear animation of `value` to 1. */
export function createLoop(value: Animated.Value, duration: number) {
  return Animated.loop(Animated.timing(value, { toValue: 1, duration, easing: Easing.linear, useNativeDriver }))
}

export function createSpring(value: Animated.Value, toValue: number) {
  return Animated.spring(value, { toValue, damping: 22, stiffness: 260, useNativeDriver })
}
