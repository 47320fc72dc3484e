import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PressableScale } from '../controls/PressableScale.tsx'
import { Icon, type IconComponent } from '../Icon.tsx'
import { Text } from '../Text.tsx'
import { spacing } from '../theme/tokens.ts'
import { Column } from './Flex.tsx'
import { SplitRow } from './SplitRow.tsx'

interface ListRowProps {
  title: string
  subtitle?: ReactNode
  icon?: IconComponent
  leading?: ReactNode
  /** Moves below the title at large system text sizes. */
  trailing?: ReactNode
  /** A small mark that always stays at the end of the row. */
  indicator?: ReactNode
  chevron?: boolean
  destructive?: boolean
  accessibilityLabel?: string
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  indicator,
  chevron,
  destructive,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const texts = (
    <>
      <Text variant="row" color={destructive ? 'bad' : 'text'}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? <Text color="text2">{subtitle}</Text> : subtitle}
    </>
  )
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'bad' : 'text2'} size={20} />}
      {leading}
      <Column grow>{trailing ? <SplitRow trailing={trailing}>{texts}</SplitRow> : texts}</Column>
      {indicator}
      {chevron && <Icon icon={ChevronRight} color="text3" size={18} />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <PressableScale aria-label={accessibilityLabel} style={styles.row} onPress={onPress}>
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
})
