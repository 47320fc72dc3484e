import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PressableScale } from '../controls/PressableScale.tsx'
import { Icon, type IconComponent } from '../Icon.tsx'
import { Text } from '../Text.tsx'
import { spacing } from '../theme/tokens.ts'
import { Column } from './Flex.tsx'

interface ListRowProps {
  title: string
  subtitle?: ReactNode
  icon?: IconComponent
  leading?: ReactNode
  /** The current value of a setting, shown at the end of the row. */
  value?: string
  trailing?: ReactNode
  chevron?: boolean
  destructive?: boolean
  accessibilityLabel?: string
  onPress?: () => void
  onLongPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  chevron,
  destructive,
  accessibilityLabel,
  onPress,
  onLongPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'bad' : 'text2'} size={20} />}
      {leading}
      <Column grow>
        <Text variant="row" color={destructive ? 'bad' : 'text'}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text color="text2">{subtitle}</Text> : subtitle}
      </Column>
      {value ? (
        <Text color="text2" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="text3" size={18} />}
    </>
  )
  if (!onPress && !onLongPress) return <View style={styles.row}>{content}</View>
  return (
    <PressableScale aria-label={accessibilityLabel} style={styles.row} onPress={onPress} onLongPress={onLongPress}>
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
  value: { maxWidth: '55%' },
})
