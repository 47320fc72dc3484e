import { memo } from 'react'
import { View } from 'react-native'
import { useTerms } from '../../i18n/index.ts'
import { Drawing } from '../art/Drawing.tsx'
import { drawPips, getPipsWidth, type PipOptions } from '../art/pips.ts'
import { getInkColor, INK, TYPE_COLORS, type CardType } from '../theme/card-colors.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import type { Theme } from '../theme/tokens.ts'

/** Draws one pip per entry of `types`. It has no accessible name. */
export function PipStrip({ types, ...options }: PipOptions & { types: readonly CardType[] }) {
  if (types.length === 0) return null
  return (
    <Drawing width={getPipsWidth(types.length, options.size)} height={options.size} layers={drawPips(types, options)} />
  )
}

function getMutedColors(type: CardType, { scheme, colors }: Theme) {
  // The bright colours lack contrast on a light ground.
  return {
    groundColor: colors.raised,
    glyphColor: scheme === 'dark' ? TYPE_COLORS[type].bright : mixColors(getInkColor(type), INK, 0.1),
  }
}

interface EnergyPipProps {
  type: CardType
  size?: number
  /** Draws a coloured glyph on a neutral ground, for an unselected option. */
  muted?: boolean
  /** Hides the pip from screen readers where adjacent text names the type. */
  decorative?: boolean
}

export const EnergyPip = memo(function EnergyPip({ type, size = 18, muted, decorative }: EnergyPipProps) {
  const t = useTerms('cards')
  const theme = useTheme()
  const pip = <PipStrip types={[type]} size={size} {...(muted && getMutedColors(type, theme))} />
  if (decorative) return <View aria-hidden>{pip}</View>
  return (
    <View accessible role="img" aria-label={t(`types.${type}`)}>
      {pip}
    </View>
  )
})
