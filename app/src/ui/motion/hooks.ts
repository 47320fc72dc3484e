import { useCallback, useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'
import { createTiming, FADE_DURATION_MS, useReducedMotion } from './animation.ts'

const SHAKE_OFFSETS = [-4, 4, -4, 4, 0]
const SHAKE_STEP_MS = 45
const COUNT_UP_DURATION_MS = 700

export function useAnimatedValue(initialValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue))
  return value
}

/** Returns an opacity that fades to 1 or 0 whenever `isVisible` changes. */
export function useFade(isVisible: boolean): Animated.Value {
  const opacity = useAnimatedValue(isVisible ? 1 : 0)
  const wasVisible = useRef(isVisible)
  useEffect(() => {
    if (wasVisible.current === isVisible) return
    wasVisible.current = isVisible
    createTiming(opacity, isVisible ? 1 : 0, FADE_DURATION_MS).start()
  }, [isVisible, opacity])
  return opacity
}

/** Returns a style for an Animated.View and the function that shakes it. */
export function useShake() {
  const translateX = useAnimatedValue(0)
  const shake = useCallback(() => {
    if (useReducedMotion.getState()) return
    Animated.sequence(SHAKE_OFFSETS.map((offset) => createTiming(translateX, offset, SHAKE_STEP_MS))).start()
  }, [translateX])
  return { shakeStyle: { transform: [{ translateX }] }, shake }
}

/** Counts from 0 to `target`. The caller re-renders on every frame, so call it in a leaf component. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion()
  const counter = useAnimatedValue(0)
  const [currentValue, setCurrentValue] = useState(0)
  useEffect(() => {
    if (isMotionReduced) return
    const listenerId = counter.addListener(({ value }) => setCurrentValue(value))
    const easing = Easing.out(Easing.cubic)
    Animated.timing(counter, {
      toValue: target,
      duration: COUNT_UP_DURATION_MS,
      easing,
      useNativeDriver: false,
    }).start()
    return () => {
      counter.stopAnimation()
      counter.removeListener(listenerId)
    }
  }, [counter, isMotionReduced, target])
  return isMotionReduced ? target : currentValue
}
