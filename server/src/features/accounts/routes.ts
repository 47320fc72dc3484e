import {
  getProfile,
  refreshSession,
  requestSignInMail,
  revokeSession,
  signInWithCode,
  signInWithLink,
  updateProfile,
} from '@deck/contract/accounts'
import type { Router } from '../../http/router.ts'
import { redeemCode, redeemLinkToken, sendSignInMail, type EmailSignInDependencies } from './email-sign-in.ts'
import { addLinkPage } from './link-page.ts'
import { changeProfile, loadProfile, type ProfileDependencies } from './profile.ts'
import { endSession, rotateTokens } from './sessions.ts'

export type AccountDependencies = EmailSignInDependencies & ProfileDependencies

export function addAccountRoutes(router: Router, deps: AccountDependencies): void {
  router.addEndpoint(requestSignInMail, async ({ body, request }) => {
    await sendSignInMail(deps, { email: body.email, ipAddress: request.ip })
    return {}
  })
  router.addEndpoint(signInWithCode, ({ body }) => redeemCode(deps, body))
  router.addEndpoint(signInWithLink, ({ body }) => redeemLinkToken(deps, body.token))
  addLinkPage(router.fastify)

  router.addEndpoint(refreshSession, ({ body }) => rotateTokens(deps, body.refreshToken))
  router.addEndpoint(revokeSession, async ({ body }) => {
    await endSession(deps, body.refreshToken)
    return {}
  })

  router.addEndpoint(getProfile, ({ userId }) => loadProfile(deps, userId))
  router.addEndpoint(updateProfile, ({ userId, body }) => changeProfile(deps, userId, body))
}
