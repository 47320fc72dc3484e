import type { Ads } from '../../../services/ads.ts'

/** A longer ad is not cut short: it stays above the app, and the result opens beneath it. */
export const AD_TIMEOUT_MS = 10_000

/** Resolves when the ad has closed, has failed or has exceeded `AD_TIMEOUT_MS`. */
export function playAd(ads: Ads | undefined): Promise<void> {
  if (!ads) return Promise.resolve()
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, AD_TIMEOUT_MS)
    const finishWaiting = () => {
      clearTimeout(timer)
      resolve()
    }
    ads.showPreAnalysisAd().then(finishWaiting, finishWaiting)
  })
}
