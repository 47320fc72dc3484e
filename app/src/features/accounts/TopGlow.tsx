import { View } from 'react-native'
import { createGradientStyle, createStyles } from '../../ui/index.ts'

/** A screen background that fades from the accent tint. */
export function TopGlow() {
  return <View style={useStyles().glow} />
}

const useStyles = createStyles(({ colors }) => ({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 360,
    ...createGradientStyle([colors.accentBg, colors.bg]),
  },
}))
