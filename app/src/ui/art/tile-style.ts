import type { ViewStyle } from 'react-native'
import { TILE_RADIUS_RATIO } from '../theme/tokens.ts'

/** Returns the rounded square that clips tokens, avatars and tier badges. */
export function getTileStyle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO, overflow: 'hidden' }
}
