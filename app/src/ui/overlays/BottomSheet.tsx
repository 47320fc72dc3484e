import X from 'lucide-react-native/icons/x'
import { useEffect, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, PanResponder, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '../controls/IconButton.tsx'
import { FontScaleLimit, MAX_COMPACT_FONT_SCALE } from '../font-scale.tsx'
import { getBottomPadding } from '../layout/bottom-padding.ts'
import { Row } from '../layout/Flex.tsx'
import { FormScrollView } from '../layout/FormScrollView.tsx'
import { createSpring, useReducedMotion } from '../motion/animation.ts'
import { useAnimatedValue } from '../motion/hooks.ts'
import { Text } from '../Text.tsx'
import { createStyles } from '../theme/ThemeProvider.tsx'
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens.ts'
import { ModalLayer } from './ModalLayer.tsx'

const ENTRY_OFFSET = 240
const DISMISS_DISTANCE = 80

interface BottomSheetProps {
  visible: boolean
  title: string
  onClose: () => void
  /** Called once the sheet is presented. iOS cannot present another native view before that. */
  onShow?: () => void
  footer?: ReactNode
  /** Pass false when the content contains its own list. */
  scroll?: boolean
  children?: ReactNode
}

function Sheet({ title, onClose, footer, scroll = true, children }: Omit<BottomSheetProps, 'visible'>) {
  const { t } = useTranslation('common')
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const offset = useAnimatedValue(useReducedMotion() ? 0 : ENTRY_OFFSET)
  // Clamped, so that neither the spring's overshoot nor an upward drag lifts the sheet off the screen's edge.
  const translateY = offset.interpolate({ inputRange: [0, 1], outputRange: [0, 1], extrapolateLeft: 'clamp' })

  useEffect(() => createSpring(offset, 0).start(), [offset])

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        // A native Modal claims every touch that is not claimed at its start, and never hands it to a child.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(dy),
        onPanResponderEnd: (_event, { dy }) => {
          createSpring(offset, 0).start()
          if (dy > DISMISS_DISTANCE) onClose()
        },
      }),
    [offset, onClose],
  )

  const insetStyle = {
    marginTop: insets.top + MIN_TARGET_SIZE,
    paddingBottom: getBottomPadding(insets.bottom, spacing.lg),
  }
  return (
    <Animated.View style={[styles.sheet, insetStyle, { transform: [{ translateY }] }]}>
      <View {...dragResponder.panHandlers}>
        <View style={styles.handle} />
        <Row style={styles.header}>
          <Text variant="section" role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} color="text2" label={t('actions.close')} onPress={onClose} />
        </Row>
      </View>
      {scroll ? (
        <FormScrollView contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </Animated.View>
  )
}

export function BottomSheet({ visible, onShow, ...sheetProps }: BottomSheetProps) {
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer
      visible={visible}
      label={sheetProps.title}
      justify="flex-end"
      keyboardOverlap={getBottomPadding(insets.bottom, spacing.lg) - spacing.lg}
      onDismiss={sheetProps.onClose}
      onShow={onShow}
    >
      <Sheet {...sheetProps} />
    </ModalLayer>
  )
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 6, borderRadius: 2, backgroundColor: colors.line },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fixedContent: { flexShrink: 1 },
  contentAboveFooter: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}))
