import type { Job } from '../../jobs/job.ts'
import type { AccountDependencies } from './routes.ts'

export function createAccountCleanupJob({ signInChallenges, sessions, rateLimiter, clock }: AccountDependencies): Job {
  return {
    name: 'delete_expired_sign_ins',
    schedule: '17 * * * *',
    async run() {
      await signInChallenges.deleteExpiredChallenges(clock.now())
      await sessions.deleteExpiredSessions(clock.now())
      await rateLimiter.deleteExpiredCounters()
    },
  }
}
