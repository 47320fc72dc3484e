import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native'
import { MAX_FONT_SCALE, MaxFontScaleContext } from '../font-scale.tsx'
import { ThemeProvider } from '../theme/ThemeProvider.tsx'
import { SCRIM_COLOR } from '../theme/tokens.ts'
import { ToastHost } from './Toast.tsx'

interface ModalLayerProps {
  visible: boolean
  label: string
  justify: 'center' | 'flex-end'
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void
  onShow?: () => void
  /** The height at the bottom of `children` that the keyboard may cover. */
  keyboardOverlap?: number
  children: ReactNode
}

export function ModalLayer({
  visible,
  label,
  justify,
  onDismiss,
  onShow,
  keyboardOverlap = 0,
  children,
}: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      {/* Restores the system theme for a modal opened from inside a HeroPanel. */}
      <ThemeProvider>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-keyboardOverlap}
          style={[styles.layer, { justifyContent: justify }]}
          onAccessibilityEscape={onDismiss}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, styles.scrim]}
            onPress={onDismiss}
          />
          {/* Lifts the limit of a pinned bar that opened the modal. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
          {visible && <ToastHost />}
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  scrim: { backgroundColor: SCRIM_COLOR },
})
