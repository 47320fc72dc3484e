export const REVOKE_APPLE_TOKEN_JOB = 'revoke_apple_token'

export interface AccountDataStore {
  /** Resolves to the rows of the user's account, decks and analyses, without tokens. */
  exportAccount(userId: string): Promise<Record<string, unknown>>
  /**
   * Deletes every row that identifies the user, and queues the revocation of their Apple tokens, in one transaction.
   * Resolves to whether the user existed.
   */
  deleteAccount(userId: string): Promise<boolean>
}
