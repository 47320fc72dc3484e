import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export interface CaughtMail {
  to: string
  subject: string
  text: string
}

export interface MailCatcher {
  smtpUrl: string
  /** Oldest first. */
  mails: CaughtMail[]
  stop(): Promise<void>
}

/** Starts an SMTP server on a free loopback port that stores every message. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mails: CaughtMail[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const recipient of session.envelope.rcptTo) {
          const mail = { to: recipient.address, subject, text }
          mails.push(mail)
          onMail?.(mail)
        }
        callback()
      }, callback)
    },
  })
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  }
}

/** Returns the code and link of each sign-in mail to `email`, newest first. */
export function listSignInSecrets(mails: CaughtMail[], email: string) {
  return mails
    .filter(({ to }) => to === email)
    .map(({ text }) => ({ code: text.match(/^\d{6}$/m)?.[0], link: text.match(/^http\S+$/m)?.[0] }))
    .reverse()
}
