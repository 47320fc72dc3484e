import pTimeout from 'p-timeout'
import { Refusal } from '../../http/refusal.ts'

/** Short enough that a verification and an acknowledgement end before the app's request timeout. */
export const STORE_TIMEOUT_MS = 8000

/** Converts a failure or timeout of `request` to a `store_unavailable` Refusal. Apple's client has no timeout option. */
export async function awaitStoreReply<Reply>(request: Promise<Reply>): Promise<Reply> {
  try {
    return await pTimeout(request, { milliseconds: STORE_TIMEOUT_MS })
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('store_unavailable', { cause: error })
  }
}
