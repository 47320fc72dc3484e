import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { createGradientStyle, WHITE, type Gradient } from '../../../ui/index.ts'
import { SCORE_CARD_SIZE, type ScoreCardLayout } from './score-card-layout.ts'

const GRADIENT: Gradient = ['#2E266E', '#1C1D44', '#0F1125']
const RHOMBUS_CENTER = { x: 866, y: 244 }
const RHOMBUS_RADII = [220, 360, 500, 640, 780]
const RHOMBUS_OPACITY = 0.018

function traceRhombus(radius: number): string {
  const { x, y } = RHOMBUS_CENTER
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}z`
}

export function ScoreCardBackground({ layout: { scaleLength } }: { layout: ScoreCardLayout }) {
  const { width, height } = SCORE_CARD_SIZE
  return (
    <View style={[StyleSheet.absoluteFill, createGradientStyle(GRADIENT)]}>
      <Svg width={scaleLength(width)} height={scaleLength(height)} viewBox={`0 0 ${width} ${height}`}>
        {RHOMBUS_RADII.map((radius) => (
          <Path key={radius} d={traceRhombus(radius)} fill={WHITE} fillOpacity={RHOMBUS_OPACITY} />
        ))}
      </Svg>
    </View>
  )
}
