import type { ReactNode } from 'react'
import { CheckIndicator, ListRow, PressableScale } from '../../ui/index.ts'

interface RadioRowProps {
  title: string
  subtitle?: ReactNode
  leading?: ReactNode
  checked: boolean
  onPress(): void
}

export function RadioRow({ checked, onPress, ...rowProps }: RadioRowProps) {
  return (
    <PressableScale role="radio" aria-checked={checked} onPress={onPress}>
      <ListRow {...rowProps} trailing={<CheckIndicator round checked={checked} />} />
    </PressableScale>
  )
}
