import { randomUUID } from 'node:crypto'
import { listSignInSecrets, startMailCatcher } from '@deck/dev/mail-catcher'
import { afterAll } from '@jest/globals'
import { pino } from 'pino'
import { createSmtpMailer } from '../../src/adapters/mail/smtp-mailer.ts'
import { useTestServer } from '../support/test-server.ts'

export const createEmailAddress = () => `${randomUUID()}@example.com`

export function createTestMailer(smtpUrl) {
  return createSmtpMailer({ smtpUrl, from: 'sign-in@example.com', logger: pino({ level: 'silent' }) })
}

/** Gives the enclosing suite a server that sends its mail over SMTP to a local catcher. */
export function useServerWithMail() {
  let mailCatcher
  const server = useTestServer(async () => {
    mailCatcher = await startMailCatcher()
    return { mailer: createTestMailer(mailCatcher.smtpUrl) }
  })
  afterAll(() => mailCatcher.stop())

  const listMails = (email) => listSignInSecrets(mailCatcher.mails, email)

  async function requestMail(email = createEmailAddress()) {
    await server.sendRequest('POST', '/auth/email', { email })
    return { email, ...listMails(email)[0] }
  }

  return { server, listMails, requestMail }
}
