import { REVOKE_APPLE_TOKEN_JOB, type AccountDataStore } from '../../features/accounts/account-data.ts'
import { deleteJobsReferencing, enqueueJob } from '../database/enqueue-job.ts'
import { deleteRateLimitCounters } from '../database/rate-limiter.ts'
import type { Database } from '../database/schema.ts'

/** The queue's exponential backoff spreads this many attempts over about four days. */
const MAX_REVOCATION_ATTEMPTS = 25

async function exportAccount(db: Database, userId: string) {
  return {
    profile: await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(),
    identities: await db
      .selectFrom('identities')
      .select(['provider', 'subject', 'signedInAt'])
      .where('userId', '=', userId)
      .execute(),
    sessions: await db.selectFrom('sessions').select(['provider', 'expiresAt']).where('userId', '=', userId).execute(),
    subscriptions: await db
      .selectFrom('subscriptions')
      .select(['store', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    decks: await db
      .selectFrom('decks')
      .select(['id', 'content', 'updatedAt'])
      .where('ownerId', '=', userId)
      .where('content', 'is not', null)
      .orderBy('revision')
      .execute(),
    // The stored report also holds the parts that only Pro may read.
    analyses: await db
      .selectFrom('analyses')
      .select(['id', 'deckId', 'deckName', 'deck', 'tierAtRun', 'status', 'headline', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('rowId')
      .execute(),
    usageDays: await db.selectFrom('usageDays').select(['date', 'count']).where('userId', '=', userId).execute(),
  }
}

async function deleteAccount(transaction: Database, userId: string): Promise<boolean> {
  const identities = await transaction
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning('refreshToken')
    .execute()
  const user = await transaction.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst()
  if (!user) return false

  // Foreign keys have deleted the user's other rows, and a trigger has cancelled their open proposals.
  await deleteJobsReferencing(transaction, userId)
  await deleteRateLimitCounters(transaction, userId)
  if (user.email) {
    await deleteRateLimitCounters(transaction, user.email)
    await transaction.deleteFrom('signInChallenges').where('email', '=', user.email).execute()
  }
  for (const payload of identities.filter(({ refreshToken }) => refreshToken !== null)) {
    await enqueueJob(transaction, { name: REVOKE_APPLE_TOKEN_JOB, payload, maxAttempts: MAX_REVOCATION_ATTEMPTS })
  }
  return true
}

export function createAccountDataStore(db: Database): AccountDataStore {
  return {
    exportAccount: (userId) => exportAccount(db, userId),
    deleteAccount: (userId) => db.transaction().execute((transaction) => deleteAccount(transaction, userId)),
  }
}
