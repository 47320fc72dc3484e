import type { UserStore } from '../../features/accounts/user-store.ts'
import { createBatchedLookup } from '../database/batched-lookup.ts'
import { defineQuery, isAnyUuid } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

export const selectUser = defineQuery((db, { userId }: { userId: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', userId),
)

const selectStatuses = defineQuery((db, { userIds }: { userIds: readonly string[] }) =>
  db.selectFrom('users').select(['id', 'bannedAt', 'lastActiveAt']).where(isAnyUuid('id', userIds)),
)

export function createUserStore(db: Database): UserStore {
  return {
    findUser: async (userId) => (await selectUser(db, { userId }))[0],

    findUserStatus: createBatchedLookup((userIds) => selectStatuses(db, { userIds })),

    findUserByEmail: (email) => db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),

    findOrCreateUser: (email, now) =>
      db
        .insertInto('users')
        .values({ email, lastActiveAt: now, createdAt: now })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ lastActiveAt: now }))
        .returningAll()
        .executeTakeFirstOrThrow(),

    async updateProfile(userId, changes) {
      await db.updateTable('users').set(changes).where('id', '=', userId).execute()
    },

    async recordActivity(userId, now) {
      await db.updateTable('users').set({ lastActiveAt: now }).where('id', '=', userId).execute()
    },
  }
}
