import { createTransport } from 'nodemailer'
import type { Logger } from 'pino'
import type { Mailer } from '../../features/accounts/sign-in-mail.ts'
import { Refusal } from '../../http/refusal.ts'

/** Short enough that the 503 reaches the app before its own request timeout. */
const SMTP_TIMEOUT_MS = 8000

interface SmtpOptions {
  smtpUrl: string
  from: string
  logger: Logger
}

interface SmtpError {
  code?: string
  command?: string
  responseCode?: number
}

/** The reply codes to RCPT TO for a malformed address or an unknown mailbox. */
const INVALID_RECIPIENT_CODES = [501, 550, 553]

export function createSmtpMailer({ smtpUrl, from, logger }: SmtpOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from, ...mail })
      } catch (error) {
        // The error's message is not logged, because it may contain the recipient's address.
        const { code, command, responseCode = 0 } = error as SmtpError
        logger.error({ code, command, responseCode }, 'SMTP delivery failed')
        const isRecipientInvalid = command === 'RCPT TO' && INVALID_RECIPIENT_CODES.includes(responseCode)
        throw new Refusal(isRecipientInvalid ? 'mail_recipient_rejected' : 'mail_unavailable')
      }
    },
  }
}
