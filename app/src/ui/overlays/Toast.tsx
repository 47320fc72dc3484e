import { useEffect, useId } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { Notice } from '../feedback/Notice.tsx'
import { useAnnouncement } from '../feedback/use-announcement.ts'
import { createTiming, FADE_DURATION_MS } from '../motion/animation.ts'
import { useAnimatedValue } from '../motion/hooks.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'

const TOAST_DURATION_MS = 3500

interface ToastContent {
  message: string
  tone: 'good' | 'bad' | 'warn'
}

const useToastStore = create<{ toast: ToastContent | null; hostIds: string[] }>(() => ({ toast: null, hostIds: [] }))

/** Shows `message` briefly, replacing any current toast. */
export function showToast(message: string, tone: ToastContent['tone'] = 'good'): void {
  useToastStore.setState({ toast: { message, tone } })
}

function Toast({ toast }: { toast: ToastContent }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const opacity = useAnimatedValue(0)
  useAnnouncement(toast.message)

  useEffect(() => {
    createTiming(opacity, 1, FADE_DURATION_MS).start()
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [opacity, toast])

  return (
    <Animated.View role="alert" style={[styles.toast, { top: insets.top + spacing.md, opacity }]}>
      <Notice message={toast.message} tone={toast.tone} style={{ borderWidth: 1, borderColor: colors[toast.tone] }} />
    </Animated.View>
  )
}

/** A native modal covers the root view, so each modal mounts its own host and only the newest host draws the toast. */
export function ToastHost() {
  const hostId = useId()
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null))

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }))
    return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }))
  }, [hostId])

  return toast && <Toast toast={toast} />
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
})
