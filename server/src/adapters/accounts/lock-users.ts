import type { Database } from '../database/schema.ts'

/** Locks the rows in id order, so that two transactions cannot deadlock. Resolves to the ids that exist. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<string[]> {
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute()
  return users.map(({ id }) => id)
}
