import { revokeSession } from '@deck/contract/accounts'
import { z } from 'zod'
import { isTransientError } from './api-error.ts'
import { sendRequest } from './send-request.ts'
import type { KeyValueStorage } from './storage.ts'
import { createVersionedItem } from './versioned-storage.ts'

/** Keeps the stored value below the 2 KB that secure storage accepts on every device. */
const MAX_QUEUED_TOKENS = 5

/** Holds the refresh tokens of ended sessions until the server has revoked them. */
export function createRevocationQueue(apiUrl: string, secureStorage: KeyValueStorage) {
  const item = createVersionedItem(secureStorage, {
    key: 'pending-revocations',
    version: 1,
    schema: z.array(z.string()),
  })
  const readTokens = async () => (await item.read()) ?? []

  return {
    async enqueueToken(refreshToken: string): Promise<void> {
      await item.write([...(await readTokens()), refreshToken].slice(-MAX_QUEUED_TOKENS))
    },

    /** Stops at the first transient failure, and keeps the remaining tokens. */
    async revokeTokens(): Promise<void> {
      for (const refreshToken of await readTokens()) {
        try {
          await sendRequest({ apiUrl }, revokeSession, { body: { refreshToken } })
        } catch (error) {
          if (isTransientError(error)) return
        }
        await item.write((await readTokens()).filter((token) => token !== refreshToken))
      }
    },
  }
}
