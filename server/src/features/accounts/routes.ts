import {
  createSignInNonce,
  deleteAccount,
  exportAccount,
  getProfile,
  receiveAppleNotification,
  refreshSession,
  requestSignInMail,
  revokeSession,
  signInWithApple,
  signInWithCode,
  signInWithGoogle,
  signInWithLink,
  updateProfile,
} from '@deck/contract/accounts'
import { getClientAddress } from '../../http/client-address.ts'
import type { RateLimit } from '../../http/rate-limiter.ts'
import type { Router } from '../../http/router.ts'
import { getRequestLanguage } from '../../i18n/i18n.ts'
import type { TradeAdapters } from '../trades/stores.ts'
import { addDeletionPage } from './deletion-page.ts'
import { redeemCode, redeemLinkToken, sendChallengeMail, type EmailSignInDependencies } from './email-sign-in.ts'
import { addLinkPage } from './link-page.ts'
import { changeProfile, loadProfile, type ProfileDependencies } from './profile.ts'
import {
  handleAppleNotification,
  issueNonce,
  redeemAppleCredential,
  redeemGoogleIdToken,
  type ProviderSignInDependencies,
} from './provider-sign-in.ts'
import { endSession, rotateTokens } from './sessions.ts'

// High, because a mobile carrier puts many players behind one IP address.
export const SIGN_INS_PER_IP_ADDRESS: RateLimit = { name: 'redeem-ip', maxCount: 120, windowSeconds: 60 }
const REFRESHES_PER_IP_ADDRESS: RateLimit = { name: 'refresh-ip', maxCount: 1200, windowSeconds: 60, batchSize: 50 }
const EXPORTS_PER_USER: RateLimit = { name: 'export-account', maxCount: 10, windowSeconds: 3600 }

export type AccountDependencies = EmailSignInDependencies &
  ProviderSignInDependencies &
  ProfileDependencies &
  Pick<TradeAdapters, 'exportTradeData'>

function addSignInRoutes(router: Router, deps: AccountDependencies): void {
  const addRateLimitedEndpoint: Router['addEndpoint'] = (endpoint, handler) =>
    router.addEndpoint(endpoint, async (input) => {
      await deps.rateLimiter.consume(SIGN_INS_PER_IP_ADDRESS, getClientAddress(input.request))
      return handler(input)
    })

  router.addEndpoint(requestSignInMail, async ({ body: { email }, request }) => {
    await sendChallengeMail(
      deps,
      { email, purpose: 'signIn', language: getRequestLanguage(request) },
      getClientAddress(request),
    )
    return {}
  })
  addRateLimitedEndpoint(signInWithCode, ({ body }) => redeemCode(deps, body))
  addRateLimitedEndpoint(signInWithLink, ({ body }) => redeemLinkToken(deps, body.token))
  addLinkPage(router.fastify)

  addRateLimitedEndpoint(createSignInNonce, async () => ({ nonce: await issueNonce(deps) }))
  addRateLimitedEndpoint(signInWithApple, ({ body }) => redeemAppleCredential(deps, body))
  addRateLimitedEndpoint(signInWithGoogle, ({ body }) => redeemGoogleIdToken(deps, body.idToken))
  router.addEndpoint(receiveAppleNotification, async ({ body }) => {
    await handleAppleNotification(deps, body.payload)
    return {}
  })
}

export function addAccountRoutes(router: Router, deps: AccountDependencies): void {
  addSignInRoutes(router, deps)

  router.addEndpoint(refreshSession, async ({ body, request }) => {
    await deps.rateLimiter.consume(REFRESHES_PER_IP_ADDRESS, getClientAddress(request))
    return rotateTokens(deps, body.refreshToken)
  })
  router.addEndpoint(revokeSession, async ({ body }) => {
    await endSession(deps, body.refreshToken)
    return {}
  })

  router.addEndpoint(getProfile, ({ userId }) => loadProfile(deps, userId))
  router.addEndpoint(updateProfile, ({ userId, body }) => changeProfile(deps, userId, body))
  router.addEndpoint(exportAccount, async ({ userId }) => {
    await deps.rateLimiter.consume(EXPORTS_PER_USER, userId)
    const [account, trading] = await Promise.all([deps.accountData.exportAccount(userId), deps.exportTradeData(userId)])
    return { exportedAt: deps.clock.now().toISOString(), ...account, ...trading }
  })
  router.addEndpoint(deleteAccount, async ({ userId }) => {
    await deps.accountData.deleteAccount(userId)
    return {}
  })
  addDeletionPage(router.fastify, deps)
}
