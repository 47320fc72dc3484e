import { startMailCatcher } from '@deck/dev/mail-catcher'
import { describe, expect, test } from '@jest/globals'
import { MINUTE_MS, useTestServer } from '../support/test-server.ts'
import { createEmailAddress, createTestMailer, useServerWithMail } from './mail-server.ts'

const { server, listMails, requestMail } = useServerWithMail()

const getLinkToken = (link) => new URL(link).searchParams.get('token')
const sendCode = ({ email, code }) => server.sendRequest('POST', '/auth/email/code', { email, code })
const sendLink = ({ link }) => server.sendRequest('POST', '/auth/email/link', { token: getLinkToken(link) })
const sendWrongCode = ({ email, code }) => sendCode({ email, code: code === '000000' ? '000001' : '000000' })
const runConcurrently = (count, run) => Promise.all(Array.from({ length: count }, run))

describe.each([
  ['code', sendCode],
  ['link', sendLink],
])('a %s', (_name, redeemSecret) => {
  test('creates an account without a display name', async () => {
    const mail = await requestMail()
    const { body } = await redeemSecret(mail)
    expect(body.profile).toMatchObject({ email: mail.email, displayName: null, isPro: false })
  })

  test('works once, also under simultaneous requests', async () => {
    const mail = await requestMail()
    const replies = await runConcurrently(4, () => redeemSecret(mail))
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400])
  })

  test('uses up both secrets of its mail', async () => {
    const mail = await requestMail()
    await redeemSecret(mail)
    expect([(await sendCode(mail)).status, (await sendLink(mail)).status]).toEqual([400, 400])
  })

  test('expires after 15 minutes', async () => {
    const mail = await requestMail()
    server.clock.advanceBy(15 * MINUTE_MS)
    expect((await redeemSecret(mail)).body.code).toBe('sign_in_expired')
  })

  test('is replaced by a later mail', async () => {
    const firstMail = await requestMail()
    server.clock.advanceBy(MINUTE_MS)
    const secondMail = await requestMail(firstMail.email)
    expect([(await redeemSecret(firstMail)).status, (await redeemSecret(secondMail)).status]).toEqual([400, 200])
  })
})

test('an address in capitals and with spaces reaches the same account', async () => {
  const { body: firstReply } = await sendCode(await requestMail('robin@example.com'))
  await server.sendRequest('POST', '/auth/email', { email: ' Robin@Example.COM ' })
  const { body: secondReply } = await sendCode({
    email: 'ROBIN@example.com',
    code: listMails('robin@example.com')[0].code,
  })
  expect(secondReply.profile.id).toBe(firstReply.profile.id)
})

test('the fifth attempt may still succeed', async () => {
  const mail = await requestMail()
  await runConcurrently(4, () => sendWrongCode(mail))
  expect((await sendCode(mail)).status).toBe(200)
})

test('five wrong attempts disable the code', async () => {
  const mail = await requestMail()
  await runConcurrently(5, () => sendWrongCode(mail))
  expect((await sendCode(mail)).body.code).toBe('sign_in_expired')
})

test('new mails do not allow more than 30 attempts a day', async () => {
  const email = createEmailAddress()
  for (let mailCount = 0; mailCount < 6; mailCount++) {
    const mail = await requestMail(email)
    await runConcurrently(5, () => sendWrongCode(mail))
    server.clock.advanceBy(MINUTE_MS)
  }
  expect((await sendCode(await requestMail(email))).status).toBe(429)
})

test('wrong attempts do not disable the link', async () => {
  const mail = await requestMail()
  await runConcurrently(6, () => sendWrongCode(mail))
  expect((await sendLink(mail)).status).toBe(200)
})

test('neither secret is stored in plain text', async () => {
  const { email, code, link } = await requestMail()
  const row = await server.db
    .selectFrom('signInChallenges')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow()
  expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|${getLinkToken(link)}`))
})

test('a double tap sends one mail', async () => {
  const email = createEmailAddress()
  await runConcurrently(2, () => requestMail(email))
  expect(listMails(email)).toHaveLength(1)
})

test('the eleventh mail to an address within an hour is refused with a retry time', async () => {
  const email = createEmailAddress()
  for (let mailCount = 0; mailCount < 10; mailCount++) {
    await requestMail(email)
    server.clock.advanceBy(MINUTE_MS)
  }
  const { status, headers } = await server.sendRequest('POST', '/auth/email', { email })
  expect([status, listMails(email).length]).toEqual([429, 10])
  expect(Number(headers['retry-after'])).toBeGreaterThan(0)
})

test.each(['robin', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a\0@example.com'])(
  'the address %j is refused',
  async (email) => {
    expect((await server.sendRequest('POST', '/auth/email', { email })).status).toBe(400)
  },
)

test('the link page links to the app and leaves the token usable', async () => {
  const mail = await requestMail()
  const token = getLinkToken(mail.link)
  const { body } = await server.sendRequest('GET', `/sign-in/link?token=${token}`)
  expect(body).toContain(`href="carddeckanalysis://sign-in/link?token=${token}"`)
  expect((await sendLink(mail)).status).toBe(200)
})

test('a banned user cannot sign in', async () => {
  const { email } = await server.createPlayer({ bannedAt: server.clock.now() })
  expect(await sendCode(await requestMail(email))).toMatchObject({ status: 403, body: { code: 'account_banned' } })
})

describe('while SMTP is down', () => {
  const serverWithoutSmtp = useTestServer(async () => {
    const mailCatcher = await startMailCatcher()
    await mailCatcher.stop()
    return { mailer: createTestMailer(mailCatcher.smtpUrl) }
  })

  test('every request gets a 503, and none counts as a sent mail', async () => {
    const email = createEmailAddress()
    for (let requestCount = 0; requestCount < 12; requestCount++) {
      const reply = await serverWithoutSmtp.sendRequest('POST', '/auth/email', { email })
      expect(reply).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } })
    }
  })
})
