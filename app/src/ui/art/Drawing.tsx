import { memo } from 'react'
import Svg, { Path, type SvgProps } from 'react-native-svg'
import type { Layer } from './geometry.ts'

export const Drawing = memo(function Drawing({ layers, ...svgProps }: SvgProps & { layers: Layer[] }) {
  return (
    <Svg width="100%" height="100%" {...svgProps}>
      {layers.map(({ path, color, opacity, fillRule }, index) => (
        <Path key={index} d={path} fill={color} fillOpacity={opacity} fillRule={fillRule} />
      ))}
    </Svg>
  )
})
