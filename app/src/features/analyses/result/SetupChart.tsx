import { Fragment, useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { useFormat } from '../../../i18n/index.ts'
import { Text, useTheme, type ColorName } from '../../../ui/index.ts'

const CHART_HEIGHT = 128
const PLOT_INSETS = { top: 28, bottom: 22, left: 54, right: 18 }
const AXIS_WIDTH = 38
const LABEL_SIZE = { width: 56, height: 16 }
const GRID_PERCENTAGES = [0, 50, 100]

function getY(percentage: number): number {
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom
  return PLOT_INSETS.top + plotHeight * (1 - percentage / 100)
}

/** A label centred on (`x`, `y`). */
function ChartLabel({ x, y, color, text }: { x: number; y: number; color: ColorName; text: string }) {
  const position = { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height / 2 }
  return (
    <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.15} style={[styles.label, position]}>
      {text}
    </Text>
  )
}

function SetupPlot({ readyByTurn, width }: { readyByTurn: number[]; width: number }) {
  const { t } = useTranslation('analyses')
  const { formatNumber, formatPercent } = useFormat()
  const { colors } = useTheme()
  const gradientId = useId()
  const turnWidth = (width - PLOT_INSETS.left - PLOT_INSETS.right) / Math.max(1, readyByTurn.length - 1)
  const points = readyByTurn.map((percentage, index) => ({
    turn: index + 1,
    percentage,
    x: PLOT_INSETS.left + index * turnWidth,
    y: getY(percentage),
  }))
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {GRID_PERCENTAGES.map(getY).map((y) => (
          <Line key={y} x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.line} />
        ))}
        <Path d={`${linePath}V${getY(0)}H${PLOT_INSETS.left}Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
        {points.map(({ turn, x, y }) => (
          <Circle key={turn} cx={x} cy={y} r={3.5} fill={colors.surface} stroke={colors.accent} strokeWidth={2} />
        ))}
      </Svg>
      {GRID_PERCENTAGES.map((percentage) => (
        <ChartLabel
          key={percentage}
          x={AXIS_WIDTH / 2 - 3}
          y={getY(percentage)}
          color="text2"
          text={formatPercent(percentage, 0)}
        />
      ))}
      {points.map(({ turn, percentage, x, y }) => (
        <Fragment key={turn}>
          {percentage >= 1 && <ChartLabel x={x} y={y - 15} color="text" text={formatPercent(percentage, 0)} />}
          <ChartLabel
            x={x}
            y={getY(0) + 15}
            color="text2"
            text={turn === 1 ? t('setup.turn', { turn }) : formatNumber(turn)}
          />
        </Fragment>
      ))}
    </>
  )
}

export function SetupChart({ readyByTurn }: { readyByTurn: number[] }) {
  const { t } = useTranslation('analyses')
  const { formatList, formatPercent } = useFormat()
  const [width, setWidth] = useState(0)
  const pointLabels = readyByTurn.map((percentage, index) =>
    t('setup.pointLabel', { turn: index + 1, percentage: formatPercent(percentage, 0) }),
  )
  return (
    <View
      accessible
      role="img"
      aria-label={formatList(pointLabels)}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <SetupPlot readyByTurn={readyByTurn} width={width} />}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  label: { position: 'absolute', width: LABEL_SIZE.width },
})
