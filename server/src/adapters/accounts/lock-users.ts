import { defineQuery, isAnyUuid } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

const selectUsersForUpdate = defineQuery((db, { userIds }: { userIds: string[] }) =>
  db.selectFrom('users').select('id').where(isAnyUuid('id', userIds)).orderBy('id').forNoKeyUpdate(),
)

/** Locks the rows in id order, so that two transactions cannot deadlock. Resolves to the ids that exist. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<string[]> {
  const users = await selectUsersForUpdate(transaction, { userIds })
  return users.map(({ id }) => id)
}
