import type { Push } from '@deck/app/services/push.ts'

const TOKEN_KEY = 'dev-push-token'

/** Registers this browser with the development server, which prints notifications instead of sending them. */
export const consolePush: Push = {
  requestPermission: async () => true,
  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`
    localStorage.setItem(TOKEN_KEY, token)
    return token
  },
  subscribeToTaps: () => () => {},
}
