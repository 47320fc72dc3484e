import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import { i18n } from '../i18n/index.ts'
import { ToastHost } from './overlays/Toast.tsx'
import { createStyles, ThemeProvider, useTheme } from './theme/ThemeProvider.tsx'
import { MAX_CONTENT_WIDTH } from './theme/tokens.ts'
import { FONT_ASSETS } from './theme/typography.ts'

void SplashScreen.preventAutoHideAsync()

const AreFontsReadyContext = createContext(false)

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

/** Provides translations, the theme and toasts. expo-router provides the safe area. */
export function AppShell({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  return (
    // After a load error the app continues with the system font.
    <AreFontsReadyContext value={areFontsLoaded || fontError !== null}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <ThemedWindow>{children}</ThemedWindow>
        </ThemeProvider>
      </I18nextProvider>
    </AreFontsReadyContext>
  )
}

/** Replaces the splash screen with `children`. Place it below the providers that read storage while fonts load. */
export function SplashGate({ children }: { children: ReactNode }) {
  const areFontsReady = use(AreFontsReadyContext)
  useEffect(() => {
    if (areFontsReady) SplashScreen.hide()
  }, [areFontsReady])
  return areFontsReady && children
}

const useStyles = createStyles(({ colors }) => ({
  // As on a phone, a tap selects no text. A browser would search for that caret again in every layout.
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.bg, userSelect: 'none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}))
