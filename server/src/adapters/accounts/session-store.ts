import type { SessionStore } from '../../features/accounts/sessions.ts'
import type { Database } from '../database/schema.ts'

export function createSessionStore(db: Database): SessionStore {
  return {
    createSession: (userId, expiresAt, provider) =>
      db.insertInto('sessions').values({ userId, expiresAt, provider }).returningAll().executeTakeFirstOrThrow(),

    rotateSession: ({ sessionId, generation }, expiresAt) =>
      db
        .updateTable('sessions')
        .set({ generation: generation + 1, expiresAt })
        .where('id', '=', sessionId)
        .where('generation', 'in', [generation, generation + 1])
        .returningAll()
        .executeTakeFirst(),

    async deleteSession(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute()
    },

    async deleteExpiredSessions(now) {
      await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
    },
  }
}
