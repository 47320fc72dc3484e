import { BarlowSemiCondensed_500Medium } from '@expo-google-fonts/barlow-semi-condensed/500Medium'
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold'
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { StyleSheet } from 'react-native'

export const FONT_ASSETS = {
  BarlowSemiCondensed_500Medium,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
}

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  displayMedium: 'BarlowSemiCondensed_500Medium',
  displaySemiBold: 'BarlowSemiCondensed_600SemiBold',
  displayBold: 'BarlowSemiCondensed_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>

export const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.displayBold, fontSize: 32, lineHeight: 38 },
  figure64: { fontFamily: fonts.displayBold, fontSize: 64, lineHeight: 68 },
  figure40: { fontFamily: fonts.displayBold, fontSize: 40, lineHeight: 44 },
  figure24: { fontFamily: fonts.displayBold, fontSize: 24, lineHeight: 28 },
  figure18: { fontFamily: fonts.displayBold, fontSize: 18, lineHeight: 22 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
})

export type TextVariant = keyof typeof textStyles
