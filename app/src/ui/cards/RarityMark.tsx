import type { Rarity } from '@deck/domain/cards'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { listIndexes, transformTemplate } from '../art/geometry.ts'
import { useTheme } from '../theme/ThemeProvider.tsx'
import { THEMES, type ColorName, type ColorScheme } from '../theme/tokens.ts'
import { fonts } from '../theme/typography.ts'

const SYMBOL_HEIGHT = 10

interface RaritySymbol {
  template: string
  width: number
  color: ColorName
}

const DIAMOND: RaritySymbol = { template: 'M0,4.6L3.5,0L0,-4.6L-3.5,0Z', width: 8, color: 'text2' }
const STAR: RaritySymbol = {
  template: 'M0,4.8L1.5,1.6L5,1.2L2.4,-1.2L3.1,-4.7L0,-3L-3.1,-4.7L-2.4,-1.2L-5,1.2L-1.5,1.6Z',
  width: 10.5,
  color: 'warn',
}
const SHINY_STAR: RaritySymbol = {
  template: 'M0,5Q1,1 5,0Q1,-1 0,-5Q-1,-1 -5,0Q-1,1 0,5Z',
  width: 10.5,
  color: 'accent',
}
const CROWN: RaritySymbol = { template: 'M-4.5,-4L-6,3L-2.5,0.5L0,4.5L2.5,0.5L6,3L4.5,-4Z', width: 12, color: 'warn' }

function repeatSymbol({ template, width, color }: RaritySymbol, count: number) {
  const paths = listIndexes(count).map((index) =>
    transformTemplate(template, { x: (index + 0.5) * width, y: SYMBOL_HEIGHT / 2 }),
  )
  return { path: paths.join(''), width: count * width, color }
}

/** Rarities without an entry are written as a word. */
const MARKS: Partial<Record<Rarity, ReturnType<typeof repeatSymbol>>> = {
  '◊1': repeatSymbol(DIAMOND, 1),
  '◊2': repeatSymbol(DIAMOND, 2),
  '◊3': repeatSymbol(DIAMOND, 3),
  '◊4': repeatSymbol(DIAMOND, 4),
  '☆1': repeatSymbol(STAR, 1),
  '☆2': repeatSymbol(STAR, 2),
  '☆3': repeatSymbol(STAR, 3),
  '✦1': repeatSymbol(SHINY_STAR, 1),
  '✦2': repeatSymbol(SHINY_STAR, 2),
  crown: repeatSymbol(CROWN, 1),
}

export function hasRaritySymbol(rarity: Rarity): boolean {
  return rarity in MARKS
}

interface RarityMarkProps {
  rarity: Rarity
  size?: number
  /** Overrides the theme, for a mark on a ground that does not follow it. */
  scheme?: ColorScheme
}

/** Has no accessible name, and renders nothing for a rarity that is written as a word. */
export const RaritySymbols = memo(function RaritySymbols({ rarity, size, scheme }: Required<RarityMarkProps>) {
  const mark = MARKS[rarity]
  if (!mark) return null
  return (
    <Svg width={(size * mark.width) / SYMBOL_HEIGHT} height={size} viewBox={`0 0 ${mark.width} ${SYMBOL_HEIGHT}`}>
      <Path d={mark.path} fill={THEMES[scheme].colors[mark.color]} />
    </Svg>
  )
})

export const RarityMark = memo(function RarityMark({ rarity, size = 10, scheme: fixedScheme }: RarityMarkProps) {
  const { t } = useTranslation('cards')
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
      <RaritySymbols rarity={rarity} size={size} scheme={scheme} />
    </View>
  )
})
