import type { Trader } from '@deck/contract/trades'
import type { Card } from '@deck/domain/cards'
import { useEffect } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import {
  Avatar,
  CardToken,
  createStyles,
  createTiming,
  useAnimatedValue,
  useReducedMotion,
  useTheme,
} from '../../../ui/index.ts'

const DIAL_SIZE = 156
const VIEW_BOX = '-78 -78 156 156'
const RING_RADII = [27, 52, 77]
const SWEEP_PATH = 'M0 0V-77A77 77 0 0 1 66.7-38.5Z'
const SWEEP_EDGE_PATH = 'M0 0 66.7-38.5'
const SWEEP_DURATION_MS = 1400
/** Offsets from the centre. The first traders get an avatar, and the next ones a dot. */
const AVATAR_OFFSETS = [
  { x: 25, y: -50 },
  { x: -48, y: 22 },
  { x: 41, y: 41 },
]
const DOT_OFFSETS = [
  { x: -29, y: -45 },
  { x: 66, y: 8 },
  { x: -19, y: 64 },
  { x: -64, y: -29 },
]

interface RadarDialProps {
  centerCard: Card | undefined
  traders: Trader[]
  /** The dial sweeps once whenever this changes. */
  refreshedAt: number
}

export function RadarDial({ centerCard, traders, refreshedAt }: RadarDialProps) {
  const { colors } = useTheme()
  const styles = useStyles()
  const sweepProgress = useAnimatedValue(0)
  const rotate = sweepProgress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] })
  const avatarIds = [...new Map(traders.map(({ id, avatarId }) => [id, avatarId])).values()]
  const dotCount = Math.max(0, avatarIds.length - AVATAR_OFFSETS.length)

  useEffect(() => {
    if (useReducedMotion.getState()) return
    sweepProgress.setValue(0)
    createTiming(sweepProgress, 1, SWEEP_DURATION_MS).start()
  }, [refreshedAt, sweepProgress])

  return (
    <View aria-hidden style={styles.dial}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX}>
          <Path d={SWEEP_PATH} fill={colors.accent} fillOpacity={0.2} />
          <Path d={SWEEP_EDGE_PATH} stroke={colors.accent} strokeWidth={1.5} />
        </Svg>
      </Animated.View>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} r={radius} fill="none" stroke={colors.accent} strokeOpacity={0.3} />
        ))}
        {DOT_OFFSETS.slice(0, dotCount).map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.good} />
        ))}
      </Svg>
      <View>
        <CardToken card={centerCard} size={36} />
      </View>
      {AVATAR_OFFSETS.map(({ x, y }, index) => {
        const avatarId = avatarIds[index]
        return avatarId ? (
          <View key={x} style={[styles.avatar, { transform: [{ translateX: x }, { translateY: y }] }]}>
            <Avatar avatarId={avatarId} size={28} />
          </View>
        ) : null
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  avatar: { position: 'absolute', borderRadius: 10, borderWidth: 2, borderColor: colors.good },
}))
