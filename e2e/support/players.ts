import { randomUUID } from 'node:crypto'
import { createDevPurchase } from '@deck/dev/dev-purchase'
import { listSignInSecrets } from '@deck/dev/mail-catcher'
import { phoneOptions } from './chromium.ts'

async function callApi(method, path, body, accessToken) {
  const response = await fetch(`${process.env.E2E_APP_URL}/api${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
  })
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`)
  return response.json()
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`
}

export async function listSignInMails(email) {
  return listSignInSecrets(await callApi('GET', '/dev/mails'), email)
}

/**
 * Signs a player in through the API. `profileChanges` overrides fields of the profile. Passing the `email` of an
 * existing player starts a second session of that account.
 */
export async function createPlayer({ email = createEmailAddress(), isPro = false, ...profileChanges } = {}) {
  await callApi('POST', '/auth/email', { email })
  const [{ code }] = await listSignInMails(email)
  const {
    accessToken,
    refreshToken,
    profile: { id },
  } = await callApi('POST', '/auth/email/code', { email, code })
  const callPlayerApi = (method, path, body) => callApi(method, path, body, accessToken)

  if (isPro) await callPlayerApi('POST', '/subscriptions/verify', createDevPurchase(id, 'active'))
  const profile = await callPlayerApi('PATCH', '/me', {
    displayName: 'Robin',
    friendId: '0012345678901234',
    acceptsTerms: true,
    ...profileChanges,
  })
  return { id, email, profile, accessToken, refreshToken, callApi: callPlayerApi }
}

/** Writes the session of `player` to the storage of `page`, without loading the app. */
export async function storeSession(page, { id, profile, accessToken, refreshToken }) {
  await page.goto('/api/health')
  await page.evaluate(
    (items) => {
      for (const [key, value] of Object.entries(items)) localStorage.setItem(key, JSON.stringify({ version: 1, value }))
    },
    { session: { userId: id, accessToken, refreshToken }, profile },
  )
}

/** Creates a player whom the next `page.goto` finds signed in. Takes the options of `createPlayer`. */
export async function signInPlayer(page, options) {
  const player = await createPlayer(options)
  await storeSession(page, player)
  return player
}

/** Opens a page with storage of its own, as a second device. */
export function openDevicePage(browser, contextOptions = {}) {
  return browser.newPage({ ...phoneOptions, baseURL: process.env.E2E_APP_URL, ...contextOptions })
}
