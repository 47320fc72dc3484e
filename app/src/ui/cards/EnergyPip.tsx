import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { GLYPH_SIZE, TYPE_GLYPHS } from '../art/glyphs.ts'
import { getInkColor, INK, TYPE_COLORS, type CardType } from '../theme/card-colors.ts'
import { mixColors } from '../theme/mix-colors.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { TILE_RADIUS_RATIO, type Theme } from '../theme/tokens.ts'

// In view box units.
const PIP_SIZE = 34
const PIP_GAP = 3
const GLYPH_INSET = (PIP_SIZE - GLYPH_SIZE) / 2

interface PipColors {
  groundColor?: string
  glyphColor?: string
}

interface PipStripProps extends PipColors {
  types: readonly CardType[]
  size: number
}

/** Memoised, because a recycled face usually keeps most of its pips. */
const Pip = memo(function Pip({ type, x, groundColor, glyphColor = INK }: PipColors & { type: CardType; x: number }) {
  const { path, strokeWidth } = TYPE_GLYPHS[type]
  const paint = strokeWidth ? { fill: 'none', stroke: glyphColor, strokeWidth } : { fill: glyphColor }
  return (
    <>
      <Rect
        x={x}
        width={PIP_SIZE}
        height={PIP_SIZE}
        rx={PIP_SIZE * TILE_RADIUS_RATIO}
        fill={groundColor ?? TYPE_COLORS[type].bright}
      />
      <Path
        d={path}
        transform={`translate(${x + GLYPH_INSET} ${GLYPH_INSET})`}
        fillRule="evenodd"
        strokeLinecap="round"
        {...paint}
      />
    </>
  )
})

/** Draws one pip per entry of `types` in a single Svg. It has no accessible name. */
export const PipStrip = memo(function PipStrip({ types, size, ...colors }: PipStripProps) {
  if (types.length === 0) return null
  const viewBoxWidth = types.length * (PIP_SIZE + PIP_GAP) - PIP_GAP
  return (
    <Svg width={(size * viewBoxWidth) / PIP_SIZE} height={size} viewBox={`0 0 ${viewBoxWidth} ${PIP_SIZE}`}>
      {types.map((type, index) => (
        <Pip key={index} type={type} x={index * (PIP_SIZE + PIP_GAP)} {...colors} />
      ))}
    </Svg>
  )
})

function getMutedColors(type: CardType, { scheme, colors }: Theme): PipColors {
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
  const { t } = useTranslation('cards')
  const theme = useTheme()
  const pip = <PipStrip types={[type]} size={size} {...(muted && getMutedColors(type, theme))} />
  if (decorative) return <View aria-hidden>{pip}</View>
  return (
    <View accessible role="img" aria-label={t(`types.${type}`)}>
      {pip}
    </View>
  )
})
