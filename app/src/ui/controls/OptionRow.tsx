import type { ReactNode } from 'react'
import { ListRow } from '../layout/ListRow.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { CheckIndicator } from './Checkbox.tsx'
import { PressableScale } from './PressableScale.tsx'

interface OptionRowProps {
  title: string
  subtitle?: ReactNode
  leading?: ReactNode
  checked: boolean
  onPress(): void
}

export function OptionRow({ checked, onPress, ...rowProps }: OptionRowProps) {
  function selectOption() {
    playHaptic('selection')
    onPress()
  }

  return (
    <PressableScale role="radio" aria-checked={checked} onPress={selectOption}>
      <ListRow {...rowProps} indicator={<CheckIndicator round checked={checked} />} />
    </PressableScale>
  )
}
