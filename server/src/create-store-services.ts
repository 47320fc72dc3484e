import { AppStoreServerAPIClient } from '@apple/app-store-server-library'
import { GOOGLE_PLAY, receiveStoreNotification } from '@deck/contract/billing'
import { androidpublisher, auth } from '@googleapis/androidpublisher'
import type { Logger } from 'pino'
import { createAppStoreVerifier } from './adapters/billing/app-store-verifier.ts'
import { createGooglePlayVerifier } from './adapters/billing/google-play-verifier.ts'
import { APPLE_ID_URL, createAppleSignIn } from './adapters/identity/apple-sign-in.ts'
import { createGoogleSignIn, GOOGLE_KEY_SET_URL } from './adapters/identity/google-sign-in.ts'
import { systemClock } from './clock.ts'
import type { AppleSignIn } from './features/accounts/provider-sign-in.ts'
import { STORE_TIMEOUT_MS } from './features/billing/await-store-reply.ts'
import type { PurchaseVerifier } from './features/billing/purchase-verifier.ts'
import type { SiteSettings } from './features/site/routes.ts'
import type { Settings } from './settings.ts'
import { hasSettingGroup } from './store-settings.ts'

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

function configureSite(settings: Settings): SiteSettings {
  return {
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    iosApp: hasSettingGroup(settings, 'iosLinks')
      ? { teamId: settings.APPLE_TEAM_ID, bundleId: settings.APP_ID }
      : undefined,
    androidApp: hasSettingGroup(settings, 'androidLinks')
      ? { packageName: settings.APP_ID, certificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS }
      : undefined,
  }
}

function configureAppleSignIn(settings: Settings, logger: Logger): AppleSignIn | undefined {
  if (!hasSettingGroup(settings, 'appleSignIn')) return undefined
  return createAppleSignIn({
    baseUrl: APPLE_ID_URL,
    bundleId: settings.APP_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_KEY_FILE,
    clock: systemClock,
    logger,
  })
}

function configureAppStore(settings: Settings): PurchaseVerifier | undefined {
  if (!hasSettingGroup(settings, 'appStore')) return undefined
  const { APP_ID: bundleId, APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId } = settings
  const signingKey = settings.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString()
  return createAppStoreVerifier({
    bundleId,
    appAppleId: settings.APP_STORE_APP_APPLE_ID,
    rootCertificates: [settings.APP_STORE_ROOT_CERTIFICATE_FILE.raw],
    enableOnlineChecks: true,
    createApiClient: (environment) => new AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, environment),
    clock: systemClock,
  })
}

function configureGooglePlay(settings: Settings): PurchaseVerifier | undefined {
  if (!hasSettingGroup(settings, 'googlePlay')) return undefined
  const { client_email: email, private_key: key } = settings.GOOGLE_PLAY_KEY_FILE
  const authClient = new auth.JWT({ email, key, scopes: [PUBLISHER_SCOPE] })
  // Pub/Sub's default audience is the URL that it pushes to.
  const audience = settings.PUBLIC_URL + receiveStoreNotification.path.replace(':store', GOOGLE_PLAY)
  return createGooglePlayVerifier({
    packageName: settings.APP_ID,
    publisher: androidpublisher({ version: 'v3', auth: authClient, timeout: STORE_TIMEOUT_MS }),
    pushSender: { keySetUrl: GOOGLE_KEY_SET_URL, audience, email: settings.GOOGLE_PLAY_PUSH_EMAIL },
    clock: systemClock,
  })
}

/** Creates an adapter for each sign-in provider and store that has settings. */
export function createStoreServices(settings: Settings, logger: Logger) {
  const clientIds = settings.GOOGLE_CLIENT_IDS
  return {
    site: configureSite(settings),
    appleSignIn: configureAppleSignIn(settings, logger),
    googleSignIn: clientIds && createGoogleSignIn({ keySetUrl: GOOGLE_KEY_SET_URL, clientIds, clock: systemClock }),
    purchaseVerifiers: [configureAppStore(settings), configureGooglePlay(settings)].filter(
      (verifier) => verifier !== undefined,
    ),
  }
}
