import { profileSchema, tokenPairSchema, type Profile, type SignInReply } from '@deck/contract/accounts'
import type { QueryClient } from '@tanstack/react-query'
import type { Href } from 'expo-router'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Api } from './api.ts'
import { createAccountApi, createAnonymousApi, type SessionEndReason } from './create-api.ts'
import { createQueryClient } from './query-client.ts'
import { createRevocationQueue } from './revocation-queue.ts'
import type { Services } from './services.ts'
import { createVersionedItem } from './versioned-storage.ts'

export type Session = { status: 'signedOut' | 'guest'; userId: null } | { status: 'signedIn'; userId: string }

export interface SessionState {
  session: Session
  /** The last profile that the server sent. */
  profile: Profile | null
  /** Why the server ended the previous session. */
  endReason: SessionEndReason | null
  /** The screen to open when sign-in completes. */
  returnHref?: Href
  api: Api
  queryClient: QueryClient
}

type DeletionListener = () => Promise<unknown>

export interface SessionStore {
  state: StoreApi<SessionState>
  signIn(reply: SignInReply): Promise<void>
  /** Works offline. The refresh token then waits for `revokeEndedSessions`. */
  signOut(): Promise<void>
  revokeEndedSessions(): Promise<void>
  /** Ends the session of an account that the server has deleted. */
  clearDeletedAccount(): Promise<void>
  /** `listener` is awaited before a deleted account's session ends. Returns a function that removes it. */
  addDeletionListener(listener: DeletionListener): () => void
  continueAsGuest(): Promise<void>
  /** Ignores a profile of any account but the current one. */
  setProfile(profile: Profile): void
  setReturnHref(returnHref: Href | undefined): void
}

const credentialsSchema = tokenPairSchema.extend({ userId: z.string() })
type Credentials = z.infer<typeof credentialsSchema>

/** For best-effort calls: the server or the player can provide the value again. */
const ignoreFailure = () => null

/** Restores the session from the device, with no network call. */
export async function loadSessionStore({
  apiUrl,
  deviceStorage,
  secureStorage,
}: Pick<Services, 'apiUrl' | 'deviceStorage' | 'secureStorage'>): Promise<SessionStore> {
  const credentialsItem = createVersionedItem(secureStorage, { key: 'session', version: 1, schema: credentialsSchema })
  const profileItem = createVersionedItem(deviceStorage, { key: 'profile', version: 1, schema: profileSchema })
  const isGuestItem = createVersionedItem(deviceStorage, { key: 'is-guest', version: 1, schema: z.boolean() })
  const revocations = createRevocationQueue(apiUrl, secureStorage)
  const deletionListeners = new Set<DeletionListener>()

  function createAnonymousState(status: 'signedOut' | 'guest', endReason: SessionEndReason | null): SessionState {
    const api = createAnonymousApi(apiUrl)
    return { session: { status, userId: null }, profile: null, endReason, api, queryClient: createQueryClient() }
  }

  function createAccountState({ userId, ...tokens }: Credentials, profile: Profile | null): SessionState {
    const isCurrentSession = () => state.getState().api === api
    const api: Api = createAccountApi({
      apiUrl,
      tokens,
      async saveTokens(newTokens) {
        if (isCurrentSession()) await credentialsItem.write({ userId, ...newTokens })
      },
      async onSessionEnd(reason) {
        if (isCurrentSession()) await clearSession(reason)
      },
    })
    return { session: { status: 'signedIn', userId }, profile, endReason: null, api, queryClient: createQueryClient() }
  }

  async function readStoredState(): Promise<SessionState> {
    const [credentials, profile, isGuest] = await Promise.all([
      credentialsItem.read().catch(ignoreFailure),
      profileItem.read().catch(ignoreFailure),
      isGuestItem.read().catch(ignoreFailure),
    ])
    if (!credentials) return createAnonymousState(isGuest ? 'guest' : 'signedOut', null)
    return createAccountState(credentials, profile?.id === credentials.userId ? profile : null)
  }

  async function clearSession(endReason: SessionEndReason | null): Promise<void> {
    if (endReason === 'account_deleted') await Promise.allSettled([...deletionListeners].map((listener) => listener()))
    await Promise.all([credentialsItem.remove(), profileItem.remove(), isGuestItem.remove()])
    state.setState(createAnonymousState('signedOut', endReason))
  }

  async function revokeEndedSessions(): Promise<void> {
    await revocations.revokeTokens().catch(ignoreFailure)
  }

  const storedState = await readStoredState()
  const state = createStore<SessionState>(() => storedState)

  return {
    state,

    async signIn({ profile, accessToken, refreshToken }) {
      const credentials = { userId: profile.id, accessToken, refreshToken }
      await Promise.all([credentialsItem.write(credentials), profileItem.write(profile).catch(ignoreFailure)])
      state.setState(createAccountState(credentials, profile))
    },

    async signOut() {
      const credentials = await credentialsItem.read().catch(ignoreFailure)
      if (credentials) await revocations.enqueueToken(credentials.refreshToken).catch(ignoreFailure)
      await clearSession(null)
      await revokeEndedSessions()
    },

    revokeEndedSessions,

    clearDeletedAccount: () => clearSession('account_deleted'),

    addDeletionListener(listener) {
      deletionListeners.add(listener)
      return () => void deletionListeners.delete(listener)
    },

    async continueAsGuest() {
      state.setState({ session: { status: 'guest', userId: null }, endReason: null, returnHref: undefined })
      await isGuestItem.write(true).catch(ignoreFailure)
    },

    setProfile(profile) {
      if (profile.id !== state.getState().session.userId) return
      state.setState({ profile })
      profileItem.write(profile).catch(ignoreFailure)
    },

    setReturnHref: (returnHref) => state.setState({ returnHref }),
  }
}
