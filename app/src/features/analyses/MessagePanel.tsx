import type { ReactNode } from 'react'
import { Column, Icon, Panel, Row, spacing, Text, type IconComponent } from '../../ui/index.ts'

interface MessagePanelProps {
  icon: IconComponent
  title: string
  message: string
  children?: ReactNode
}

export function MessagePanel({ icon, title, message, children }: MessagePanelProps) {
  return (
    <Panel>
      <Column gap={spacing.md}>
        <Row gap={spacing.md} align="flex-start">
          <Icon icon={icon} color="accent" />
          <Column grow gap={2}>
            <Text variant="row">{title}</Text>
            <Text color="text2">{message}</Text>
          </Column>
        </Row>
        {children}
      </Column>
    </Panel>
  )
}
