import type { ViewStyle } from 'react-native'
import { MISSING_GRADIENT, PAPER_GRADIENT } from '../theme/card-colors.ts'
import { createGradientStyle } from '../theme/gradient-style.ts'
import { createStyleTable } from '../theme/style-table.ts'
import type { Layer } from './geometry.ts'

/** A card's picture: layers centred on the origin, over a top-to-bottom gradient. */
export interface Artwork {
  groundStyle: ViewStyle
  layers: Layer[]
}

export const NEUTRAL_GROUND_STYLES = createStyleTable(
  { paper: PAPER_GRADIENT, missing: MISSING_GRADIENT },
  createGradientStyle,
)
