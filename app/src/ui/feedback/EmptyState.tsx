import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { Column } from '../layout/Flex.tsx'
import { Text } from '../Text.tsx'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { spacing } from '../theme/tokens.ts'

const CARD_OUTLINE = { x: -35, y: -49, width: 70, height: 98, rx: 10, strokeWidth: 1.5 }
const SPARK_PATH = 'M0-16Q3-3 16 0 3 3 0 16-3 3-16 0-3-3 0-16Z'

function FannedCards() {
  const { colors } = useTheme()
  const sideCard = { ...CARD_OUTLINE, fill: colors.surface, stroke: colors.text3, strokeOpacity: 0.55 }
  return (
    <Svg aria-hidden width={184} height={120} viewBox="-92 -52 184 120">
      <Rect {...sideCard} transform="translate(-42 9) rotate(-15)" />
      <Rect {...sideCard} transform="translate(42 9) rotate(15)" />
      <Rect {...CARD_OUTLINE} fill={colors.accentBg} stroke={colors.accent} />
      <Path d={SPARK_PATH} fill={colors.accent} />
    </Svg>
  )
}

interface EmptyStateProps {
  title: string
  message: string
  /** The buttons for the next step. */
  children?: ReactNode
}

export function EmptyState({ title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap={spacing.xl} style={styles.container}>
      <FannedCards />
      <Column gap={spacing.sm} style={styles.block}>
        <Text variant="figure24" role="heading" align="center">
          {title}
        </Text>
        <Text variant="paragraph" color="text2" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap={spacing.sm} style={styles.block}>
          {children}
        </Column>
      )}
    </Column>
  )
}

/** Replaces content that could not be downloaded and has no copy on the device. */
export function UnreachableState({ children }: Pick<EmptyStateProps, 'children'>) {
  const { t } = useTranslation('common')
  return (
    <EmptyState title={t('offline.unreachableTitle')} message={t('offline.unreachableMessage')}>
      {children}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  block: { width: '100%', maxWidth: 290 },
})
