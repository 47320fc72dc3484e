import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { use, useDeferredValue, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FontScaleLimit } from '../font-scale.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'
import { getBottomPadding } from './bottom-padding.ts'
import { FormScrollView } from './FormScrollView.tsx'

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
  /** Pass false for the screen that replaces the splash screen, which has no tap to respond to. */
  deferBody?: boolean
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
  deferBody = true,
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
  const footerPadding = getBottomPadding(bottomInset, spacing.md)
  // The keyboard covers the home indicator, so the footer's inset moves behind it.
  const keyboardOffset = footer ? spacing.md - footerPadding : 0
  // Navigation shows the header at once, and the body follows in an interruptible render.
  const body = useDeferredValue(true, !deferBody) && children
  const bodyStyle = { gap, paddingHorizontal: padded ? spacing.lg : 0 }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      <FontScaleLimit>
        <View style={{ paddingTop: Math.max(insets.top, spacing.sm) }}>{header}</View>
        {banner}
      </FontScaleLimit>
      {scroll ? (
        <FormScrollView
          onScroll={onScroll}
          contentContainerStyle={[styles.scrollContent, bodyStyle, { paddingBottom: bodyInset + spacing.lg }]}
        >
          {body}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, bodyStyle, { paddingBottom: bodyInset }]}>{body}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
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
