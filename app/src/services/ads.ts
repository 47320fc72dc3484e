export interface Ads {
  /** Shows an ad above the app. Resolves when the ad has closed, and also when it cannot be shown. */
  showPreAnalysisAd(): Promise<void>
}
