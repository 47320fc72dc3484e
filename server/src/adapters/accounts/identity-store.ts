import { sql } from 'kysely'
import type { IdentityStore, VerifiedIdentity } from '../../features/accounts/identity-store.ts'
import type { User } from '../../features/accounts/user-store.ts'
import type { Database } from '../database/schema.ts'
import { createUserStore } from './user-store.ts'

async function findOrCreateOwner(transaction: Database, identity: VerifiedIdentity, now: Date): Promise<User> {
  const { provider, subject, verifiedEmail } = identity
  // Simultaneous first sign-ins must not create a user each.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`.execute(transaction)
  const owner = await transaction
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where((row) => row.and({ provider, subject }))
    .executeTakeFirst()
  return owner ?? createUserStore(transaction).findOrCreateUser(verifiedEmail, now)
}

export function createIdentityStore(db: Database): IdentityStore {
  return {
    async saveNonce(nonce, expiresAt) {
      await db.insertInto('signInNonces').values({ nonce, expiresAt }).execute()
    },

    async consumeNonce(nonce, now) {
      const { numDeletedRows } = await db
        .deleteFrom('signInNonces')
        .where('nonce', '=', nonce)
        .where('expiresAt', '>', now)
        .executeTakeFirst()
      return numDeletedRows > 0
    },

    async deleteExpiredNonces(now) {
      await db.deleteFrom('signInNonces').where('expiresAt', '<=', now).execute()
    },

    recordSignIn: (identity, now) =>
      db.transaction().execute(async (transaction) => {
        const { provider, subject, refreshToken } = identity
        const user = await findOrCreateOwner(transaction, identity, now)
        const columns = { refreshToken, signedInAt: now }
        await transaction
          .insertInto('identities')
          .values({ provider, subject, userId: user.id, ...columns })
          .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet(columns))
          .execute()
        return user
      }),

    revokeIdentity: ({ provider, subject }, revokedAt) =>
      db.transaction().execute(async (transaction) => {
        const identity = await transaction
          .updateTable('identities')
          .set({ refreshToken: null })
          .where((row) => row.and({ provider, subject }))
          .where('signedInAt', '<=', revokedAt)
          .returning('userId')
          .executeTakeFirst()
        if (!identity) return undefined
        await transaction
          .deleteFrom('sessions')
          .where((row) => row.and({ userId: identity.userId, provider }))
          .execute()
        return identity.userId
      }),

    async countIdentities(userId) {
      return (await db.selectFrom('identities').select('subject').where('userId', '=', userId).execute()).length
    },

    async deleteIdentity({ provider, subject }) {
      await db
        .deleteFrom('identities')
        .where((row) => row.and({ provider, subject }))
        .execute()
    },
  }
}
