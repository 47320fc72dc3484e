import type { Gradient } from '../theme/card-colors.ts'
import type { Layer } from './geometry.ts'

/** A card's picture: layers centred on the origin, over a top-to-bottom gradient. */
export interface Artwork {
  ground: Gradient
  layers: Layer[]
}
