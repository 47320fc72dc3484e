import { createContext, type PropsWithChildren } from 'react'
import { useWindowDimensions } from 'react-native'

export const MAX_FONT_SCALE = 2
/** The limit for text that is already large, or whose container cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE)

/** Limits the text in `children` to `MAX_COMPACT_FONT_SCALE`. For pinned bars and fixed-width columns. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
}

/** Returns whether the system text size is too large for text to share a row with a control. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE
}
