import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'

const SCROLL_THROTTLE_MS = 50

interface ScreenProps {
  header?: ReactNode
  /** Full-width content between the header and the body, such as a RetryBanner. */
  banner?: ReactNode
  /** Pinned above the home indicator or the keyboard. */
  footer?: ReactNode
  /** Drawn behind everything, including the status bar. */
  background?: ReactNode
  /** Pass false when the body contains its own list. */
  scroll?: boolean
  padded?: boolean
  gap?: number
  onScroll?: ScrollViewProps['onScroll']
  children?: ReactNode
}

export function Screen({
  header,
  banner,
  footer,
  background,
  scroll = true,
  padded = true,
  gap = spacing.md,
  onScroll,
  children,
}: ScreenProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  const bottomInset = isAboveTabBar ? 0 : insets.bottom
  const bodyInset = footer ? 0 : bottomInset
  const bodyStyle = { gap, paddingHorizontal: padded ? spacing.lg : 0 }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      <View style={{ paddingTop: Math.max(insets.top, spacing.sm) }}>{header}</View>
      {banner}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={onScroll}
          contentContainerStyle={[styles.scrollContent, bodyStyle, { paddingBottom: bodyInset + spacing.lg }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, bodyStyle, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}))
