import { createHmac } from 'node:crypto'
import type { SignInChallengeStore } from '../../features/accounts/email-sign-in.ts'
import type { Database } from '../database/schema.ts'

export function createSignInChallengeStore(db: Database, signingKey: string): SignInChallengeStore {
  // Keyed, because a plain hash of a six-digit code is reversed by trying every code.
  const hashSecret = (secret: string) =>
    createHmac('sha256', signingKey).update(`sign-in:${secret}`).digest('base64url')
  const hashCode = (email: string, code: string) => hashSecret(`${email}:${code}`)

  return {
    async saveChallenge({ email, code, linkToken, createdAt, expiresAt }, replaceableUntil) {
      const columns = {
        codeHash: hashCode(email, code),
        linkTokenHash: hashSecret(linkToken),
        attemptCount: 0,
        createdAt,
        expiresAt,
      }
      const savedRow = await db
        .insertInto('signInChallenges')
        .values({ email, ...columns })
        .onConflict((conflict) =>
          conflict.column('email').doUpdateSet(columns).where('signInChallenges.createdAt', '<=', replaceableUntil),
        )
        .returning('email')
        .executeTakeFirst()
      return savedRow !== undefined
    },

    async recordCodeAttempt(email, now) {
      const row = await db
        .updateTable('signInChallenges')
        .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
        .where('email', '=', email)
        .where('expiresAt', '>', now)
        .returning('attemptCount')
        .executeTakeFirst()
      return row?.attemptCount
    },

    async consumeCode(email, code) {
      const { numDeletedRows } = await db
        .deleteFrom('signInChallenges')
        .where('email', '=', email)
        .where('codeHash', '=', hashCode(email, code))
        .executeTakeFirst()
      return numDeletedRows > 0
    },

    async consumeLinkToken(linkToken, now) {
      const row = await db
        .deleteFrom('signInChallenges')
        .where('linkTokenHash', '=', hashSecret(linkToken))
        .where('expiresAt', '>', now)
        .returning('email')
        .executeTakeFirst()
      return row?.email
    },

    async deleteExpiredChallenges(now) {
      await db.deleteFrom('signInChallenges').where('expiresAt', '<=', now).execute()
    },
  }
}
