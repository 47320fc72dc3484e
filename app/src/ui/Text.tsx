import { use } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from './font-scale.tsx'
import { useTheme } from './theme/ThemeProvider.tsx'
import type { ColorName } from './theme/tokens.ts'
import { textStyles, type TextVariant } from './theme/typography.ts'

/** Titles and figures are already large, so they follow the system text size less far than running text. */
const DISPLAY_FONT_SIZE = 24

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: TextStyle['textAlign']
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme()
  const maxFontScale = use(MaxFontScaleContext)
  const variantStyle = textStyles[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= DISPLAY_FONT_SIZE ? MAX_COMPACT_FONT_SCALE : maxFontScale}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  )
}
