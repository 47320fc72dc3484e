import { createContext, use, type ReactNode } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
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

/** Builds one style sheet per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const sheets = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  }
  return function useStyles(): Styles {
    return sheets[useTheme().scheme]
  }
}
