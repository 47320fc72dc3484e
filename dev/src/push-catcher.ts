import type { PushMessage, PushSender } from '@deck/server/features/notifications/push'

/** Collects notifications instead of sending them. */
export function createPushCatcher(onPush?: (message: PushMessage) => void): PushSender & { messages: PushMessage[] } {
  const messages: PushMessage[] = []
  return {
    messages,
    async sendMessage(message) {
      messages.push(message)
      onPush?.(message)
      return { receiptId: null, isUnregistered: false }
    },
    listUnregistered: async () => [],
  }
}
