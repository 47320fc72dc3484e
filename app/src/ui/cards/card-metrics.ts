import { useWindowDimensions } from 'react-native'
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens.ts'

export type CardFaceSize = 'small' | 'medium' | 'large'

const DESIGN_WIDTH = 390

export const CARD_WIDTHS: Record<CardFaceSize, number> = { small: 65, medium: 114, large: 234 }

export function getCardHeight(width: number): number {
  return Math.round((width * 7) / 5)
}

/** Returns the width of the app's column, which is narrower than the window on a tablet. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH)
}

/** Returns whether the screen is narrower than the one that the layouts are drawn for. */
export function useIsCompact(): boolean {
  return useContentWidth() < DESIGN_WIDTH
}

interface GridSpacing {
  /** The total horizontal padding around the grid. */
  inset?: number
  gap?: number
}

/** Returns the card width at which `columnCount` cards fill the screen. */
export function useCardWidth(
  columnCount: number,
  { inset = 2 * spacing.lg, gap = spacing.sm }: GridSpacing = {},
): number {
  return Math.floor((useContentWidth() - inset - gap * (columnCount - 1)) / columnCount)
}

/** Reduces `defaultCount` at large system text sizes. A face's text scales with its width, not with that setting. */
export function useCardColumnCount(defaultCount: number): number {
  const { fontScale } = useWindowDimensions()
  return Math.max(2, Math.round(defaultCount / Math.max(1, fontScale)))
}
