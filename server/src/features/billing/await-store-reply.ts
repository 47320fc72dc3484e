import { Refusal } from '../../http/refusal.ts'

/** Short enough that a verification and an acknowledgement end before the app's request timeout. */
export const STORE_TIMEOUT_MS = 8000

/** Converts a failure or timeout of `request` to a `store_unavailable` Refusal. Apple's client has no timeout option. */
export async function awaitStoreReply<Reply>(request: Promise<Reply>): Promise<Reply> {
  let timer: NodeJS.Timeout | undefined
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No reply within ${STORE_TIMEOUT_MS} ms`)), STORE_TIMEOUT_MS)
  })
  try {
    return await Promise.race([request, timeout])
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('store_unavailable', { cause: error })
  } finally {
    clearTimeout(timer)
  }
}
