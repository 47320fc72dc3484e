import { createContext, use, type ReactNode } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { memoizeByArguments } from '../../memoize-by-arguments.ts'
import { THEMES, type ColorScheme, type Theme } from './tokens.ts'

const ThemeContext = createContext(THEMES.dark)

/** Follows the system's colour scheme unless `scheme` is given. */
export function ThemeProvider({ scheme, children }: { scheme?: ColorScheme; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Returns the hook that selects the current theme's style sheet, which is built on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const getSheet = memoizeByArguments((scheme: ColorScheme) => StyleSheet.create(buildStyles(THEMES[scheme])))
  return function useStyles(): Styles {
    return getSheet(useTheme().scheme)
  }
}
