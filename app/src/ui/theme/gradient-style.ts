import { Platform, type ViewStyle } from 'react-native'
import type { Gradient } from './card-colors.ts'

const BACKGROUND_IMAGE_PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage'

/** Returns a gradient as a view's own background, which needs no extra view and no measurement. */
export function createGradientStyle(colors: Gradient, direction: 'bottom' | 'bottom right' = 'bottom'): ViewStyle {
  return {
    backgroundColor: colors[0],
    [BACKGROUND_IMAGE_PROPERTY]: `linear-gradient(to ${direction}, ${colors.join(', ')})`,
  }
}
