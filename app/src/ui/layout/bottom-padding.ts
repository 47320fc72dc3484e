import { Platform } from 'react-native'

/**
 * Returns the padding that keeps a control at least `gap` from the screen's bottom edge and its system bar.
 * The `inset` of iOS includes a margin above the home indicator. Android's is only the navigation bar's height.
 */
export function getBottomPadding(inset: number, gap: number): number {
  return Platform.OS === 'android' ? inset + gap : Math.max(inset, gap)
}
