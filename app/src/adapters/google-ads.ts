import mobileAds, {
  AdEventType,
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  InterstitialAd,
  MaxAdContentRating,
} from 'react-native-google-mobile-ads'
import type { Ads } from '../services/ads.ts'

/** Below the time that an analysis waits for its ad, so that a late ad never opens above the result. */
export const AD_START_TIMEOUT_MS = 7000

/** Asks for consent where the law requires it, and then starts the SDK. Resolves to whether ads may be requested. */
async function initializeAds(): Promise<boolean> {
  // After a failed update, the choice of an earlier session still applies.
  const { canRequestAds } = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo())
  if (!canRequestAds) return false
  await mobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG })
  await mobileAds().initialize()
  return true
}

/** Resolves to whether `ad` has loaded within `timeoutMs`. */
function loadAd(ad: InterstitialAd, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), timeoutMs)
    ad.addAdEventListener(AdEventType.LOADED, () => resolve(true))
    ad.addAdEventListener(AdEventType.ERROR, () => resolve(false))
    ad.load()
  })
}

function showUntilClosed(ad: InterstitialAd): Promise<void> {
  return new Promise((resolve, reject) => {
    ad.addAdEventListener(AdEventType.CLOSED, () => resolve())
    ad.addAdEventListener(AdEventType.ERROR, reject)
    ad.show().catch(reject)
  })
}

async function showInterstitial(adUnitId: string): Promise<void> {
  const deadline = Date.now() + AD_START_TIMEOUT_MS
  if (!(await initializeAds()) || Date.now() >= deadline) return
  const ad = InterstitialAd.createForAdRequest(adUnitId, { requestNonPersonalizedAdsOnly: true })
  try {
    if (await loadAd(ad, deadline - Date.now())) await showUntilClosed(ad)
  } finally {
    ad.destroy()
  }
}

export function createGoogleAds(adUnitId: string): Ads {
  return {
    showPreAnalysisAd: () => showInterstitial(adUnitId).catch(() => {}),
    privacyOptions: {
      async isFormRequired() {
        const { privacyOptionsRequirementStatus } = await AdsConsent.requestInfoUpdate()
        return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED
      },
      async showForm() {
        await AdsConsent.showPrivacyOptionsForm()
      },
    },
  }
}
