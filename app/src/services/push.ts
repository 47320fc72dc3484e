export interface Push {
  /** Asks the player if the system still allows that. Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>
  /** Resolves to null without permission. Never asks for it. */
  getToken(): Promise<string | null>
  /** Calls `listener` with the data of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void
}
