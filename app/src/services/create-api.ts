import { refreshSession, type TokenPair } from '@deck/contract/accounts'
import { hasRefusalCode } from './api-error.ts'
import type { Api } from './api.ts'
import { sendRequest } from './send-request.ts'

const SESSION_END_REASONS = ['session_ended', 'account_banned', 'account_deleted'] as const
export type SessionEndReason = (typeof SESSION_END_REASONS)[number]

export interface AccountApiOptions {
  apiUrl: string
  tokens: TokenPair
  saveTokens(tokens: TokenPair): Promise<void>
  /** Called only when the server refuses the session, never when it is unreachable. */
  onSessionEnd(reason: SessionEndReason): Promise<void>
}

export function createAnonymousApi(apiUrl: string): Api {
  return { call: (endpoint, input) => sendRequest({ apiUrl }, endpoint, input) }
}

/** Creates an Api that holds one account's tokens, so that a late call can never run as the next account. */
export function createAccountApi({ apiUrl, tokens, saveTokens, onSessionEnd }: AccountApiOptions): Api {
  let currentTokens = tokens
  let pendingRefresh: Promise<void> | null = null

  async function refreshTokens(): Promise<void> {
    const body = { refreshToken: currentTokens.refreshToken }
    const newTokens = await sendRequest({ apiUrl }, refreshSession, { body })
    // Saved before use: a stored token that fell two rotations behind would end the session at the next start.
    await saveTokens(newTokens)
    currentTokens = newTokens
  }

  const callAsPlayer: Api['call'] = async (endpoint, input) => {
    const sentTokens = currentTokens
    try {
      return await sendRequest({ apiUrl, accessToken: sentTokens.accessToken }, endpoint, input)
    } catch (error) {
      if (!hasRefusalCode(error, 'unauthorized')) throw error
    }
    if (currentTokens === sentTokens) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null))
      await pendingRefresh
    }
    return sendRequest({ apiUrl, accessToken: currentTokens.accessToken }, endpoint, input)
  }

  return {
    async call(endpoint, input) {
      if (endpoint.access === 'public') return sendRequest({ apiUrl }, endpoint, input)
      try {
        return await callAsPlayer(endpoint, input)
      } catch (error) {
        const reason = SESSION_END_REASONS.find((code) => hasRefusalCode(error, code))
        if (reason) await onSessionEnd(reason)
        throw error
      }
    },
  }
}
