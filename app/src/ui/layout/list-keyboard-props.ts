import { Platform, type ScrollViewProps } from 'react-native'

/**
 * Lets a tap reach the rows of a LegendList while the keyboard is open. Native only, because the list's web build
 * forwards the prop to a DOM element.
 */
export const LIST_KEYBOARD_PROPS = Platform.select<Pick<ScrollViewProps, 'keyboardShouldPersistTaps'>>({
  native: { keyboardShouldPersistTaps: 'handled' },
})
