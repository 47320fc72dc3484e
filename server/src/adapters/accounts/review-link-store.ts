import { hash, randomUUID } from 'node:crypto'
import { createRandomToken } from '../../features/accounts/random-token.ts'
import type { ReviewLinkStore } from '../../features/accounts/review-links.ts'
import type { Database } from '../database/schema.ts'

/** A reserved top-level domain, so no player can own such an address. */
const REVIEW_EMAIL_DOMAIN = 'review.invalid'

const hashToken = (linkToken: string) => hash('sha256', linkToken)

export function createReviewLinkStore(db: Database): ReviewLinkStore {
  return {
    async createLinkToken(expiresAt) {
      const linkToken = createRandomToken()
      const email = `${randomUUID().slice(0, 8)}@${REVIEW_EMAIL_DOMAIN}`
      await db
        .insertInto('reviewLinks')
        .values({ tokenHash: hashToken(linkToken), email, expiresAt })
        .execute()
      return linkToken
    },

    async findEmail(linkToken, now) {
      const link = await db
        .selectFrom('reviewLinks')
        .select('email')
        .where('tokenHash', '=', hashToken(linkToken))
        .where('expiresAt', '>', now)
        .executeTakeFirst()
      return link?.email
    },

    async revokeLinks() {
      const { numDeletedRows } = await db.deleteFrom('reviewLinks').executeTakeFirst()
      const reviewerIds = db.selectFrom('users').select('id').where('email', 'like', `%@${REVIEW_EMAIL_DOMAIN}`)
      await db.deleteFrom('sessions').where('userId', 'in', reviewerIds).execute()
      return Number(numDeletedRows)
    },
  }
}
