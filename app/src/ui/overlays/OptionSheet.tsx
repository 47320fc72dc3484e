import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../controls/Button.tsx'
import { CheckIndicator } from '../controls/Checkbox.tsx'
import { PressableScale } from '../controls/PressableScale.tsx'
import { ListRow } from '../layout/ListRow.tsx'
import { playHaptic } from '../motion/haptics.ts'
import { BottomSheet } from './BottomSheet.tsx'

export interface SheetOption<Value> {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
}

interface OptionSheetProps<Value> {
  visible: boolean
  title: string
  options: readonly SheetOption<Value>[]
  selectedValues: readonly Value[]
  /** Called with the pressed option's value, whether or not it was already selected. */
  onSelect: (value: Value) => void
  onClose: () => void
  /** Keeps the sheet open after a selection. */
  multiple?: boolean
}

export function OptionSheet<Value extends string | number>({
  visible,
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  multiple,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation('common')

  function selectValue(value: Value) {
    playHaptic('selection')
    onSelect(value)
    if (!multiple) onClose()
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('actions.done')} onPress={onClose} />}
    >
      <View role={multiple ? 'group' : 'radiogroup'}>
        {options.map(({ value, label, description, leading }) => {
          const isSelected = selectedValues.includes(value)
          return (
            <PressableScale
              key={value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={label}
              accessibilityHint={description}
              onPress={() => selectValue(value)}
            >
              <ListRow
                title={label}
                subtitle={description}
                leading={leading}
                trailing={<CheckIndicator checked={isSelected} round={!multiple} />}
              />
            </PressableScale>
          )
        })}
      </View>
    </BottomSheet>
  )
}
