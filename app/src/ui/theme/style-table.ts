import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native'

/** Creates one static style for each entry of `table`, so that components select a style instead of building one. */
export function createStyleTable<Key extends string, Value, Style extends ViewStyle | TextStyle>(
  table: Record<Key, Value>,
  createStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(table).map(([key, value]) => [key, createStyle(value)])
  return StyleSheet.create(Object.fromEntries(entries))
}
