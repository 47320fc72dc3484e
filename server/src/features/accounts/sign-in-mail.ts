import { SIGN_IN_LIFETIME_MINUTES } from '@deck/domain/accounts'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Throws a `mail_recipient_rejected` or `mail_unavailable` Refusal when the mail server does not accept `mail`. */
  sendMail(mail: Mail): Promise<void>
}

export function composeSignInMail({ email, code, link }: { email: string; code: string; link: string }): Mail {
  const paragraphs = [
    'Type this code in Card Deck Analysis to sign in:',
    code,
    'Or open this link on your phone:',
    link,
    `They work once, for ${SIGN_IN_LIFETIME_MINUTES} minutes. If you did not ask to sign in, you can ignore this mail.`,
  ]
  return { to: email, subject: `${code} is your Card Deck Analysis code`, text: paragraphs.join('\n\n') }
}
