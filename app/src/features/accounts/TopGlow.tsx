import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { useTheme } from '../../ui/index.ts'

/** A screen background that fades from the accent tint. */
export function TopGlow() {
  const { colors } = useTheme()
  return <LinearGradient colors={[colors.accentBg, colors.bg]} style={styles.glow} />
}

const styles = StyleSheet.create({ glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 } })
