import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconComponent } from '../Icon.tsx'
import { Column, Row } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { radii, spacing, TONES, type Tone } from '../theme/tokens.ts'

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  bad: CircleAlert,
  warn: TriangleAlert,
}

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconComponent
  style?: StyleProp<ViewStyle>
  /** Shown below the message. */
  children?: ReactNode
}

export function Notice({ message, tone = 'neutral', icon = TONE_ICONS[tone], style, children }: NoticeProps) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  return (
    <Column gap={spacing.sm} style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Row align="flex-start">
        <Icon icon={icon} color={foreground} size={18} />
        <Text variant="bodyMedium" color={foreground} style={styles.message}>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  notice: { maxWidth: '100%', padding: spacing.md, borderRadius: radii.control },
  message: { flexShrink: 1 },
})
