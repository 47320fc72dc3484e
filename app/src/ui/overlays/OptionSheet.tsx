import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { OptionRow } from '../controls/OptionRow.tsx'
import { ListRow } from '../layout/ListRow.tsx'
import { BottomSheet } from './BottomSheet.tsx'

/** Fills the tallest sheet. */
const INITIAL_ROW_COUNT = 16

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
  /** Omit it when the options are actions, which then have no radio button. */
  selectedValue?: Value | null
  /** Called with the pressed option's value, whether or not it was already selected. */
  onSelect: (value: Value) => void
  onClose: () => void
}

export function OptionSheet<Value extends string | number>({
  visible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const hasSelection = selectedValue !== undefined

  function selectValue(value: Value) {
    onSelect(value)
    onClose()
  }

  function renderOption({ value, label, description, leading }: SheetOption<Value>) {
    const rowProps = { title: label, subtitle: description, leading, onPress: () => selectValue(value) }
    return hasSelection ? (
      <OptionRow {...rowProps} checked={value === selectedValue} />
    ) : (
      <ListRow {...rowProps} chevron />
    )
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} scroll={false}>
      <View role={hasSelection ? 'radiogroup' : undefined} style={styles.group}>
        {/* Unlike LegendList, a FlatList takes the height of its content. */}
        <FlatList
          data={options}
          initialNumToRender={INITIAL_ROW_COUNT}
          keyExtractor={({ value }) => String(value)}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => renderOption(item)}
        />
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({ group: { flexShrink: 1 } })
