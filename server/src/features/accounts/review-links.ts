/** Reusable magic links for store reviewers, who have no mailbox that a sign-in mail could reach. */
export interface ReviewLinkStore {
  /** Resolves to the token of a link to a new account. A link can never open a player's account. */
  createLinkToken(expiresAt: Date): Promise<string>
  /** Resolves to the account address of an unexpired `linkToken`. */
  findEmail(linkToken: string, now: Date): Promise<string | undefined>
  /** Invalidates every link and ends the sessions of their accounts. Resolves to the number of links. */
  revokeLinks(): Promise<number>
}
