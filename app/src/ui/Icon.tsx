import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from './theme/ThemeProvider.tsx'
import type { ColorName } from './theme/tokens.ts'

export type IconComponent = LucideIcon

interface IconProps {
  icon: IconComponent
  color?: ColorName
  size?: number
}

/** A decorative icon. The enclosing control or adjacent text carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  )
})
