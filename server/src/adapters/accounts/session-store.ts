import type { SessionStore } from '../../features/accounts/sessions.ts'
import { defineQuery } from '../database/define-query.ts'
import type { Database } from '../database/schema.ts'

interface Rotation {
  sessionId: string
  generation: number
  nextGeneration: number
  expiresAt: Date
}

const updateGeneration = defineQuery((db, { sessionId, generation, nextGeneration, expiresAt }: Rotation) =>
  db
    .updateTable('sessions')
    .set({ generation: nextGeneration, expiresAt })
    .where('id', '=', sessionId)
    .where('generation', 'in', [generation, nextGeneration])
    .returning(['id', 'userId', 'generation', 'expiresAt']),
)

export function createSessionStore(db: Database): SessionStore {
  return {
    createSession: (userId, expiresAt, provider) =>
      db.insertInto('sessions').values({ userId, expiresAt, provider }).returningAll().executeTakeFirstOrThrow(),

    async rotateSession({ sessionId, generation }, expiresAt) {
      const [session] = await updateGeneration(db, { sessionId, generation, nextGeneration: generation + 1, expiresAt })
      return session
    },

    async deleteSession(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute()
    },

    async deleteExpiredSessions(now) {
      await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute()
    },
  }
}
