import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconComponent } from '../Icon.tsx'
import { Row } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { radii, spacing, TONES, type Tone } from '../theme/tokens.ts'

interface TagProps {
  label: string
  tone?: Tone
  icon?: IconComponent
  style?: StyleProp<ViewStyle>
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  // The outer row keeps the tag at its content's width inside a column.
  return (
    <Row style={[styles.shrink, style]}>
      <Row gap={spacing.xs} style={[styles.shrink, styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text variant="captionStrong" color={foreground} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 5, borderRadius: radii.tag },
  shrink: { flexShrink: 1 },
})
