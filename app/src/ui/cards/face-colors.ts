import type { Card } from '@deck/domain/cards'
import type { ViewStyle } from 'react-native'
import { getCardType } from '../art/card-artwork.ts'
import { EX_GRADIENT, MEGA_GRADIENT, PLATE_TEXT_COLOR, TRAINER_PLATE_COLOR, TYPE_COLORS } from '../theme/card-colors.ts'
import { createGradientStyle } from '../theme/gradient-style.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { createStyleTable } from '../theme/style-table.ts'

const COLORS = { ...TYPE_COLORS, unknown: { bright: PLATE_TEXT_COLOR, plate: TRAINER_PLATE_COLOR } }

const FRAME_STYLES = createStyleTable(COLORS, ({ plate, bright }) => ({
  backgroundColor: mixColors(plate, bright, 0.26),
}))
const PLATE_STYLES = createStyleTable(COLORS, ({ plate }) => ({ backgroundColor: plate }))
const BRIGHT_TEXT_STYLES = createStyleTable(COLORS, ({ bright }) => ({ color: bright }))
const EX_STYLES = createStyleTable({ ex: EX_GRADIENT, mega: MEGA_GRADIENT }, (colors) =>
  createGradientStyle(colors, 'bottom right'),
)

/** Returns the styles that depend on the card's type. */
export function getFaceColors(card: Card | undefined) {
  const type = card ? getCardType(card) : 'unknown'
  return { frame: FRAME_STYLES[type], plate: PLATE_STYLES[type], brightText: BRIGHT_TEXT_STYLES[type] }
}

/** Returns the gradient of an ex or Mega card's frame and tab. */
export function findExStyle(card: Card | undefined): ViewStyle | undefined {
  if (card?.isMega) return EX_STYLES.mega
  return card?.isEx ? EX_STYLES.ex : undefined
}
