import type { Database } from '../database/schema.ts'

/** Lists the unresolved reports, oldest first. */
export function listOpenReports(db: Database) {
  return db
    .selectFrom('playerReports')
    .innerJoin('users', 'users.id', 'playerReports.reportedId')
    .select([
      'playerReports.id',
      'playerReports.createdAt',
      'reason',
      'comment',
      'reporterId',
      'reportedId',
      'reportedName',
      'users.displayName as currentName',
    ])
    .where('resolvedAt', 'is', null)
    .orderBy('playerReports.id')
    .execute()
}

export type OpenReport = Awaited<ReturnType<typeof listOpenReports>>[number]

/** Resolves the open reports against `userId`, and returns their number. */
export async function resolveReports(db: Database, userId: string, now: Date): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('playerReports')
    .set({ resolvedAt: now })
    .where('reportedId', '=', userId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirst()
  return Number(numUpdatedRows)
}

/** Triggers on `users` hide the player's listings and cancel their open proposals. */
export function banUser(db: Database, userId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ bannedAt: now }).where('id', '=', userId).execute()
    await transaction.deleteFrom('pushDevices').where('userId', '=', userId).execute()
    await resolveReports(transaction, userId, now)
  })
}

export async function unbanUser(db: Database, userId: string): Promise<void> {
  await db.updateTable('users').set({ bannedAt: null }).where('id', '=', userId).execute()
}
