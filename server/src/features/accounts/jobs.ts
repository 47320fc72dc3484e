import { z } from 'zod'
import type { Job } from '../../jobs/job.ts'
import { REVOKE_APPLE_TOKEN_JOB } from './account-data.ts'
import type { AccountDependencies } from './routes.ts'

const revocationSchema = z.object({ refreshToken: z.string() })

export function createAccountCleanupJob(deps: AccountDependencies): Job {
  return {
    name: 'delete_expired_sign_ins',
    schedule: '17 * * * *',
    async run() {
      const now = deps.clock.now()
      await deps.signInChallenges.deleteExpiredChallenges(now)
      await deps.identities.deleteExpiredNonces(now)
      await deps.sessions.deleteExpiredSessions(now)
      await deps.rateLimiter.deleteExpiredCounters()
    },
  }
}

/** A job, so that an outage at Apple delays the revocation but never the deletion. */
export function createAppleRevocationJob({ appleSignIn }: AccountDependencies): Job {
  return {
    name: REVOKE_APPLE_TOKEN_JOB,
    async run(payload) {
      if (!appleSignIn) throw new Error('Cannot revoke an Apple token: APPLE_SIGN_IN_KEY_FILE is not set')
      await appleSignIn.revokeRefreshToken(revocationSchema.parse(payload).refreshToken)
    },
  }
}
