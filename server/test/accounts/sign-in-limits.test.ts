import { expect, test } from '@jest/globals'
import { SIGN_INS_PER_IP_ADDRESS } from '../../src/features/accounts/routes.ts'
import { REFRESHES_PER_SESSION, startSession } from '../../src/features/accounts/sessions.ts'
import { useTestServer } from '../support/test-server.ts'

const server = useTestServer()

const sendRefresh = async (refreshToken) => (await server.sendRequest('POST', '/auth/refresh', { refreshToken })).body

async function exhaustRefreshLimit() {
  const { refreshToken: firstToken } = await startSession(server.deps, await server.createPlayer())
  let lastToken = firstToken
  for (let count = 0; count < REFRESHES_PER_SESSION.maxCount; count++)
    lastToken = (await sendRefresh(lastToken)).refreshToken
  return { firstToken, lastToken }
}

test('link redemptions from one IP address are rate limited', async () => {
  const sendLink = () => server.sendRequest('POST', '/auth/email/link', { token: 'unknown' })
  const replies = await Promise.all(Array.from({ length: SIGN_INS_PER_IP_ADDRESS.maxCount + 1 }, sendLink))
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1)
})

test('refreshes of one session are rate limited', async () => {
  const { lastToken } = await exhaustRefreshLimit()
  expect((await sendRefresh(lastToken)).code).toBe('rate_limited')
})

test('token reuse ends a session that has reached its rate limit', async () => {
  const { firstToken } = await exhaustRefreshLimit()
  expect((await sendRefresh(firstToken)).code).toBe('session_ended')
})
