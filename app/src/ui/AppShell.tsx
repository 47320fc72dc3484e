import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import { i18n } from '../i18n/index.ts'
import { ToastHost } from './overlays/Toast.tsx'
import { createStyles, ThemeProvider, useTheme } from './theme/ThemeProvider.tsx'
import { MAX_CONTENT_WIDTH } from './theme/tokens.ts'
import { FONT_ASSETS } from './theme/typography.ts'

void SplashScreen.preventAutoHideAsync()

function ThemedWindow({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme()
  const styles = useStyles()
  // Navigators paint this background during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.bg } }
  }, [scheme, colors])

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.window}>
        <View style={styles.column}>
          {children}
          <ToastHost />
        </View>
      </View>
    </NavigationThemeProvider>
  )
}

/** Provides fonts, translations, the theme and toasts. expo-router provides the safe area. */
export function AppShell({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  // After a load error the app continues with the system font.
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ThemedWindow>{isReady && children}</ThemedWindow>
      </ThemeProvider>
    </I18nextProvider>
  )
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.bg },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}))
