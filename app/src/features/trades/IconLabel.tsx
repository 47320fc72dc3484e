import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, Row, spacing, Text, useIsCompact, type ColorName, type IconComponent } from '../../ui/index.ts'

interface IconLabelProps {
  icon: IconComponent
  label: string
  color?: ColorName
  children?: ReactNode
}

export function IconLabel({ icon, label, color = 'text2', children }: IconLabelProps) {
  const isCompact = useIsCompact()
  return (
    <Row gap={isCompact ? spacing.xs : 6}>
      <Icon icon={icon} color={color} size={15} />
      <Text variant={isCompact ? 'caption' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } })
