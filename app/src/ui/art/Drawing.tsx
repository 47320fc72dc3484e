import { memo } from 'react'
import Svg, { Path, type SvgProps } from 'react-native-svg'
import type { Layer } from './geometry.ts'

/** Memoised, because a recycled drawing often keeps some of its layers. */
const LayerPath = memo(function LayerPath({ path, color, opacity, fillRule, strokeWidth }: Layer) {
  if (strokeWidth) return <Path d={path} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
  return <Path d={path} fill={color} fillOpacity={opacity} fillRule={fillRule} />
})

interface DrawingProps extends Pick<SvgProps, 'viewBox' | 'style'> {
  layers: Layer[]
  /** Without a size, the drawing fills its parent. */
  width?: number
  height?: number
}

/** A native Svg truncates its size, which would clip the layers. */
const roundSizeUp = (size: number | undefined) => (size === undefined ? '100%' : Math.ceil(size))

export const Drawing = memo(function Drawing({ layers, width, height, ...svgProps }: DrawingProps) {
  return (
    <Svg width={roundSizeUp(width)} height={roundSizeUp(height)} {...svgProps}>
      {layers.map((layer, index) => (
        <LayerPath key={index} {...layer} />
      ))}
    </Svg>
  )
})
