import { memo } from 'react'
import Svg, { Path, type SvgProps } from 'react-native-svg'
import type { Layer } from './geometry.ts'

/** Memoised, because a recycled drawing often keeps some of its layers. */
const LayerPath = memo(function LayerPath({ path, color, opacity, fillRule, strokeWidth }: Layer) {
  if (strokeWidth) return <Path d={path} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
  return <Path d={path} fill={color} fillOpacity={opacity} fillRule={fillRule} />
})

export const Drawing = memo(function Drawing({ layers, ...svgProps }: SvgProps & { layers: Layer[] }) {
  return (
    <Svg width="100%" height="100%" {...svgProps}>
      {layers.map((layer, index) => (
        <LayerPath key={index} {...layer} />
      ))}
    </Svg>
  )
})
