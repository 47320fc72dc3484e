import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PressableScale } from '../controls/PressableScale.tsx'
import { Icon } from '../Icon.tsx'
import { Text } from '../Text.tsx'
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens.ts'
import { Column, Row } from './Flex.tsx'

interface SectionProps {
  title: string
  caption?: string
  action?: { label: string; onPress: () => void }
  children?: ReactNode
}

export function Section({ title, caption, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="section" role="heading" style={styles.text}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="text3" style={styles.text}>
            {caption}
          </Text>
        ) : null}
        {action && (
          <PressableScale style={styles.action} onPress={action.onPress}>
            <Text variant="bodyStrong" color="accent">
              {action.label}
            </Text>
            <Icon icon={ChevronRight} color="accent" size={16} />
          </PressableScale>
        )}
      </Row>
      <Column gap={spacing.sm}>{children}</Column>
    </View>
  )
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already supplies most of the space above the title.
  section: { marginTop: -spacing.sm },
  header: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', rowGap: 0, paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.sm,
  },
})
