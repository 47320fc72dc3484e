import { use } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from './font-scale.tsx'
import { createStyleTable } from './theme/style-table.ts'
import { useTheme } from './theme/ThemeProvider.tsx'
import { THEMES, type ColorName } from './theme/tokens.ts'
import { textStyles, type TextVariant } from './theme/typography.ts'

/** Titles and figures are already large, so they follow the system text size less far than running text. */
const DISPLAY_FONT_SIZE = 24

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: keyof typeof alignStyles
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { scheme } = useTheme()
  const maxFontScale = use(MaxFontScaleContext)
  const variantStyle = textStyles[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= DISPLAY_FONT_SIZE ? MAX_COMPACT_FONT_SCALE : maxFontScale}
      style={[variantStyle, colorStyles[scheme][color], align && alignStyles[align], style]}
      {...textProps}
    />
  )
}

const colorStyles = {
  dark: createStyleTable(THEMES.dark.colors, (color) => ({ color })),
  light: createStyleTable(THEMES.light.colors, (color) => ({ color })),
}

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
})
