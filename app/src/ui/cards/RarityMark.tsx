import type { Rarity } from '@deck/domain/cards'
import { memo } from 'react'
import { Text, View } from 'react-native'
import { useTerms } from '../../i18n/index.ts'
import { Drawing } from '../art/Drawing.tsx'
import { drawRarity, getRarityWidth, hasRaritySymbol } from '../art/rarity-symbols.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { THEMES, type ColorScheme } from '../theme/tokens.ts'
import { fonts } from '../theme/typography.ts'

interface RarityMarkProps {
  rarity: Rarity
  size?: number
  /** Overrides the theme, for a mark on a ground that does not follow it. */
  scheme?: ColorScheme
}

export const RarityMark = memo(function RarityMark({ rarity, size = 10, scheme: fixedScheme }: RarityMarkProps) {
  const t = useTerms('cards')
  const theme = useTheme()
  const { scheme, colors } = fixedScheme ? THEMES[fixedScheme] : theme
  const label = t(`rarities.${rarity}`)
  if (!hasRaritySymbol(rarity)) {
    const style = { color: colors.text2, fontFamily: fonts.displaySemiBold, fontSize: size * 1.2 }
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={style}>
        {label}
      </Text>
    )
  }
  return (
    <View accessible role="img" aria-label={label}>
      <Drawing width={getRarityWidth(rarity, size)} height={size} layers={drawRarity(rarity, { size, scheme })} />
    </View>
  )
})
