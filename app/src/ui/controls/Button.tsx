import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconComponent } from '../Icon.tsx'
import { Text } from '../Text.tsx'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { MIN_TARGET_SIZE, radii, spacing, TONES, type ColorName } from '../theme/tokens.ts'
import { PressableScale } from './PressableScale.tsx'

export type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'text'

interface ButtonColors {
  foreground: ColorName
  background?: ColorName
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: TONES.accent,
  neutral: { foreground: 'text', background: 'raised' },
  danger: TONES.bad,
  text: { foreground: 'accent' },
}

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return { foreground: 'text3', background: variant === 'text' ? undefined : 'raised' }
}

interface ButtonProps {
  label: string
  onPress: () => void
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant
  icon?: IconComponent
  disabled?: boolean
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean
  accessibilityLabel?: string
  accessibilityHint?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  loading,
  accessibilityLabel,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { colors } = useTheme()
  const { foreground, background } = disabled ? getDisabledColors(variant) : VARIANT_COLORS[variant]
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={loading}
      accessibilityHint={accessibilityHint}
      disabled={disabled || loading}
      style={[styles.button, background ? { backgroundColor: colors[background] } : styles.textButton, style]}
      onPress={() => onPress()}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon icon={icon} color={foreground} size={18} />}
      <Text variant="row" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  textButton: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
