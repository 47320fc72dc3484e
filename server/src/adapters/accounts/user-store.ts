import type { UserStore } from '../../features/accounts/user-store.ts'
import type { Database } from '../database/schema.ts'

export function createUserStore(db: Database): UserStore {
  return {
    findUser: (userId) => db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(),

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
