export interface AdPrivacyOptions {
  /** Resolves to whether the law of the player's region requires a way to change their choices. */
  isFormRequired(): Promise<boolean>
  showForm(): Promise<void>
}

export interface Ads {
  /** Shows an ad above the app. Resolves when the ad has closed, and also when it cannot be shown. */
  showPreAnalysisAd(): Promise<void>
  /** Absent when the ads use no personal data. */
  privacyOptions?: AdPrivacyOptions
}
