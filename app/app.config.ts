import type { ExpoConfig } from 'expo/config'
import languageNames from './src/i18n/language-names.json' with { type: 'json' }
import nativeTexts from './src/i18n/native/en.json' with { type: 'json' }

const DARK_BACKGROUND = '#0B0D15'
const LIGHT_BACKGROUND = '#F3F4F9'
const ICON_BACKGROUND = '#24275A'
const ACCENT = '#4740D4'

/** Google's published sample ids. The ads library crashes at start-up without an app id, even when it shows no ad. */
const SAMPLE_ADMOB_APP_IDS = {
  android: 'ca-app-pub-3940256099942544~3347511713',
  ios: 'ca-app-pub-3940256099942544~1458002511',
}

/** Permissions that libraries declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
]

/** For each variable, the variables that must be set with it. */
const DEPENDENT_VARIABLES = {
  EAS_BUILD_PROFILE: ['APP_ID', 'EXPO_PUBLIC_API_URL'],
  EXPO_PUBLIC_ADMOB_ANDROID_UNIT_ID: ['ADMOB_ANDROID_APP_ID'],
  EXPO_PUBLIC_ADMOB_IOS_UNIT_ID: ['ADMOB_IOS_APP_ID'],
  // App Review guideline 4.8 requires a private alternative to Google's sign-in.
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: ['EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', 'EXPO_PUBLIC_APPLE_SIGN_IN'],
}

const { env } = process
const iosTexts = nativeTexts.ios
const languages = Object.keys(languageNames)

function checkVariables(): void {
  for (const [variable, requiredVariables] of Object.entries(DEPENDENT_VARIABLES)) {
    const missingVariables = env[variable] ? requiredVariables.filter((name) => !env[name]) : []
    if (missingVariables.length > 0) throw new Error(`${variable} requires ${missingVariables.join(' and ')}`)
  }
}

function listPlugins(): ExpoConfig['plugins'] {
  const cameraPermission = iosTexts.NSCameraUsageDescription
  const plugins: ExpoConfig['plugins'] = [
    'expo-router',
    'expo-apple-authentication',
    'expo-iap',
    ['expo-localization', { supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    // `cameraPermission: false` here would also remove the scanner's permission.
    [
      'expo-image-picker',
      { cameraPermission, photosPermission: iosTexts.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 192,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: env.ADMOB_ANDROID_APP_ID || SAMPLE_ADMOB_APP_IDS.android,
        iosAppId: env.ADMOB_IOS_APP_ID || SAMPLE_ADMOB_APP_IDS.ios,
        // Sends nothing before consent.
        delayAppMeasurementInit: true,
      },
    ],
  ]
  if (env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) {
    const iosUrlScheme = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.')
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }])
  }
  return plugins
}

export default function createConfig(): ExpoConfig {
  checkVariables()
  const appId = env.APP_ID || 'com.example.carddeckanalysis'
  // The system hands the app only the HTTPS links of a domain that vouches for it.
  const linkHosts = env.EXPO_PUBLIC_API_URL?.startsWith('https:') ? [new URL(env.EXPO_PUBLIC_API_URL).hostname] : []

  return {
    name: 'Card Deck Analysis',
    slug: 'card-deck-analysis',
    version: '1.0.0',
    scheme: 'carddeckanalysis',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(languages.map((language) => [language, `./src/i18n/native/${language}.json`])),
    ios: {
      bundleIdentifier: appId,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      infoPlist: { NSPhotoLibraryAddUsageDescription: iosTexts.NSPhotoLibraryAddUsageDescription },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      googleServicesFile: env.GOOGLE_SERVICES_FILE,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND,
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, path: '/sign-in/link' }],
      })),
    },
    plugins: listPlugins(),
    extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  }
}
