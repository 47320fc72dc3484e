import type { ReactNode } from 'react'
import { useIsLargeText } from '../font-scale.tsx'
import { spacing } from '../theme/tokens.ts'
import { Column, Row } from './Flex.tsx'

interface SplitRowProps {
  trailing: ReactNode
  children: ReactNode
}

/** Places `trailing` beside `children`, or below them at large system text sizes. */
export function SplitRow({ trailing, children }: SplitRowProps) {
  if (useIsLargeText()) {
    return (
      <Column gap={spacing.sm}>
        <Column>{children}</Column>
        <Row>{trailing}</Row>
      </Column>
    )
  }
  return (
    <Row>
      <Column grow>{children}</Column>
      {trailing}
    </Row>
  )
}
